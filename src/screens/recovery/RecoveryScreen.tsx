import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { describeError } from '../../domain/errors';

interface RecoveryScreenProps {
  /** `startup`: the database or the stores did not load. `render`: a screen threw. */
  phase: 'startup' | 'render';
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ phase, error, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <SafeAreaView>
      <MessageView
        illustration="error"
        title={phase === 'startup' ? 'Lineset could not start' : 'Something went wrong'}
        message={describeError(error)}
      >
        <Button label="Try again" onPress={onRetry} />
      </MessageView>
    </SafeAreaView>
  );
}
