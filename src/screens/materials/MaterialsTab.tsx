import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { planSystems } from '../../domain/capacity/systemPlans';
import { formatCount, formatMetres } from '../../domain/format';
import { getExtraSourceKey, listMaterialLines } from '../../domain/materials/calculateMaterials';
import { groupMaterials, sumPipeMm } from '../../domain/materials/groupMaterials';
import { listOrphanedOverrides } from '../../domain/materials/materialEdits';
import { checkSurvey } from '../../domain/quote/surveyChecks';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { AddSystemMessage } from '../survey/AddSystemMessage';
import { useOpenSurveyTarget } from '../survey/useOpenSurveyTarget';
import { ExtraMaterialSheet } from './ExtraMaterialSheet';
import { MaterialRow } from './MaterialRow';
import { OrphanedOverrides } from './OrphanedOverrides';
import { OverrideSheet } from './OverrideSheet';

export function MaterialsTab(): ReactElement {
  const navigation = useNavigation();
  const visit = useVisit((current) => current);
  const isReadOnly = useIsReadOnly();
  const openSurveyTarget = useOpenSurveyTarget();
  const [openSourceKey, setOpenSourceKey] = useState<string | null>(null);
  const handleClose = (): void => setOpenSourceKey(null);

  const edits = visit.materialEdits;
  const plans = planSystems(visit);
  const lines = listMaterialLines(plans, edits);
  const orphans = listOrphanedOverrides(lines, edits);
  if (lines.length + orphans.length === 0) {
    return (
      <AddSystemMessage
        illustration="materials"
        title="No materials yet"
        message="Add a system, and its pipe, cable, trunking and drainage are worked out here."
      />
    );
  }

  const gaps = checkSurvey(plans);
  const gapTarget = gaps[0]?.surveyTarget;
  const openLine = lines.find((line) => line.sourceKey === openSourceKey && line.materialKey !== null);
  const openExtra = edits.extras.find((extra) => getExtraSourceKey(extra.id) === openSourceKey);

  return (
    <ScreenLayout>
      {gapTarget && (
        <Banner
          tone="amber"
          title={`${formatCount(gaps.length, 'gap')} in the survey`}
          message={gaps[0]?.message}
          onPress={() => openSurveyTarget(gapTarget)}
        />
      )}
      <OrphanedOverrides orphans={orphans} />
      {groupMaterials(lines).map((section) => (
        <Section
          key={section.group}
          title={section.title}
          value={section.group === 'pipe' ? formatMetres(sumPipeMm(section.lines)) : undefined}
        >
          <RowGroup>
            {section.lines.map((line) => (
              <MaterialRow
                key={line.sourceKey}
                line={line}
                edits={edits}
                onPress={line.group === 'units' ? undefined : () => setOpenSourceKey(line.sourceKey)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {!isReadOnly && (
        <Button
          label="Add a material"
          variant="outlined"
          icon="add"
          onPress={() => navigation.navigate('AddMaterial', { visitId: visit.id })}
        />
      )}
      {openLine && <OverrideSheet line={openLine} edits={edits} onClose={handleClose} />}
      {openExtra && <ExtraMaterialSheet extra={openExtra} onSaved={handleClose} onClose={handleClose} />}
    </ScreenLayout>
  );
}
