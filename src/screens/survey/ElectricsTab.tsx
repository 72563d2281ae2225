import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { theme } from '../../constants/theme';
import { electricsSchema, getElectricsFields } from '../../domain/survey/formSchemas';
import { findById } from '../../domain/collections';
import { updateSystem } from '../../domain/survey/systems';
import type { Electrics } from '../../domain/survey/types';
import { useIsReadOnly } from '../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { AddSystemMessage } from './AddSystemMessage';
import { MetresField } from './fields/MetresField';
import { SuggestedTextField } from './fields/SuggestedTextField';
import { TabNextStepButton } from './NextStepButton';
import { useSystemIds, useSystemName } from './systemHooks';

const supplySuggestions = ['Consumer unit', 'Sub-board', 'Spur'];

function ElectricsForm({ systemId, electrics }: { systemId: string; electrics: Electrics }): ReactElement {
  const visitId = useVisitId();
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();

  const editElectrics = (changes: Partial<Electrics>): void =>
    editVisit((visit) =>
      updateSystem(visit, systemId, (system) => ({
        ...system,
        electrics: { ...system.electrics, ...changes },
      })),
    );

  const { control } = useAutosaveForm({
    draftKey: `${visitId}/electrics/${systemId}`,
    schema: electricsSchema,
    values: getElectricsFields(electrics),
    onSave: (changes) => editElectrics(changes),
  });

  return (
    <RowGroup>
      <View style={styles.fields}>
        <SuggestedTextField control={control} name="supply" label="Supply" suggestions={supplySuggestions} />
        <MetresField
          control={control}
          name="cableMm"
          label="Cable run"
          hint="From the supply to the outdoor unit"
        />
      </View>
      <SwitchRow
        title="Isolator"
        detail="Fit one beside the outdoor unit"
        value={electrics.hasIsolator}
        isDisabled={isReadOnly}
        onChange={(hasIsolator) => editElectrics({ hasIsolator })}
      />
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="notes"
          label="Electrical notes"
          placeholder="Spare ways, breaker size, earthing"
          maxLength={2000}
          multiline
        />
      </View>
    </RowGroup>
  );
}

function ElectricsSection({ systemId }: { systemId: string }): ReactElement | null {
  const system = useVisit((visit) => findById(visit.systems, systemId));
  const name = useSystemName(systemId);
  if (!system) return null;
  return (
    <View role="group" aria-label={name}>
      <Section title={system.outdoorPosition ? `${name} · ${system.outdoorPosition}` : name}>
        <ElectricsForm systemId={systemId} electrics={system.electrics} />
      </Section>
    </View>
  );
}

export function ElectricsTab(): ReactElement {
  const systemIds = useSystemIds();
  const isReadOnly = useIsReadOnly();
  if (systemIds.length === 0) {
    return (
      <AddSystemMessage
        illustration="electrics"
        title="Nothing to power yet"
        message="Each system gets its supply, cable run and isolator here."
      />
    );
  }
  return (
    <ScreenLayout footer={!isReadOnly && <TabNextStepButton current={{ kind: 'electrics' }} />}>
      {systemIds.map((systemId) => (
        <ElectricsSection key={systemId} systemId={systemId} />
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ fields: { gap: theme.spacing.md, padding: theme.spacing.lg } });
