import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentPreview } from './DocumentPreview';
import { useDocumentSource } from './useDocumentSource';

export function DocumentPreviewScreen({ navigation, route }: ScreenProps<'DocumentPreview'>): ReactElement {
  const source = useDocumentSource();
  const document = source.visit.documents.find(({ id }) => id === route.params.documentId);
  if (document) {
    return (
      <DocumentPreview
        document={document}
        source={source}
        onReplace={({ id }) => navigation.setParams({ documentId: id })}
      />
    );
  }
  return (
    <ScreenLayout header={<ScreenHeader title="Document" />}>
      <MessageView
        illustration="documents"
        title="Document replaced"
        message="A newer version has taken its place."
      >
        <Button label="Back to documents" onPress={() => navigation.goBack()} />
      </MessageView>
    </ScreenLayout>
  );
}
