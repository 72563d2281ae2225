import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="search" size={22} color={theme.colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.secondaryText}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={200}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" color="secondaryText" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.sm,
    fontSize: 16,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
