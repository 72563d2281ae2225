import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  detail?: string;
  value?: string;
  valueDetail?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** Marks the selection in orange, where the choice leads to the screen's main action. */
  isAccented?: boolean;
  /** Shown under the detail, such as pills. */
  children?: ReactNode;
}

/** A radio button as a card, for plans, units and quote options. */
export function OptionCard({
  title,
  detail,
  value,
  valueDetail,
  isSelected,
  onPress,
  isDisabled,
  isAccented,
  children,
}: OptionCardProps): ReactElement {
  const selectedColor = isAccented ? theme.colors.action : theme.colors.navy;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        isSelected && isAccented && styles.accented,
        pressed && styles.pressed,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <View style={styles.heading}>
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? selectedColor : theme.colors.secondaryText}
        />
        <View style={styles.labels}>
          <Text variant="value">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value !== undefined && (
          <View>
            <Text variant="cardTitle" align="right">
              {value}
            </Text>
            {valueDetail ? (
              <Text variant="caption" align="right">
                {valueDetail}
              </Text>
            ) : null}
          </View>
        )}
      </View>
      {children ? <View style={styles.body}>{children}</View> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: theme.spacing.lg,
    gap: theme.spacing.sm,
    backgroundColor: theme.colors.card,
    borderRadius: theme.radii.sheet,
    borderWidth: 1,
    borderColor: theme.colors.border,
    boxShadow: theme.shadow,
  },
  selected: { padding: theme.spacing.lg - 1, borderWidth: 2, borderColor: theme.colors.navy },
  accented: { borderColor: theme.colors.orange },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  labels: { flex: 1, gap: 2 },
  body: { marginLeft: theme.spacing.xl + theme.spacing.md, gap: theme.spacing.xs },
  pressed: { backgroundColor: theme.colors.tint },
  disabled: { opacity: theme.opacity.disabled },
});
