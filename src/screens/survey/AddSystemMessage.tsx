import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { IllustrationName } from '../../components/Illustration';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { useOpenSurveyTarget } from './useOpenSurveyTarget';

interface AddSystemMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** The empty state of a tab that needs a system. A system needs a room first. */
export function AddSystemMessage(props: AddSystemMessageProps): ReactElement {
  const hasRooms = useVisit((visit) => visit.rooms.length > 0);
  const isReadOnly = useIsReadOnly();
  const openTarget = useOpenSurveyTarget();
  return (
    <ScreenLayout>
      <MessageView {...props}>
        <Button
          label={hasRooms ? 'Add a system' : 'Add a room first'}
          icon="add"
          variant="action"
          isDisabled={isReadOnly}
          onPress={() =>
            openTarget(hasRooms ? { kind: 'system', systemId: null } : { kind: 'room', roomId: null })
          }
        />
      </MessageView>
    </ScreenLayout>
  );
}
