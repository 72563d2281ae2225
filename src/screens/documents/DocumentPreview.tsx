import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import type { DocumentSource } from '../../documents/documentContent';
import { documentKindLabels } from '../../documents/documentNames';
import { getDocumentStatus } from '../../documents/documentStatus';
import type { StoredDocument } from '../../domain/sales/types';
import { useIsReadOnly, useStores } from '../../store/context';
import { describeDocument } from './documentLabels';
import { DocumentPage } from './DocumentPage';
import { ShareDeliverySheet } from './ShareDeliverySheet';
import { TaskStatus } from './TaskStatus';
import { useDelivery } from './useDelivery';

const statusNotices = {
  stale: {
    tone: 'amber',
    title: 'Out of date',
    message: 'The visit, your settings or the date changed after this PDF was made.',
  },
  superseded: {
    tone: 'neutral',
    icon: 'history',
    title: 'Earlier version',
    message: 'This is kept as the customer saw it.',
  },
} as const;

interface DocumentPreviewProps {
  document: StoredDocument;
  source: DocumentSource;
  onReplace: (document: StoredDocument) => void;
}

export function DocumentPreview({ document, source, onReplace }: DocumentPreviewProps): ReactElement {
  const { prepareDocument, shareOrderCsv } = useStores().documents.getState();
  const isReadOnly = useIsReadOnly();
  const { isRunning, errorMessage, runTask } = useTask();
  const { pendingDelivery, emailDocuments, shareDocument, closeShareSheet } = useDelivery();
  const status = useMemo(() => getDocumentStatus(document, source), [document, source]);
  const visitId = source.visit.id;

  const buttons =
    status === 'stale' && !isReadOnly ? (
      <Button
        variant="action"
        icon="refresh"
        label="Update document"
        isBusy={isRunning}
        onPress={() => runTask(async () => onReplace(await prepareDocument(visitId, document.kind)))}
      />
    ) : (
      <>
        {document.kind === 'order_list' && status === 'current' && (
          <Button
            variant="outlined"
            icon="table-chart"
            label="Share as CSV"
            onPress={() => runTask(() => shareOrderCsv(visitId))}
          />
        )}
        <ButtonRow>
          <Button
            variant="outlined"
            icon="share"
            label="Share"
            onPress={() => runTask(() => shareDocument(document))}
          />
          <Button
            variant="action"
            icon="mail"
            label="E-mail"
            onPress={() => runTask(() => emailDocuments([document]))}
          />
        </ButtonRow>
      </>
    );

  return (
    <ScreenLayout
      isScrollable={false}
      showsReadOnlyNotice={false}
      header={
        <ScreenHeader title={documentKindLabels[document.kind]} subtitle={describeDocument(document)} />
      }
      footer={
        <>
          <TaskStatus errorMessage={errorMessage} />
          {buttons}
        </>
      }
    >
      {status !== 'current' && (
        <View style={styles.notice}>
          <Banner {...statusNotices[status]} />
        </View>
      )}
      <DocumentPage key={document.htmlPath} document={document} />
      {pendingDelivery && <ShareDeliverySheet delivery={pendingDelivery} onClose={closeShareSheet} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { padding: theme.spacing.sm },
});
