import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { nameInputProps } from '../../../components/forms/inputProps';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { columns, priceFields } from '../../../domain/prices/import/columns';
import {
  assignColumn,
  type ColumnMapping,
  lacksPrices,
  listMissingFields,
} from '../../../domain/prices/import/mapping';
import type { PriceField } from '../../../domain/prices/types';
import type { ImportSource, PriceImportState } from '../../../store/priceImport';
import { ChoiceRow } from './ChoiceRow';
import {
  capacityUnitChoices,
  fixedCategoryChoices,
  listColumnChoices,
  unitTypeChoices,
} from './mappingChoices';
import { StepLayout } from './StepLayout';
import { TermSections } from './TermSections';

const itemFields: PriceField[] = ['sku', 'description', 'costMinor', 'unit', 'category'];
const equipmentFields: PriceField[] = ['brand', 'unitType', 'capacityW'];
const otherFields = priceFields.filter(
  (field) => !itemFields.includes(field) && !equipmentFields.includes(field),
);

export function MappingStep({
  state,
  source,
}: {
  state: PriceImportState;
  source: ImportSource;
}): ReactElement {
  const { table, mapping } = source;
  const columnChoices = useMemo(() => listColumnChoices(table), [table]);
  const [showsErrors, setShowsErrors] = useState(false);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const missingFields = listMissingFields(mapping);
  const hasNoPrices = lacksPrices(table.headers, mapping);
  const isMapped = (field: PriceField): boolean => mapping.columnIndexes[field] !== undefined;

  const handleChange = (changes: Partial<ColumnMapping>): void =>
    state.editMapping({ ...source, mapping: { ...mapping, ...changes } });

  const handleContinue = (): void => {
    if (missingFields.length === 0 || hasNoPrices) void state.submitMapping(source);
    else setShowsErrors(true);
  };

  const renderColumnRow = (field: PriceField): ReactElement => (
    <ChoiceRow
      key={field}
      title={columns[field].label}
      question="Which column holds it?"
      choices={columnChoices}
      value={mapping.columnIndexes[field]}
      placeholder={missingFields.includes(field) ? 'Needed: choose a column' : 'No column chosen'}
      error={showsErrors && missingFields.includes(field) ? 'Choose a column' : undefined}
      onChange={(index) => handleChange(assignColumn(mapping, table.headers, field, index))}
    />
  );

  const missingLabels = missingFields.map((field) => columns[field].label).join(', ');
  return (
    <StepLayout
      title="Match the columns"
      fileName={source.fileName}
      errorMessage={showsErrors && missingLabels ? `Still to choose: ${missingLabels}` : state.errorMessage}
      buttons={<Button variant="action" label="Continue" onPress={handleContinue} />}
    >
      {hasNoPrices ? (
        <Banner
          tone="amber"
          title="This file seems to have no prices"
          message="If one of its columns is your cost, choose it as the cost price."
        />
      ) : (
        <Text color="secondaryText">
          Say which column is which. Your choices are remembered for files with the same headings.
        </Text>
      )}
      <Section title="Every row">
        <RowGroup>
          {itemFields.map(renderColumnRow)}
          {!isMapped('category') && (
            <ChoiceRow
              title="Or one category for the file"
              question="What does this file hold?"
              choices={fixedCategoryChoices}
              value={mapping.fixedCategory ?? undefined}
              placeholder="If it has no category column"
              onChange={(fixedCategory) => handleChange({ fixedCategory })}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Equipment" spacing="fields">
        <RowGroup>
          {equipmentFields.map(renderColumnRow)}
          {!isMapped('unitType') && (
            <ChoiceRow
              title="Or one unit type for the file"
              question="Which type are all its units?"
              choices={unitTypeChoices}
              value={mapping.fixedUnitType ?? undefined}
              placeholder="If it has no unit type column"
              onChange={(fixedUnitType) => handleChange({ fixedUnitType })}
            />
          )}
          {!isMapped('includesOutdoor') && (
            <SwitchRow
              title="Priced as sets"
              detail="Each indoor unit includes its outdoor unit"
              value={mapping.isPricedAsSets}
              onChange={(isPricedAsSets) => handleChange({ isPricedAsSets })}
            />
          )}
        </RowGroup>
        {!isMapped('brand') && (
          <TextField
            label="Brand of all the equipment"
            value={mapping.fixedBrand}
            onChangeText={(fixedBrand) => handleChange({ fixedBrand })}
            {...nameInputProps}
          />
        )}
      </Section>
      {isMapped('capacityW') && (
        <Section title="Capacity is in">
          <SegmentedControl
            label="Capacity is in"
            options={capacityUnitChoices}
            value={mapping.capacityUnit}
            onChange={(capacityUnit) => handleChange({ capacityUnit })}
          />
        </Section>
      )}
      <TermSections source={source} onChange={handleChange} />
      {(showsAllFields || otherFields.some(isMapped)) && (
        <Section title="Other columns">
          <RowGroup>
            {otherFields.filter((field) => showsAllFields || isMapped(field)).map(renderColumnRow)}
          </RowGroup>
        </Section>
      )}
      {!showsAllFields && (
        <Button
          variant="outlined"
          icon="add"
          label="Mark-up, pipe sizes and more"
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </StepLayout>
  );
}
