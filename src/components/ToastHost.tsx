import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { theme } from '../constants/theme';
import { useStores } from '../store/context';
import { Text } from './Text';

const TOAST_DURATION_MS = 6000;

/** Shows the current toast on the focused screen, above its footer. */
export function ToastHost({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const { feedback } = useStores();
  const isFocused = useIsFocused();
  const toast = useStore(feedback, (state) => state.toast);
  const { hideToast } = feedback.getState();

  useEffect(() => {
    if (toast && isFocused) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, isFocused]);

  // The timer also runs on unfocused screens, so that navigating does not prolong the toast.
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast || !isFocused) return null;

  const handleUndo = (): void => {
    hideToast();
    toast.onUndo?.();
  };

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { bottom: bottomInset + theme.spacing.md }]}
    >
      <Text color="onDark" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Pressable
          role="button"
          onPress={handleUndo}
          style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
        >
          <Text variant="value" color="onDark">
            Undo
          </Text>
        </Pressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: theme.sizes.maxContentWidth - 2 * theme.spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.text,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: theme.spacing.lg, paddingVertical: 14, pointerEvents: 'none' },
  undo: { minHeight: theme.sizes.touchTarget, justifyContent: 'center', paddingHorizontal: theme.spacing.lg },
  pressed: { opacity: theme.opacity.pressed },
});
