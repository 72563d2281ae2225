import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceOption } from '../../../components/ChipGroup';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAutosaveForm } from '../../../components/forms/useAutosaveForm';
import { theme } from '../../../constants/theme';
import { describeDerivedCapacity } from '../../../domain/survey/descriptions';
import {
  applyHeightDirection,
  getHeightDirection,
  getUnitFields,
  type HeightDirection,
  unitSchema,
} from '../../../domain/survey/formSchemas';
import type { IndoorUnit } from '../../../domain/survey/types';
import { updateUnit } from '../../../domain/survey/units';
import { useIsReadOnly } from '../../../store/context';
import { useVisitId } from '../../../store/useVisit';
import { CapacityOverride } from '../fields/CapacityOverride';
import { ChoiceField } from '../fields/ChoiceField';
import { DrainageFields } from '../fields/DrainageFields';
import { MetresField } from '../fields/MetresField';
import { useOnInput } from '../fields/useOnInput';
import { useSystem, useSystemEditor } from './editedSystem';
import { UnitCopyButtons } from './UnitCopyButtons';
import { UnitRoomField } from './UnitRoomField';
import { UnitSizePanel } from './UnitSizePanel';
import { UnitTypeField } from './UnitTypeField';

const directionOptions: ChoiceOption<HeightDirection>[] = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
];

export function UnitForm({ unit, focusesRoute }: { unit: IndoorUnit; focusesRoute: boolean }): ReactElement {
  const visitId = useVisitId();
  const isVrf = useSystem(({ system }) => system.type === 'vrf');
  const capacityDetail = useSystem(({ capacities }) => describeDerivedCapacity(capacities.get(unit.id)));
  const { editSystem, storeSystem } = useSystemEditor();
  const isReadOnly = useIsReadOnly();
  // A blank or zero height has no sign, so the chosen direction is also kept here.
  const storedDirection = getHeightDirection(unit.heightDifferenceMm);
  const [chosenDirection, setChosenDirection] = useState(storedDirection ?? 'above');
  const direction = storedDirection ?? chosenDirection;

  const editUnit = (changes: Partial<IndoorUnit>): void =>
    editSystem((system) => updateUnit(system, unit.id, changes));

  const saveHeight = (heightMm: number | null, newDirection: HeightDirection): void => {
    setChosenDirection(newDirection);
    editUnit({ heightDifferenceMm: applyHeightDirection(heightMm, newDirection) });
  };

  const form = useAutosaveForm({
    draftKey: `${visitId}/unit/${unit.id}`,
    schema: unitSchema,
    values: getUnitFields(unit),
    onSave: (changes) =>
      changes.heightDifferenceMm === undefined
        ? editUnit(changes)
        : saveHeight(changes.heightDifferenceMm, direction),
  });
  useOnInput(form, storeSystem);
  const { control } = form;

  return (
    <View>
      <View style={styles.fields}>
        <UnitSizePanel unitId={unit.id} />
        <UnitRoomField unit={unit} />
        <UnitTypeField unit={unit} />
        <FieldRow>
          <MetresField
            control={control}
            name="routeLengthMm"
            label="Pipe route"
            hint={isVrf ? 'From its joint' : 'With rises and drops'}
            autoFocus={focusesRoute}
          />
          <MetresField control={control} name="trunkingMm" label="Trunking" />
        </FieldRow>
        <FieldRow>
          <MetresField control={control} name="heightDifferenceMm" label="Height difference" />
          <ChoiceField
            label="Indoor unit is"
            options={directionOptions}
            value={direction}
            onChange={(value) => saveHeight(unit.heightDifferenceMm, value)}
          />
        </FieldRow>
        <DrainageFields
          control={control}
          name="drainMm"
          method={unit.condensate}
          onMethodChange={(condensate) => editUnit({ condensate })}
        />
        {unit.unitType === 'ducted' && (
          <FieldRow>
            <MetresField control={control} name="ductLengthMm" label="Ducting" />
            <FormTextField
              control={control}
              name="ventCount"
              label="Vents"
              inputMode="numeric"
              maxLength={3}
            />
            <FormTextField
              control={control}
              name="plenumCount"
              label="Plenums"
              inputMode="numeric"
              maxLength={3}
            />
          </FieldRow>
        )}
        {!isReadOnly && <UnitCopyButtons unit={unit} />}
        <FormTextField
          control={control}
          name="accessNote"
          label="Access restriction"
          placeholder="Loft hatch, scaffold"
          maxLength={300}
        />
      </View>
      <CapacityOverride control={control} name="overrideW" detail={capacityDetail} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.xs },
});
