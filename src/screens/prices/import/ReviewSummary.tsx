import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/format';
import { getColumnName } from '../../../domain/prices/import/headers';
import {
  formatFirstValues,
  formatImportSummary,
  type ImportReview,
} from '../../../domain/prices/import/review';
import type { ImportSource } from '../../../store/priceImport';
import { usePrices } from '../usePrices';

interface ReviewSummaryProps {
  source: ImportSource;
  review: ImportReview;
  onEditMapping: () => void;
}

const COLLAPSED_GAP_COUNT = 2;

export function ReviewSummary({ source, review, onEditMapping }: ReviewSummaryProps): ReactElement {
  const { list, range, gaps, warnings } = review;
  const currentVersion = usePrices((state) => state.summary?.version);
  const [showsAllGaps, setShowsAllGaps] = useState(false);
  const shownGaps = showsAllGaps ? gaps : gaps.slice(0, COLLAPSED_GAP_COUNT);
  const hiddenGapCount = gaps.length - shownGaps.length;
  const ruleCount = Object.keys(list.markupRules).length;
  const contents = [formatFirstValues(range.brands), ruleCount > 0 && formatCount(ruleCount, 'mark-up rule')]
    .filter(Boolean)
    .join(' · ');
  const costColumnName = getColumnName(source.table.headers, source.mapping.columnIndexes.costMinor ?? 0);

  return (
    <>
      <SummaryCard
        label={currentVersion ? `To replace version ${currentVersion}` : 'Your first list'}
        value={formatImportSummary(list)}
      >
        {contents !== '' && (
          <Text variant="caption" color="secondaryOnDark">
            {contents}
          </Text>
        )}
      </SummaryCard>
      {list.errors.length > list.items.length && (
        <Banner
          tone="red"
          title="Most rows can’t be used"
          message="A column may be missing, or matched to the wrong thing."
        />
      )}
      <RowGroup>
        <ListRow
          icon="view-column"
          title="Match the columns"
          detail={`Costs come from “${costColumnName}”`}
          onPress={onEditMapping}
        />
      </RowGroup>
      {warnings.length > 0 && (
        <Banner tone="amber" title="Check before you import" message={warnings.join('\n')} />
      )}
      {gaps.length === 0 && <Banner tone="green" title="Has everything that a quote needs" />}
      {gaps.length > 0 && list.items.length > 0 && (
        <Banner
          tone="blue"
          title={review.needsLinks ? 'To add after importing' : 'A quote would still lack'}
          message={shownGaps.join('\n')}
          actionLabel={`${hiddenGapCount} more`}
          onPress={hiddenGapCount > 0 ? () => setShowsAllGaps(true) : undefined}
        />
      )}
    </>
  );
}
