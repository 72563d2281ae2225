import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAutosaveForm } from '../../../components/forms/useAutosaveForm';
import { Section } from '../../../components/Section';
import { theme } from '../../../constants/theme';
import { formatPipeSize } from '../../../domain/format';
import { listSurveyPipeRuns } from '../../../domain/pipes/pipeRuns';
import { getTrunkRunFields, trunkRunSchema } from '../../../domain/survey/formSchemas';
import { canRepeatJointSpacings, repeatJointSpacings, setJointSpacing } from '../../../domain/survey/systems';
import { useIsReadOnly } from '../../../store/context';
import { useVisitId } from '../../../store/useVisit';
import { MetresField } from '../fields/MetresField';
import { useOnInput } from '../fields/useOnInput';
import { useSystem, useSystemEditor } from './editedSystem';

interface TrunkRunFormProps {
  runKey: string;
  label: string;
  hint: string;
  lengthMm: number | null;
  onSave: (lengthMm: number | null) => void;
}

function TrunkRunForm({ runKey, label, hint, lengthMm, onSave }: TrunkRunFormProps): ReactElement {
  const visitId = useVisitId();
  const { systemId, storeSystem } = useSystemEditor();
  const form = useAutosaveForm({
    draftKey: `${visitId}/trunk/${systemId}/${runKey}`,
    schema: trunkRunSchema,
    values: getTrunkRunFields(lengthMm),
    onSave: (changes) => onSave(changes.lengthMm ?? null),
  });
  useOnInput(form, storeSystem);
  return <MetresField control={form.control} name="lengthMm" label={label} hint={hint} />;
}

function MainForm({ isVrf }: { isVrf: boolean }): ReactElement {
  const lengthMm = useSystem(({ system }) => system.mainLengthMm);
  const size = useSystem(({ system, capacities }) => {
    const main = listSurveyPipeRuns(system, capacities).find((run) => run.kind === 'main');
    return main?.size ? ` · ${formatPipeSize(main.size)}` : '';
  });
  const { editSystem } = useSystemEditor();
  return (
    <TrunkRunForm
      runKey="main"
      label={isVrf ? 'Main' : 'Main, if there is a branch box'}
      hint={`Outdoor unit to ${isVrf ? 'joint 1' : 'the branch box'}${size}`}
      lengthMm={lengthMm}
      onSave={(mainLengthMm) => editSystem((system) => ({ ...system, mainLengthMm }))}
    />
  );
}

function SpacingForm({ index }: { index: number }): ReactElement {
  const lengthMm = useSystem(({ system }) => system.jointSpacingsMm[index] ?? null);
  const size = useSystem(({ system, capacities }) => {
    const spacing = listSurveyPipeRuns(system, capacities).filter((run) => run.kind === 'spacing')[index];
    return spacing?.size ? formatPipeSize(spacing.size) : '';
  });
  const { editSystem } = useSystemEditor();
  return (
    <View style={styles.spacing}>
      <TrunkRunForm
        runKey={String(index)}
        label={`Joint ${index + 1} to ${index + 2}`}
        hint={size}
        lengthMm={lengthMm}
        onSave={(value) => editSystem((system) => setJointSpacing(system, index, value))}
      />
    </View>
  );
}

function RepeatSpacingButton(): ReactElement | null {
  const canRepeat = useSystem(({ system }) => canRepeatJointSpacings(system));
  const { editSystem } = useSystemEditor();
  const isReadOnly = useIsReadOnly();
  if (!canRepeat || isReadOnly) return null;
  return (
    <Button
      label="Same spacing for the rest"
      icon="content-copy"
      variant="outlined"
      onPress={() => editSystem(repeatJointSpacings)}
    />
  );
}

/** The main of a multi-split or VRF system, and the spacings between VRF joints. */
export function TrunkSection({ isVrf }: { isVrf: boolean }): ReactElement {
  const spacingCount = useSystem(({ system }) => (isVrf ? system.jointSpacingsMm.length : 0));
  return (
    <Section title={isVrf ? 'Main and joints' : 'Main'}>
      <Card>
        <MainForm isVrf={isVrf} />
        {spacingCount > 0 && (
          <>
            <View style={styles.spacings}>
              {Array.from({ length: spacingCount }, (_, index) => (
                <SpacingForm key={index} index={index} />
              ))}
            </View>
            <RepeatSpacingButton />
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  spacings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: theme.spacing.md,
  },
  spacing: { width: '48.5%' },
});
