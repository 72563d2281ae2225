import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import type { CanvasTool } from '../../domain/media/gesture';
import { buildSymbolPaths } from '../../domain/media/symbols';
import { type ToolDescription, toolDescriptions } from './canvasTools';

function ToolIcon({ description, color }: { description: ToolDescription; color: string }): ReactElement {
  if ('icon' in description) return <Icon name={description.icon} color={color} />;
  const { outline, detail } = buildSymbolPaths(description.symbol, [18, 12], 2);
  return (
    <Svg width={36} height={24} aria-hidden>
      <Path
        d={outline + detail}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface ToolPickerProps {
  tools: CanvasTool[];
  value: CanvasTool;
  onChange: (tool: CanvasTool) => void;
}

/** Five tools to a row. */
export function ToolPicker({ tools, value, onChange }: ToolPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.tools}>
      {tools.map((tool) => {
        const description = toolDescriptions[tool];
        const isSelected = tool === value;
        const color = isSelected ? 'onDark' : 'navy';
        return (
          <Pressable
            key={tool}
            role="radio"
            aria-label={description.label}
            aria-checked={isSelected}
            onPress={() => onChange(tool)}
            style={({ pressed }) => [styles.tool, pressed && styles.pressed, isSelected && styles.selected]}
          >
            <ToolIcon description={description} color={theme.colors[color]} />
            <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {description.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: {
    width: '20%',
    minHeight: theme.sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.card,
  },
  pressed: { backgroundColor: theme.colors.pressed },
  selected: { backgroundColor: theme.colors.navy },
});
