import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../constants/theme';

interface RowListProps<Row> {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shown when there are no rows. */
  emptyView?: ReactElement;
  onEndReached?: () => void;
}

/** A `RowGroup` for thousands of rows. It fills the screen and renders only the rows in view. */
export function RowList<Row>({
  rows,
  getKey,
  renderRow,
  header,
  emptyView,
  onEndReached,
}: RowListProps<Row>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.column}>
      <FlashList
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View
            style={[styles.row, index === 0 && styles.firstRow, index === rows.length - 1 && styles.lastRow]}
          >
            {renderRow(item)}
          </View>
        )}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyView}
        onEndReached={onEndReached}
        // Keeping the position would scroll the search field away when the results change.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: theme.spacing.lg, paddingBottom: theme.spacing.xl + insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: theme.sizes.maxContentWidth, alignSelf: 'center' },
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  row: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radii.card,
    borderBottomRightRadius: theme.radii.card,
  },
});
