import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { Completeness, CompletenessKey, SurveyTarget } from '../../domain/survey/completeness';
import { useOpenSurveyTarget } from '../survey/useOpenSurveyTarget';
import { ChecklistRow } from './ChecklistRow';

const itemIcons: Record<CompletenessKey, IconName> = {
  customer: 'person',
  rooms: 'meeting-room',
  served: 'ac-unit',
  routes: 'straighten',
  outdoor: 'hvac',
  electrics: 'bolt',
};

interface CompletenessSheetProps {
  completeness: Completeness;
  onClose: () => void;
}

export function CompletenessSheet({ completeness, onClose }: CompletenessSheetProps): ReactElement {
  const openTarget = useOpenSurveyTarget();
  const { items, doneCount, isComplete } = completeness;

  const handleOpen = (target: SurveyTarget): void => {
    onClose();
    openTarget(target);
  };

  return (
    <Sheet
      title="Survey checklist"
      subtitle={isComplete ? 'The survey is complete' : `${doneCount} of ${items.length} done`}
      onClose={onClose}
    >
      <RowGroup>
        {items.map(({ key, title, detail, isDone, target }) => (
          <ChecklistRow
            key={key}
            icon={itemIcons[key]}
            title={title}
            detail={detail}
            isDone={isDone}
            onPress={() => handleOpen(target)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
