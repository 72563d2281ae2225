import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Also called by Android's back button and by a tap outside. */
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Leaves room for the field's label. */
const FOCUSED_FIELD_OFFSET = 32;

/** The sheet shrinks above the keyboard after a field takes the focus, which can hide that field. */
function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + theme.spacing.xl }]}
      >
        <Animated.View
          entering={SlideInDown.duration(220)}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="header" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <SheetContent>{children}</SheetContent>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
  outside: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    backgroundColor: theme.colors.page,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
  },
  titles: { flex: 1 },
  content: { padding: theme.spacing.lg, paddingTop: theme.spacing.xs, gap: theme.spacing.md },
  footer: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    gap: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
});
