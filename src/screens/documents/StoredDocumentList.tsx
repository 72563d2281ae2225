import type { ReactElement } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { DocumentSource } from '../../documents/documentContent';
import type { StoredDocument } from '../../domain/sales/types';
import { StoredDocumentRow } from './StoredDocumentRow';

interface StoredDocumentListProps {
  source: DocumentSource;
  selectedIds: string[];
  onSelectionChange: (selectedIds: string[]) => void;
  onOpen: (document: StoredDocument) => void;
}

/** Newest first. An order list goes to a supplier, so it cannot be attached with the others. */
export function StoredDocumentList({
  source,
  selectedIds,
  onSelectionChange,
  onOpen,
}: StoredDocumentListProps): ReactElement {
  const documents = [...source.visit.documents].reverse();
  const customerDocuments = documents.filter(({ kind }) => kind !== 'order_list');
  const allowsSelection = customerDocuments.length > 1;

  function handleToggle(id: string): void {
    onSelectionChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  return (
    <Section title="Saved documents">
      {allowsSelection && <Text variant="caption">Tick several to e-mail them together.</Text>}
      <RowGroup>
        {documents.map((document) => (
          <StoredDocumentRow
            key={document.id}
            document={document}
            source={source}
            onPress={() => onOpen(document)}
            selection={
              allowsSelection && customerDocuments.includes(document)
                ? { isSelected: selectedIds.includes(document.id), onToggle: () => handleToggle(document.id) }
                : null
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
