import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatCount } from '../../domain/format';
import { unitTypeLabels } from '../../domain/labels';
import { getSystemName, getUnitName } from '../../domain/survey/descriptions';
import { drainSchema, getDrainFields } from '../../domain/survey/formSchemas';
import { findById } from '../../domain/survey/records';
import { updateSystem } from '../../domain/survey/systems';
import { countPumps } from '../../domain/survey/systemSummary';
import type { IndoorUnit } from '../../domain/survey/types';
import { updateUnit } from '../../domain/survey/units';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { AddSystemMessage } from './AddSystemMessage';
import { DrainageFields } from './fields/DrainageFields';
import { useSystemIds } from './useSystemIds';

const DrainageForm = memo(function DrainageForm({ systemId, unit }: { systemId: string; unit: IndoorUnit }) {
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
});

function DrainageSection({ systemId }: { systemId: string }): ReactElement | null {
  const system = useVisit((visit) => findById(visit.systems, systemId));
  const name = useVisit((visit) => (system ? getSystemName(system, visit.systems) : ''));
  if (!system) return null;
  return (
    <Section title={name} value={formatCount(countPumps(system), 'pump')}>
      <RowGroup>
        {system.indoorUnits.map((unit) => (
          <DrainageForm key={unit.id} systemId={systemId} unit={unit} />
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
