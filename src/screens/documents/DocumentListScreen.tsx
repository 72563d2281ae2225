import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useTask } from '../../components/useTask';
import { formatCount } from '../../domain/format';
import type { DocumentKind, StoredDocument } from '../../domain/sales/types';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly, useStores } from '../../store/context';
import { DocumentChoices } from './DocumentChoices';
import { ShareDeliverySheet } from './ShareDeliverySheet';
import { StoredDocumentList } from './StoredDocumentList';
import { TaskStatus } from './TaskStatus';
import { useDelivery } from './useDelivery';
import { useDocumentSource } from './useDocumentSource';

export function DocumentListScreen({ navigation }: ScreenProps<'Documents'>): ReactElement {
  const { documents } = useStores();
  const isPrinting = useStore(documents, (state) => state.progress !== null);
  const isReadOnly = useIsReadOnly();
  const source = useDocumentSource();
  const { isRunning, errorMessage, runTask } = useTask();
  const { pendingDelivery, emailDocuments, closeShareSheet } = useDelivery();
  const [pendingKind, setPendingKind] = useState<DocumentKind | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { visit } = source;
  const selectedDocuments = visit.documents.filter(({ id }) => selectedIds.includes(id));

  function handleOpen(document: StoredDocument): void {
    navigation.navigate('DocumentPreview', { visitId: visit.id, documentId: document.id });
  }

  async function handleChoose(kind: DocumentKind): Promise<void> {
    setPendingKind(kind);
    const document = await documents
      .getState()
      .prepareDocument(visit.id, kind)
      .finally(() => setPendingKind(null));
    // The installer may have left during a long print.
    if (navigation.isFocused()) handleOpen(document);
  }

  const hasFooter = isPrinting || errorMessage !== null || selectedDocuments.length > 0;
  const footer = hasFooter && (
    <>
      <TaskStatus errorMessage={errorMessage} />
      {selectedDocuments.length > 0 && (
        <Button
          variant="action"
          icon="mail"
          label={`E-mail ${formatCount(selectedDocuments.length, 'document')}`}
          isDisabled={isRunning}
          onPress={() => runTask(() => emailDocuments(selectedDocuments))}
        />
      )}
    </>
  );

  return (
    <ScreenLayout header={<ScreenHeader title="Documents" subtitle={visit.customerName} />} footer={footer}>
      {!isReadOnly && (
        <DocumentChoices
          source={source}
          pendingKind={pendingKind}
          onChoose={(kind) => runTask(() => handleChoose(kind))}
        />
      )}
      {visit.documents.length > 0 && (
        <StoredDocumentList
          source={source}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onOpen={handleOpen}
        />
      )}
      {isReadOnly && visit.documents.length === 0 && (
        <MessageView
          illustration="documents"
          title="No documents"
          message="Subscribe to make quotes and reports for this visit."
        >
          <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
        </MessageView>
      )}
      {pendingDelivery && <ShareDeliverySheet delivery={pendingDelivery} onClose={closeShareSheet} />}
    </ScreenLayout>
  );
}
