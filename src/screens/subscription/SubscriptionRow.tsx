import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { describeAccess } from '../../domain/subscription/describeAccess';
import { useAccess } from './useAccess';

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const access = useAccess();
  const { plan, status } = describeAccess(access);
  return (
    <ListRow
      icon="workspace-premium"
      iconTone={access.state === 'expired' ? 'amber' : undefined}
      title="Subscription"
      detail={`${plan} · ${status}`}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
