import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { Sheet } from '../../components/Sheet';
import type { LinkTarget } from '../../domain/prices/types';
import { describeMovedEdit, explainPrice, formatLineTotal } from '../../domain/quote/describeLines';
import { getLineFields, pricedLineSchema, unpricedLineSchema } from '../../domain/quote/fields';
import {
  confirmLineEdit,
  editLine,
  markNotCharged,
  needsReview,
  resetLine,
  setLineRemoved,
} from '../../domain/quote/lineEdits';
import type { QuoteLine, QuoteVariant } from '../../domain/quote/types';
import { useFeedback, useIsReadOnly } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { descriptionProps, getMoneyProps, getQuantityProps } from './lineFieldProps';
import { useEditVariant, type VariantEdit } from './useVariant';
import { Workings } from './Workings';

interface LineSheetProps {
  variant: QuoteVariant;
  line: QuoteLine;
  onLinkPrice: (target: LinkTarget) => void;
  onClose: () => void;
}

/** Edits and explains a calculated line. Each valid field is saved as it is typed. */
export function LineSheet({ variant, line, onLinkPrice, onClose }: LineSheetProps): ReactElement {
  const { currency } = variant;
  const { sourceKey, priceTarget } = line;
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const { showToast } = useFeedback();
  const [showsCost, setShowsCost] = useState(false);
  const hasPriceRow = line.unitCostMinor !== null;
  const { control } = useAutosaveForm({
    draftKey: `${useVisitId()}/line/${variant.id}/${sourceKey}`,
    schema: hasPriceRow ? pricedLineSchema : unpricedLineSchema,
    values: getLineFields(line),
    onSave: (changes) => editVariant((current) => editLine(current, line, changes)),
  });

  function applyAndClose(edit: VariantEdit): void {
    editVariant(edit);
    onClose();
  }

  function handleRemove(): void {
    applyAndClose((current) => setLineRemoved(current, line, true));
    showToast({
      message: 'Line removed',
      onUndo: () => editVariant((current) => setLineRemoved(current, line, false)),
    });
  }

  function handleLink(target: LinkTarget): void {
    onClose();
    onLinkPrice(target);
  }

  return (
    <Sheet
      title={isReadOnly ? 'Line' : 'Edit the line'}
      subtitle={`${variant.brand} · line total: ${formatLineTotal(line, currency)}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {needsReview(variant, line) && (
        <Banner
          tone="amber"
          title="Check your change"
          message={describeMovedEdit(variant, line)}
          actionLabel="Keep it"
          onPress={() => editVariant((current) => confirmLineEdit(current, line))}
        />
      )}
      <FormTextField control={control} name="description" {...descriptionProps} />
      <FieldRow>
        <FormTextField control={control} name="quantityMilli" {...getQuantityProps(line.unit)} />
        <FormTextField control={control} name="unitPriceMinor" {...getMoneyProps('Unit price', currency)} />
      </FieldRow>
      {!isReadOnly && (
        <ChipRow label="Line actions">
          {priceTarget && (
            <Chip role="button" icon="link" label="Link a price" onPress={() => handleLink(priceTarget)} />
          )}
          {line.calculated && (
            <Chip
              role="button"
              icon="restart-alt"
              label="Use calculated"
              onPress={() => applyAndClose((current) => resetLine(current, sourceKey))}
            />
          )}
          {line.pricing !== 'not_charged' && (
            <Chip
              role="button"
              icon="money-off"
              label="Not charged"
              onPress={() => applyAndClose((current) => markNotCharged(current, line))}
            />
          )}
          <Chip role="button" icon="delete-outline" label="Remove" onPress={handleRemove} />
        </ChipRow>
      )}
      <Workings steps={[...line.workings, ...explainPrice(line, currency, showsCost)]} />
      {hasPriceRow && (
        <Button
          variant="plain"
          icon={showsCost ? 'visibility-off' : 'visibility'}
          label={showsCost ? 'Hide cost and mark-up' : 'Show cost and mark-up'}
          onPress={() => setShowsCost(!showsCost)}
        />
      )}
    </Sheet>
  );
}
