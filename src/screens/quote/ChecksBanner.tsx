import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import type { Tone } from '../../constants/theme';
import { summarizeChecks, type CheckSummary } from '../../domain/quote/summarizeChecks';
import type { VariantResult } from '../../domain/quote/types';

const statusTones: Record<CheckSummary['status'], Tone> = {
  error: 'red',
  warning: 'amber',
  unchecked: 'blue',
  passed: 'green',
};

export function ChecksBanner({
  result,
  onPress,
}: {
  result: VariantResult;
  onPress?: () => void;
}): ReactElement {
  const { status, title, message } = summarizeChecks(result);
  // The screen that the banner opens shows the message in full.
  return <Banner tone={statusTones[status]} title={title} message={onPress && message} onPress={onPress} />;
}
