import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { getCompleteness, type SurveyTarget } from '../../domain/survey/completeness';
import { findNextTarget } from '../../domain/survey/nextStep';
import { useIsReadOnly } from '../../store/context';
import { useVisit, useVisitId } from '../../store/useVisit';
import { useOpenSurveyTarget } from './useOpenSurveyTarget';

const targetLabels: Record<SurveyTarget['kind'], string> = {
  details: 'Next: address',
  room: 'Next: room size',
  system: 'Next: system',
  electrics: 'Next: electrics',
};

function TargetButton({ target }: { target: SurveyTarget }): ReactElement {
  const openTarget = useOpenSurveyTarget();
  return <Button label={targetLabels[target.kind]} onPress={() => openTarget(target)} />;
}

/** For an editor: leads to the next record that the survey lacks, else back to the visit. */
export function EditorNextStepButton({
  current,
  isStored,
}: {
  current: SurveyTarget;
  isStored: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const target = useVisit(useShallow((visit) => findNextTarget(visit, current)));
  if (target && isStored && !isReadOnly) return <TargetButton target={target} />;
  return <Button label="Done" onPress={() => navigation.goBack()} />;
}

/** For a tab: leads to the next record that the survey lacks, else to the quote. */
export function TabNextStepButton({ current }: { current?: SurveyTarget }): ReactElement {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const target = useVisit(useShallow((visit) => findNextTarget(visit, current)));
  const isComplete = useVisit((visit) => getCompleteness(visit).isComplete);
  if (target) return <TargetButton target={target} />;
  return (
    <Button
      label="Next: quote"
      variant={isComplete ? 'action' : 'outlined'}
      onPress={() => navigation.dispatch(StackActions.popTo('Visit', { visitId, screen: 'Quote' }))}
    />
  );
}
