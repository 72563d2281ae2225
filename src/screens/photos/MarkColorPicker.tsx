import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { theme } from '../../constants/theme';
import { getHaloColor, type MarkColorName, markColorNames, markColors } from '../../domain/media/markStyle';

const SWATCH_SIZE = 32;

const colorLabels: Record<MarkColorName, string> = {
  red: 'Red',
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  navy: 'Navy',
  white: 'White',
};

interface MarkColorPickerProps {
  value: MarkColorName;
  onChange: (name: MarkColorName) => void;
}

export function MarkColorPicker({ value, onChange }: MarkColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.colors}>
      {markColorNames.map((name) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={colorLabels[name]}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={({ pressed }) => [
            styles.target,
            name === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <View style={[styles.swatch, { backgroundColor: markColors[name] }]}>
            {name === value && <Icon name="check" size={20} color={getHaloColor(markColors[name])} />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', justifyContent: 'space-around' },
  target: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
  },
  selected: { backgroundColor: theme.colors.pressed },
  pressed: { opacity: theme.opacity.pressed },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.round,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
  },
});
