import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatMoney } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import { useIsReadOnly } from '../../store/context';

interface VariantSwitcherProps {
  variants: QuoteVariant[];
  selectedId: string;
  onSelect: (variantId: string) => void;
  onAdd: () => void;
}

/** One segment per brand, with its total. Segments wrap, so that every brand stays in view. */
export function VariantSwitcher({
  variants,
  selectedId,
  onSelect,
  onAdd,
}: VariantSwitcherProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Brand" style={styles.segments}>
        {variants.map(({ id, brand, currency, result }) => {
          const isSelected = id === selectedId;
          const caption = result.isComplete ? formatMoney(result.totals.totalMinor, currency) : 'Incomplete';
          const captionColor = result.isComplete ? 'text' : 'danger';
          return (
            <Pressable
              key={id}
              role="radio"
              aria-label={`${brand}, ${caption}`}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={({ pressed }) => [
                styles.segment,
                pressed && styles.pressed,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="label" align="center" numberOfLines={1} color={isSelected ? 'onDark' : 'text'}>
                {brand}
              </Text>
              <Text variant="caption" align="center" color={isSelected ? 'onDark' : captionColor}>
                {caption}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {!isReadOnly && <IconButton icon="add" label="Add a brand" onPress={onAdd} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: theme.spacing.xs },
  segments: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: theme.sizes.button,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.inner,
  },
  selected: { backgroundColor: theme.colors.navy },
  pressed: { backgroundColor: theme.colors.pressed },
});
