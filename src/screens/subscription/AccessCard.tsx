import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { describeAccess } from '../../domain/subscription/describeAccess';
import { TRIAL_DAY_COUNT } from '../../domain/subscription/trial';
import type { Access } from '../../domain/subscription/types';

export function AccessCard({ access }: { access: Access }): ReactElement {
  const { plan, status, explanation } = describeAccess(access);
  return (
    <SummaryCard label={plan} value={status}>
      {access.state === 'trial' && (
        <ProgressBar
          label="Trial remaining"
          fraction={access.daysLeft / TRIAL_DAY_COUNT}
          trackColor="dividerOnDark"
        />
      )}
      <Text variant="caption" color="secondaryOnDark">
        {explanation}
      </Text>
    </SummaryCard>
  );
}
