import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { useIsReadOnly } from '../../store/context';

interface ColorSwatchesProps {
  /** `#RRGGBB`. */
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.field}>
      <Text variant="label">Colour</Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.entries(theme.letterheadColors).map(([name, color]) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            disabled={isReadOnly}
            onPress={() => onChange(color)}
            style={({ pressed }) => [
              styles.ring,
              color === value && { borderColor: color },
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check" size={20} color={theme.colors.onDark} />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  ring: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    padding: 2,
    borderRadius: theme.radii.round,
    borderWidth: 2,
    borderColor: theme.colors.transparent,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.round },
  pressed: { opacity: theme.opacity.pressed },
});
