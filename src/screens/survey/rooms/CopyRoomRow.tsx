import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { createResolver } from '../../../components/forms/createResolver';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { formatCount } from '../../../domain/format';
import { roomCopySchema } from '../../../domain/survey/formSchemas';
import { copyRoom } from '../../../domain/survey/rooms';
import { useFeedback, useServices } from '../../../store/context';
import { useEditVisit } from '../../../store/useVisit';

function CopyRoomSheet({ roomId, onClose }: { roomId: string; onClose: () => void }): ReactElement {
  const editVisit = useEditVisit();
  const { createId } = useServices();
  const { showToast } = useFeedback();
  const form = useForm({ resolver: createResolver(roomCopySchema), defaultValues: { copyCount: '1' } });

  const handleSubmit = form.handleSubmit(({ copyCount }) => {
    editVisit((visit) => copyRoom(visit, roomId, copyCount, createId));
    showToast({ message: `Added ${formatCount(copyCount, 'room')}` });
    onClose();
  });

  return (
    <Sheet
      title="Copy this room"
      subtitle="Each copy has the same type, size and capacity"
      onClose={onClose}
      footer={<Button label="Add copies" onPress={() => void handleSubmit()} />}
    >
      <FormTextField
        control={form.control}
        name="copyCount"
        label="Number of copies"
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        autoFocus
      />
    </Sheet>
  );
}

export function CopyRoomRow({ roomId }: { roomId: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="content-copy"
          title="Copy this room"
          detail="For a row of identical rooms"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <CopyRoomSheet roomId={roomId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
