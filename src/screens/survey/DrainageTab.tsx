import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatCount } from '../../domain/format';
import { unitTypeLabels } from '../../domain/labels';
import { getUnitName } from '../../domain/survey/descriptions';
import { drainSchema, getDrainFields } from '../../domain/survey/formSchemas';
import { findById } from '../../domain/collections';
import { updateSystem } from '../../domain/survey/systems';
import { countPumps } from '../../domain/survey/systemSummary';
import type { IndoorUnit } from '../../domain/survey/types';
import { updateUnit } from '../../domain/survey/units';
import type { Visit } from '../../domain/visit/types';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { AddSystemMessage } from './AddSystemMessage';
import { DrainageFields } from './fields/DrainageFields';
import { useSystemIds, useSystemName } from './systemHooks';

function DrainageForm({ systemId, unit }: { systemId: string; unit: IndoorUnit }): ReactElement {
  const visitId = useVisitId();
  const name = useVisit((visit) => getUnitName(unit, visit.rooms));
  const editVisit = useEditVisit();

  const editUnit = (changes: Partial<IndoorUnit>): void =>
    editVisit((visit) => updateSystem(visit, systemId, (system) => updateUnit(system, unit.id, changes)));

  const { control } = useAutosaveForm({
    draftKey: `${visitId}/drain/${unit.id}`,
    schema: drainSchema,
    values: getDrainFields(unit),
    onSave: (changes) => editUnit(changes),
  });

  return (
    <View role="group" aria-label={name} style={styles.form}>
      <View>
        <Text variant="cardTitle" role="heading">
          {name}
        </Text>
        <Text variant="caption">{unitTypeLabels[unit.unitType]}</Text>
      </View>
      <DrainageFields
        control={control}
        name="drainMm"
        method={unit.condensate}
        onMethodChange={(condensate) => editUnit({ condensate })}
      />
    </View>
  );
}

function DrainageRow({ systemId, unitId }: { systemId: string; unitId: string }): ReactElement | null {
  const unit = useVisit((visit) => findById(findById(visit.systems, systemId)?.indoorUnits ?? [], unitId));
  return unit ? <DrainageForm systemId={systemId} unit={unit} /> : null;
}

function DrainageSection({ systemId }: { systemId: string }): ReactElement {
  const getUnits = (visit: Visit): IndoorUnit[] => findById(visit.systems, systemId)?.indoorUnits ?? [];
  const unitIds = useVisit(useShallow((visit) => getUnits(visit).map(({ id }) => id)));
  const pumpCount = useVisit((visit) => countPumps(getUnits(visit)));
  const name = useSystemName(systemId);
  return (
    <Section title={name} value={formatCount(pumpCount, 'pump')}>
      <RowGroup>
        {unitIds.map((unitId) => (
          <DrainageRow key={unitId} systemId={systemId} unitId={unitId} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DrainageTab(): ReactElement {
  const systemIds = useSystemIds();
  if (systemIds.length === 0) {
    return (
      <AddSystemMessage
        illustration="drainage"
        title="Nothing to drain yet"
        message="Each indoor unit gets its drain length, and a pump if it needs one, here."
      />
    );
  }
  return (
    <ScreenLayout>
      {systemIds.map((systemId) => (
        <DrainageSection key={systemId} systemId={systemId} />
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ form: { gap: theme.spacing.md, padding: theme.spacing.lg } });
