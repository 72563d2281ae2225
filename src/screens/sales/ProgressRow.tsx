import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import type { QuoteProgress } from '../../domain/sales/quoteProgress';
import { StagePill } from './StagePill';

export function ProgressRow({
  progress,
  onPress,
}: {
  progress: QuoteProgress;
  onPress?: () => void;
}): ReactElement {
  return (
    <ListRow
      title={progress.title}
      detail={progress.detail}
      accessory={
        <View>
          <StagePill stage={progress.stage} />
        </View>
      }
      onPress={onPress}
    />
  );
}
