import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { theme } from '../../constants/theme';

interface ChecklistRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isDone: boolean;
  onPress: () => void;
}

export function ChecklistRow({ isDone, ...rowProps }: ChecklistRowProps): ReactElement {
  const doneMark = (
    <View role="img" aria-label="Done">
      <Icon name="check-circle" color={theme.colors.success} />
    </View>
  );
  return <ListRow {...rowProps} accessory={isDone ? doneMark : undefined} />;
}
