import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { describeConnection } from '../../domain/matching/describeLimits';
import {
  describeChange,
  describeEdit,
  describeLine,
  formatLineTotal,
} from '../../domain/quote/describeLines';
import type { LineChange } from '../../domain/quote/lineChanges';
import { hasNoPrice, isSwapped, needsReview } from '../../domain/quote/lineEdits';
import type { QuoteLine, QuoteVariant } from '../../domain/quote/types';
import { useIsReadOnly } from '../../store/context';
import { useVisitId } from '../../store/useVisit';

interface LineRowProps {
  variant: QuoteVariant;
  line: QuoteLine;
  change: LineChange | undefined;
  onPress: () => void;
}

export function LineRow({ variant, line, change, onPress }: LineRowProps): ReactElement {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const isReadOnly = useIsReadOnly();
  const { id: variantId, currency } = variant;
  const { sourceKey, equipment } = line;
  const report = variant.result.systems.find((system) => system.outdoorSourceKey === sourceKey);
  const connection = report ? describeConnection(report.limits) : '';
  const editNote = describeEdit(line, currency) ?? (isSwapped(variant, line) ? 'Chosen by you' : null);
  const editHighlight = editNote ? 'overriddenRow' : undefined;
  const isUnpriced = hasNoPrice(line);

  return (
    <ListRow
      title={line.description}
      detail={describeLine(line, currency)}
      value={isUnpriced ? undefined : formatLineTotal(line, currency)}
      accessory={isUnpriced ? <Pill tone="red" label="No price" /> : undefined}
      highlight={change ? 'changedRow' : editHighlight}
      onPress={onPress}
      action={
        equipment &&
        !isReadOnly && (
          <IconButton
            icon="swap-horiz"
            color="secondaryText"
            label={`Swap the ${equipment.indoorUnitId === null ? 'outdoor' : 'indoor'} unit for ${line.location}`}
            onPress={() => navigation.navigate('SwapUnit', { visitId, variantId, sourceKey })}
          />
        )
      }
    >
      {connection !== '' && <Text variant="caption">{connection}</Text>}
      {editNote && (
        <Text variant="caption" color="action">
          {editNote}
        </Text>
      )}
      {change && (
        <Text variant="caption" color="warning">
          {line.calculated && 'Calculation: '}
          {describeChange(change, currency)}
        </Text>
      )}
      {needsReview(variant, line) && <Pill tone="amber" icon="warning" label="Check your change" />}
    </ListRow>
  );
}
