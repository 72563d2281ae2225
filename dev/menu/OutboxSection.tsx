import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../src/components/ListRow';
import { RowGroup } from '../../src/components/RowGroup';
import { Section } from '../../src/components/Section';
import { Text } from '../../src/components/Text';
import type { OutboxFile, OutboxStore } from '../standIns/outbox';
import { getPrintedHtml } from '../standIns/output';

/** Opens a PDF's page in a new tab, where the browser can print it, and downloads any other file. */
function openFile({ name, bytes }: OutboxFile): void {
  const isPdf = name.endsWith('.pdf');
  const blob = isPdf
    ? new Blob([getPrintedHtml(bytes)], { type: 'text/html;charset=utf-8' })
    : new Blob([new Uint8Array(bytes)]);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  if (isPdf) link.target = '_blank';
  else link.download = name;
  link.click();
}

export function OutboxSection({ outbox }: { outbox: OutboxStore }): ReactElement {
  const { mails, sharedFiles, calledNumbers, copiedTexts } = useStore(outbox);
  const systemRequests = [
    ...calledNumbers.map((number) => `Called ${number}`),
    ...copiedTexts.map((text) => `Copied ${text}`),
  ];

  return (
    <Section title="Outbox">
      {mails.length + sharedFiles.length === 0 && (
        <Text variant="caption">Nothing has been e-mailed or shared yet.</Text>
      )}
      {mails.map(({ recipients, subject, body, attachments }, mailIndex) => (
        <RowGroup key={mailIndex}>
          <ListRow icon="mail" title={subject} detail={`To: ${recipients.join(', ')}\n\n${body}`} />
          {attachments.map((file, index) => (
            <ListRow key={index} icon="attach-file" title={file.name} onPress={() => openFile(file)} />
          ))}
        </RowGroup>
      ))}
      {sharedFiles.map((file, index) => (
        <RowGroup key={index}>
          <ListRow icon="share" title={file.name} detail={file.mimeType} onPress={() => openFile(file)} />
        </RowGroup>
      ))}
      {systemRequests.length > 0 && <Text variant="caption">{systemRequests.join('\n')}</Text>}
    </Section>
  );
}
