import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { Sheet } from '../../components/Sheet';
import { formatFieldValue } from '../../domain/fieldSchemas';
import { formatQuantity } from '../../domain/format';
import { getMovedQuantityMilli, overrideMaterial } from '../../domain/materials/materialEdits';
import type { MaterialEdits, MaterialLine } from '../../domain/materials/types';
import { overrideSchema } from '../../domain/quote/fields';
import { useEditVisit, useVisitId } from '../../store/useVisit';
import { getQuantityProps } from '../quote/lineFieldProps';
import { Workings } from '../quote/Workings';

interface OverrideSheetProps {
  line: MaterialLine;
  edits: MaterialEdits;
  onClose: () => void;
}

/** Explains a calculated quantity, and saves a valid override as it is typed. */
export function OverrideSheet({ line, edits, onClose }: OverrideSheetProps): ReactElement {
  const editVisit = useEditVisit();
  const saveQuantity = (quantityMilli = line.quantityMilli): void =>
    editVisit((visit) => overrideMaterial(visit, line, quantityMilli));
  const { control } = useAutosaveForm({
    draftKey: `${useVisitId()}/material/${line.sourceKey}`,
    schema: overrideSchema,
    values: { quantityMilli: formatFieldValue(line.quantityMilli, 3) },
    onSave: (changes) => saveQuantity(changes.quantityMilli),
  });
  const calculated = formatQuantity(line.calculatedQuantityMilli, line.unit);
  const movedQuantityMilli = getMovedQuantityMilli(line, edits);

  return (
    <Sheet
      title={line.description}
      subtitle={`Calculated: ${calculated}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {movedQuantityMilli !== null && (
        <Banner
          tone="amber"
          title="Check your quantity"
          message={`The survey gave ${formatQuantity(movedQuantityMilli, line.unit)} when you changed it. It now gives ${calculated}.`}
          actionLabel="Keep it"
          onPress={() => saveQuantity()}
        />
      )}
      <FormTextField
        control={control}
        name="quantityMilli"
        {...getQuantityProps(line.unit)}
        hint="Used in every brand’s quote"
      />
      <Workings steps={[line.detail, ...line.workings]} />
    </Sheet>
  );
}
