import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMoney } from '../../domain/format';
import { describeChange, describeLine, formatLineTotal } from '../../domain/quote/describeLines';
import { groupQuoteLines } from '../../domain/quote/groupLines';
import { listLineChanges } from '../../domain/quote/lineChanges';
import { setLineRemoved } from '../../domain/quote/lineEdits';
import type { QuoteLine, QuoteVariant } from '../../domain/quote/types';
import { useIsReadOnly } from '../../store/context';
import { LineRow } from './LineRow';
import { useEditVariant } from './useVariant';

interface LineSectionsProps {
  variant: QuoteVariant;
  onOpen: (line: QuoteLine) => void;
}

/** The lines by category, then the lines that have left the price. */
export function LineSections({ variant, onOpen }: LineSectionsProps): ReactElement {
  const { currency, result } = variant;
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const changes = listLineChanges(variant);
  const changesByKey = new Map(changes.map((change) => [change.sourceKey, change]));
  const droppedChanges = changes.filter((change) => change.current === null);

  return (
    <>
      {groupQuoteLines(result.lines).map(({ kind, title, lines, totalMinor }) => (
        <Section key={kind} title={title} value={formatMoney(totalMinor, currency)}>
          <RowGroup>
            {lines.map((line) => (
              <LineRow
                key={line.sourceKey}
                variant={variant}
                line={line}
                change={changesByKey.get(line.sourceKey)}
                onPress={() => onOpen(line)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {result.removedLines.length + droppedChanges.length > 0 && (
        <Section title="Not in the price">
          <RowGroup>
            {result.removedLines.map((line) => (
              <ListRow
                key={line.sourceKey}
                title={line.description}
                detail={['Removed by you', describeLine(line, currency)].filter(Boolean).join(' · ')}
                value={formatLineTotal(line, currency)}
                highlight="overriddenRow"
                action={
                  !isReadOnly && (
                    <IconButton
                      icon="restore"
                      color="action"
                      label={`Restore ${line.description}`}
                      onPress={() => editVariant((current) => setLineRemoved(current, line, false))}
                    />
                  )
                }
              />
            ))}
            {droppedChanges.map((change) => (
              <ListRow
                key={change.sourceKey}
                title={change.previous?.description ?? ''}
                detail={describeChange(change, currency)}
                highlight="changedRow"
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
