import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { getSystemName } from '../../../domain/survey/descriptions';
import { findById } from '../../../domain/collections';
import { findNextIncompleteUnit } from '../../../domain/survey/units';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsReadOnly } from '../../../store/context';
import { useVisit } from '../../../store/useVisit';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { SystemChecksCard } from '../../quote/SystemChecksCard';
import { EditorHeader } from '../EditorHeader';
import { EditorNextStepButton } from '../NextStepButton';
import { EditedSystemContext, useEditedSystemValue, useSystem, useSystemEditor } from './editedSystem';
import { OutdoorUnitForm } from './OutdoorUnitForm';
import { PipeworkSection, SystemTotalsCard } from './SystemResults';
import { SystemTypeSection } from './SystemTypeSection';
import { TrunkSection } from './TrunkSection';
import { type UnitSelection, UnitsSection } from './UnitsSection';

interface SystemFooterProps {
  selectedUnitId: string | null;
  isStored: boolean;
  onSelect: (selection: UnitSelection) => void;
}

function SystemFooter({ selectedUnitId, isStored, onSelect }: SystemFooterProps): ReactElement {
  const { systemId } = useSystemEditor();
  const unitId = useSystem(({ system }) =>
    system.indoorUnits.length > 1 ? findNextIncompleteUnit(system, selectedUnitId)?.id : undefined,
  );
  if (unitId) return <Button label="Next unit" onPress={() => onSelect({ unitId, focusesRoute: true })} />;
  return <EditorNextStepButton current={{ kind: 'system', systemId }} isStored={isStored} />;
}

function SystemEditor({ initialUnitId }: { initialUnitId: string | undefined }): ReactElement {
  const { systemId, getSystem } = useSystemEditor();
  const type = useSystem(({ system }) => system.type);
  const name = useSystem(({ visit, system }) => getSystemName(system, visit.systems));
  const isStored = useVisit((visit) => findById(visit.systems, systemId) !== undefined);
  const isReadOnly = useIsReadOnly();
  const [selection, setSelection] = useState<UnitSelection>(() => ({
    unitId: initialUnitId ?? findNextIncompleteUnit(getSystem(), null)?.id ?? null,
    focusesRoute: initialUnitId !== undefined,
  }));

  return (
    <ScreenLayout
      header={<EditorHeader kind="system" recordId={systemId} name={name} />}
      footer={
        !isReadOnly && (
          <SystemFooter selectedUnitId={selection.unitId} isStored={isStored} onSelect={setSelection} />
        )
      }
    >
      <SystemTotalsCard />
      <SystemTypeSection />
      <Section title="Outdoor unit">
        <OutdoorUnitForm />
      </Section>
      {type === 'vrf' && <TrunkSection isVrf />}
      <UnitsSection selection={selection} onSelect={setSelection} />
      {type === 'multi' && <TrunkSection isVrf={false} />}
      {isStored && <PhotoStrip title="Outdoor position photos" systemId={systemId} />}
      <PipeworkSection />
      <SystemChecksCard systemId={systemId} />
    </ScreenLayout>
  );
}

/** Each part subscribes to the values that it shows, so a keystroke leaves the rest of the screen alone. */
export function SystemEditorScreen({ route }: ScreenProps<'SystemEditor'>): ReactElement {
  const { visitId, systemId, unitId } = route.params;
  return (
    <EditedSystemContext value={useEditedSystemValue(visitId, systemId)}>
      <SystemEditor initialUnitId={unitId} />
    </EditedSystemContext>
  );
}
