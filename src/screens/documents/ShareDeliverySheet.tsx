import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { documentKindLabels } from '../../documents/documentNames';
import type { StoredDocument } from '../../domain/sales/types';
import { useServices, useStores } from '../../store/context';
import type { Delivery } from '../../store/documentDelivery';
import { TaskStatus } from './TaskStatus';

interface ShareDeliverySheetProps {
  delivery: Delivery;
  onClose: () => void;
}

/** The way to e-mail without a mail app. The system share sheet takes one file and no recipient. */
export function ShareDeliverySheet({ delivery, onClose }: ShareDeliverySheetProps): ReactElement {
  const { device } = useServices();
  const { shareDocument, confirmSent } = useStores().documents.getState();
  const { errorMessage, runTask } = useTask();
  const [copiedLabel, setCopiedLabel] = useState<string | null>(null);
  const [sharedDocuments, setSharedDocuments] = useState<StoredDocument[]>([]);
  const { recipients, subject, body } = delivery.mailText;
  const fields = [
    ...recipients.map((text) => ({ label: 'Address', text })),
    { label: 'Subject', text: subject },
    { label: 'Message', text: body },
  ];

  function handleClose(documents: StoredDocument[]): void {
    onClose();
    void confirmSent({ ...delivery, documents });
  }

  async function handleCopy(label: string, text: string): Promise<void> {
    await device.copyText(text);
    setCopiedLabel(label);
  }

  async function handleShare(document: StoredDocument): Promise<void> {
    await shareDocument(delivery, document);
    const documents = delivery.documents.filter(
      (other) => other === document || sharedDocuments.includes(other),
    );
    if (documents.length === delivery.documents.length) handleClose(documents);
    else setSharedDocuments(documents);
  }

  const shareButtons = delivery.documents.map((document) => (
    <Button
      key={document.id}
      variant={sharedDocuments.includes(document) ? 'outlined' : 'filled'}
      icon={sharedDocuments.includes(document) ? 'check' : 'share'}
      label={`Share ${documentKindLabels[document.kind].toLowerCase()}`}
      onPress={() => runTask(() => handleShare(document))}
    />
  ));
  const hasOneDocument = shareButtons.length === 1;

  return (
    <Sheet
      title="Send with another app"
      subtitle="This phone has no mail app set up"
      onClose={() => handleClose(sharedDocuments)}
      footer={hasOneDocument && shareButtons}
    >
      <TaskStatus errorMessage={errorMessage} />
      <RowGroup>
        {fields.map(({ label, text }) => (
          <ListRow
            key={label}
            title={copiedLabel === label ? `${label} copied` : label}

            action={
              <IconButton
                icon={copiedLabel === label ? 'check' : 'content-copy'}
                label={`Copy ${label.toLowerCase()}`}
                onPress={() => runTask(() => handleCopy(label, text))}
              />
            }
          >
            <Text variant="caption" numberOfLines={2}>
              {text.replace(/\s+/g, ' ')}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      {!hasOneDocument && shareButtons}
    </Sheet>
  );
}
