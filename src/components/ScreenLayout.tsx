import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';
import { ToastHost } from './ToastHost';
import { WriteNotice } from './WriteNotice';

interface ScreenLayoutProps {
  /** A `ScreenHeader`. A visit's tabs have none of their own. */
  header?: ReactNode;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** `false` for a list, canvas or preview that fills the screen and has its own padding. */
  isScrollable?: boolean;
  /** `false` where nothing is edited, such as the paywall. */
  showsReadOnlyNotice?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  showsReadOnlyNotice = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header}
      <WriteNotice showsReadOnly={showsReadOnlyNotice} />
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + theme.spacing.xl}
            keyboardShouldPersistTaps="handled"
            // A hardware keyboard must be able to scroll content that holds no control.
            tabIndex={0}
            contentContainerStyle={[
              styles.column,
              styles.content,
              { paddingBottom: theme.spacing.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <ToastHost bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  body: { flex: 1 },
  column: { width: '100%', maxWidth: theme.sizes.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, padding: theme.spacing.lg, gap: theme.spacing.md },
  footer: { backgroundColor: theme.colors.card, borderTopWidth: 1, borderTopColor: theme.colors.border },
  footerContent: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    gap: theme.spacing.sm,
  },
});
