import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { useServices } from '../../store/context';

export function CallRow({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { device } = useServices();
  const { errorMessage, runTask } = useTask();
  return (
    <ListRow
      icon="call"
      iconTone="green"
      title={`Call ${phoneNumber}`}
      onPress={() => runTask(() => device.callPhone(phoneNumber))}
    >
      {errorMessage !== null && (
        <Text variant="caption" color="danger" role="alert">
          The call did not start. {errorMessage}
        </Text>
      )}
    </ListRow>
  );
}
