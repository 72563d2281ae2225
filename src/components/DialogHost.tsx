import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { theme } from '../constants/theme';
import { useStores } from '../store/context';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

/** Draws the app's dialog over `children`. It is no native modal, which iOS drops while a sheet is closing. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const dialog = useStore(useStores().feedback, (state) => state.dialog);

  useEffect(() => {
    if (!dialog) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.answer(false);
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  return (
    <View style={styles.host}>
      <View style={styles.host} aria-hidden={dialog !== null}>
        {children}
      </View>
      {dialog && (
        <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
          <View role="alertdialog" aria-modal aria-label={dialog.title} style={styles.dialog}>
            <Text variant="header" role="heading">
              {dialog.title}
            </Text>
            <ScrollView tabIndex={0} style={styles.message}>
              <Text color="secondaryText">{dialog.message}</Text>
            </ScrollView>
            <ButtonRow>
              {dialog.cancelLabel !== null && (
                <Button
                  variant="outlined"
                  label={dialog.cancelLabel ?? 'Cancel'}
                  onPress={() => dialog.answer(false)}
                />
              )}
              <Button
                variant={dialog.isDestructive ? 'destructive' : 'filled'}
                label={dialog.confirmLabel}
                onPress={() => dialog.answer(true)}
              />
            </ButtonRow>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xl,
    backgroundColor: theme.colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: theme.spacing.xl,
    gap: theme.spacing.sm,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.card,
  },
  message: { flexGrow: 0, marginBottom: theme.spacing.md },
});
