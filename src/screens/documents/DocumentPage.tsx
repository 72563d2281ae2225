import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { theme } from '../../constants/theme';
import { documentKindLabels } from '../../documents/documentNames';
import { describeError } from '../../domain/errors';
import type { StoredDocument } from '../../domain/sales/types';
import { useServices } from '../../store/context';

type PageState = { html: string } | { errorMessage: string } | null;

/** Shows the HTML that the PDF was printed from, since Android's WebView cannot show a PDF. */
export function DocumentPage({ document }: { document: StoredDocument }): ReactElement {
  const { files, views } = useServices();
  const [page, setPage] = useState<PageState>(null);
  const { htmlPath } = document;

  useEffect(() => {
    files.readText(htmlPath).then(
      (html) => setPage({ html }),
      (error: unknown) => setPage({ errorMessage: describeError(error) }),
    );
  }, [files, htmlPath]);

  if (!page) return <LoadingView label="Opening the document" />;
  if ('errorMessage' in page) {
    return (
      <View style={styles.message}>
        <MessageView
          illustration="error"
          title="No preview"
          message={`Share the PDF to open it in another app. ${page.errorMessage}`}
        />
      </View>
    );
  }
  return (
    <views.HtmlPreview html={page.html} accessibilityLabel={`${documentKindLabels[document.kind]} preview`} />
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, padding: theme.spacing.lg },
});
