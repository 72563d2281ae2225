import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../components/OptionCard';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { getSavingPercent, planLabels } from '../../domain/subscription/plans';
import type { Plan, PlanId } from '../../domain/subscription/types';

interface PlanListProps {
  plans: Plan[];
  selectedId: PlanId | undefined;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ plans, selectedId, isDisabled, onSelect }: PlanListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => {
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <View key={plan.id}>
            <OptionCard
              title={planLabels[plan.id].name}
              value={plan.localizedPrice}
              valueDetail={`per ${planLabels[plan.id].period}`}
              isSelected={plan.id === selectedId}
              isAccented
              isDisabled={isDisabled}
              onPress={() => onSelect(plan.id)}
            />
            {savingPercent !== null && (
              <View style={styles.badge}>
                <Text variant="small" color="onDark">
                  Save {savingPercent}%
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.spacing.md, marginTop: theme.spacing.sm },
  badge: {
    position: 'absolute',
    top: -10,
    left: theme.spacing.lg,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: theme.radii.round,
    backgroundColor: theme.colors.action,
    pointerEvents: 'none',
  },
});
