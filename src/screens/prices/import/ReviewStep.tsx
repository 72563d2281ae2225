import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow } from '../../../components/ListRow';
import { formatMoney } from '../../../domain/format';
import type { ImportReview, ItemChange } from '../../../domain/prices/import/review';
import type { RowError } from '../../../domain/prices/types';
import { useCompany } from '../../../store/context';
import type { ImportSource, PriceImportState } from '../../../store/priceImport';
import { RowErrorRow } from '../RowErrorRow';
import { RowList } from '../RowList';
import { usePrices } from '../usePrices';
import { ReviewSummary } from './ReviewSummary';
import { StepLayout } from './StepLayout';

interface ReviewStepProps {
  state: PriceImportState;
  source: ImportSource;
  review: ImportReview;
  onConfirm: () => void;
}

const groupLabels = { errors: 'Errors', changed: 'Changed', added: 'New', removed: 'Gone' };
type Group = keyof typeof groupLabels;

function ChangeRow({ change: { item, previousCostMinor } }: { change: ItemChange }): ReactElement {
  const currency = useCompany((state) => state.company.currency);
  let detail = item.sku;
  if (previousCostMinor === item.costMinor) detail += ' · same cost, other details changed';
  else if (previousCostMinor !== undefined) detail += ` · was ${formatMoney(previousCostMinor, currency)}`;
  return <ListRow title={item.description} detail={detail} value={formatMoney(item.costMinor, currency)} />;
}

export function ReviewStep({ state, source, review, onConfirm }: ReviewStepProps): ReactElement {
  const navigation = useNavigation();
  const hasList = usePrices(({ summary }) => summary !== null);
  const rowsByGroup = { errors: review.list.errors, ...review.changes };
  const groups = (Object.keys(groupLabels) as Group[]).filter((group) => rowsByGroup[group].length > 0);
  const [shownGroup, setShownGroup] = useState(groups[0] ?? 'changed');

  const buttons = (
    <ButtonRow>
      <Button variant="outlined" label="Cancel" onPress={() => navigation.goBack()} />
      <Button
        variant="action"
        label={hasList ? 'Replace list' : 'Import'}
        isDisabled={review.list.items.length === 0}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  const header = (
    <>
      <ReviewSummary source={source} review={review} onEditMapping={() => state.editMapping(source)} />
      {groups.length === 0 ? (
        <Banner tone="neutral" title="Every item is the same as in your current list" />
      ) : (
        <ChipGroup
          label="Rows to show"
          options={groups.map((value) => ({
            value,
            label: `${groupLabels[value]} ${rowsByGroup[value].length}`,
          }))}
          value={shownGroup}
          onChange={setShownGroup}
        />
      )}
    </>
  );

  return (
    <StepLayout
      title="Review the import"
      fileName={source.fileName}
      errorMessage={state.errorMessage}
      buttons={buttons}
      isScrollable={false}
    >
      <RowList<RowError | ItemChange>
        rows={rowsByGroup[shownGroup]}
        getKey={(row) => ('item' in row ? row.item.sku : String(row.row))}
        renderRow={(row) => ('item' in row ? <ChangeRow change={row} /> : <RowErrorRow error={row} />)}
        header={header}
      />
    </StepLayout>
  );
}
