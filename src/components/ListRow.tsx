import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown under the detail, such as a pill or a gauge. */
  children?: ReactNode;
  /** Shown at the right, inside the pressable area. A pressable row without `value` defaults to a chevron. */
  accessory?: ReactNode;
  /** A separate control at the right, such as an `IconButton`. */
  action?: ReactNode;
  highlight?: 'overriddenRow' | 'changedRow';
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  iconTone,
  children,
  accessory,
  action,
  highlight,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && value === undefined && !action;
  const contentStyle = [styles.content, action ? styles.beforeAction : null];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.labels}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </View>
      {value !== undefined && (
        <Text variant="value" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory ?? (hasChevron && <Icon name="chevron-right" color={theme.colors.secondaryText} />)}
    </>
  );
  return (
    <View style={[styles.row, highlight && { backgroundColor: theme.colors[highlight] }]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  beforeAction: { paddingRight: 0 },
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: '55%' },
  pressed: { backgroundColor: theme.colors.pressed },
});
