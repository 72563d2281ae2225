import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { theme } from '../../constants/theme';
import type { DocumentSource } from '../../documents/documentContent';
import { documentKindLabels } from '../../documents/documentNames';
import { getDocumentStatus } from '../../documents/documentStatus';
import type { StoredDocument } from '../../domain/sales/types';
import { describeDocument } from './documentLabels';

interface StoredDocumentRowProps {
  document: StoredDocument;
  source: DocumentSource;
  onPress: () => void;
  /** `null` for a document that cannot be e-mailed with others. */
  selection: { isSelected: boolean; onToggle: () => void } | null;
}

export function StoredDocumentRow({
  document,
  source,
  onPress,
  selection,
}: StoredDocumentRowProps): ReactElement {
  const status = useMemo(() => getDocumentStatus(document, source), [document, source]);
  const label = documentKindLabels[document.kind];
  const detail = describeDocument(document);
  const checkbox = selection && (
    <Pressable
      role="checkbox"
      aria-label={`Attach ${label.toLowerCase()}, ${detail}`}
      aria-checked={selection.isSelected}
      onPress={selection.onToggle}
      style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
    >
      <Icon
        name={selection.isSelected ? 'check-box' : 'check-box-outline-blank'}
        color={selection.isSelected ? theme.colors.navy : theme.colors.secondaryText}
      />
    </Pressable>
  );
  return (
    <ListRow icon="picture-as-pdf" title={`${label} PDF`} detail={detail} onPress={onPress} action={checkbox}>
      {(document.isFrozen || document.isDraft || status !== 'current') && (
        <View style={styles.pills}>
          {document.isFrozen &&
            (document.kind === 'signed_quote' ? (
              <Pill tone="green" icon="check" label="Signed" />
            ) : (
              <Pill tone="blue" label="Sent" />
            ))}
          {document.isDraft && <Pill tone="red" label="Draft" />}
          {status === 'stale' && <Pill tone="amber" label="Out of date" />}
          {status === 'superseded' && <Pill label="Earlier version" />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs, marginTop: theme.spacing.xs },
  checkbox: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
  },
  pressed: { backgroundColor: theme.colors.pressed },
});
