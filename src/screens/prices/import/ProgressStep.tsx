import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { ProgressBar } from '../../../components/ProgressBar';
import { StepLayout } from './StepLayout';

interface ProgressStepProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ label, fraction, onCancel }: ProgressStepProps): ReactElement {
  return (
    <StepLayout title="Import prices" buttons={<Button variant="outlined" label="Stop" onPress={onCancel} />}>
      <MessageView
        illustration="prices"
        title={label}
        message="If you stop now, your prices stay as they were."
      >
        <ProgressBar label={label} fraction={fraction} />
      </MessageView>
    </StepLayout>
  );
}
