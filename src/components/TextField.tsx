import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { theme } from '../constants/theme';
import { Text } from './Text';

const LINE_HEIGHT = 22;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'editable'> {
  label: string;
  /** Shown inside the field at the right: "m", "kW", "%". */
  unit?: string;
  /** Shown inside the field at the left: "£". */
  prefix?: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  /** The height of an empty `multiline` field. */
  minLineCount?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  prefix,
  hint,
  error,
  isDisabled,
  minLineCount = 3,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: TextInputProps = inputProps.multiline
    ? {}
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        {prefix ? (
          <Text color="secondaryText" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.colors.secondaryText}
          selectTextOnFocus={unit !== undefined || prefix !== undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [
              styles.multiline,
              { minHeight: minLineCount * LINE_HEIGHT + 2 * theme.spacing.md },
            ],
            unit !== undefined && styles.beforeUnit,
          ]}
          {...nextKeyProps}
          {...inputProps}
          placeholder={isDisabled ? undefined : inputProps.placeholder}
        />
        {unit ? (
          <Text color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    backgroundColor: theme.colors.card,
  },
  focused: { borderColor: theme.colors.navy, boxShadow: `0 0 0 1px ${theme.colors.navy}` },
  invalid: { borderColor: theme.colors.danger, boxShadow: `0 0 0 1px ${theme.colors.danger}` },
  disabled: { borderColor: theme.colors.border, backgroundColor: theme.colors.inset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    fontSize: 16,
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: LINE_HEIGHT, paddingVertical: theme.spacing.md, textAlignVertical: 'top' },
  beforeUnit: { paddingRight: theme.spacing.xs, fontWeight: '700' },
  prefix: { paddingLeft: theme.spacing.md, marginRight: -theme.spacing.xs },
  unit: { paddingRight: theme.spacing.md },
});
