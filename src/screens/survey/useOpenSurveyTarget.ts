import { StackActions, useNavigation } from '@react-navigation/native';

import type { SurveyTarget } from '../../domain/survey/completeness';
import type { VisitTabName } from '../../navigation/routes';
import { useFeedback, useIsReadOnly, useServices } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { ReadOnlyError } from '../../store/writeStore';

function isNewRecord(target: SurveyTarget): boolean {
  return (target.kind === 'room' && !target.roomId) || (target.kind === 'system' && !target.systemId);
}

/** Opens an editor directly above the tab that lists its record, so that going back shows that list. */
export function useOpenSurveyTarget(): (target: SurveyTarget) => void {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const { createId } = useServices();
  const isReadOnly = useIsReadOnly();
  const { showToast } = useFeedback();

  const showTab = (screen: VisitTabName): void =>
    navigation.dispatch(StackActions.popTo('Visit', { visitId, screen }));

  return (target) => {
    if (isReadOnly && isNewRecord(target)) return showToast({ message: new ReadOnlyError().message });
    switch (target.kind) {
      case 'details':
        showTab('Rooms');
        return navigation.navigate('VisitEditor', { visitId });
      case 'electrics':
        return showTab('Electrics');
      case 'room':
        showTab('Rooms');
        return navigation.dispatch(
          StackActions.push('RoomEditor', { visitId, roomId: target.roomId ?? createId() }),
        );
      case 'system': {
        const systemId = target.systemId ?? createId();
        showTab('Systems');
        return navigation.dispatch(
          StackActions.push('SystemEditor', { visitId, systemId, unitId: target.unitId }),
        );
      }
    }
  };
}
