import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { theme } from '../../constants/theme';
import { describeAccess } from '../../domain/subscription/describeAccess';
import { useAccess } from './useAccess';

const WARNING_DAY_COUNT = 5;

/** Opens the paywall. A subscriber sees nothing. */
export function TrialPill(): ReactElement | null {
  const navigation = useNavigation();
  const access = useAccess();
  if (access.state === 'active') return null;

  const { status } = describeAccess(access);
  const isTrial = access.state === 'trial';
  return (
    <Pressable
      role="button"
      accessibilityHint="Shows the subscription plans"
      onPress={() => navigation.navigate('Paywall')}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Pill
        label={isTrial ? `Trial: ${status}` : status}
        tone={isTrial && access.daysLeft > WARNING_DAY_COUNT ? 'neutral' : 'amber'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: theme.sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: theme.opacity.pressed },
});
