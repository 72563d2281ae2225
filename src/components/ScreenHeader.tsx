import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a screen that slides up. An element replaces the button, and enlarges the title. */
  leading?: 'back' | 'close' | ReactElement;
  /** Replaces going back. */
  onBack?: () => void;
  /** Controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasButton = typeof leading === 'string';
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {hasButton ? (
          <IconButton
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            label={leading === 'back' ? 'Back' : 'Close'}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        ) : (
          leading
        )}
        <View style={[styles.titles, !children && styles.titlesWithoutControls]}>
          <Text variant={hasButton ? 'header' : 'pageTitle'} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: theme.colors.card,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  bar: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: theme.spacing.xs },
  titlesWithoutControls: { paddingRight: theme.spacing.md },
  titles: { flex: 1, paddingHorizontal: theme.spacing.xs },
});
