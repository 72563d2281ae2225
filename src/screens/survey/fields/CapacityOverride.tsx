import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../../components/forms/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { theme } from '../../../constants/theme';
import { useIsReadOnly } from '../../../store/context';
import type { FieldProps } from './types';

interface CapacityOverrideProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  detail: string;
}

/** A switch that reveals the capacity field. Switching it off clears the override. */
export function CapacityOverride<Input extends FieldValues, Output>({
  control,
  name,
  detail,
}: CapacityOverrideProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  const [isEnabled, setIsEnabled] = useState(field.value !== '');
  const isReadOnly = useIsReadOnly();

  const handleChange = (value: boolean): void => {
    setIsEnabled(value);
    if (!value) field.onChange('');
  };

  return (
    <View>
      <SwitchRow
        title="Use a different capacity"
        detail={detail}
        value={isEnabled}
        onChange={handleChange}
        isDisabled={isReadOnly}
      />
      {isEnabled && (
        <FormTextField
          control={control}
          name={name}
          label="Capacity"
          unit="kW"
          inputMode="decimal"
          maxLength={8}
          autoFocus={field.value === ''}
          style={styles.field}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { padding: theme.spacing.lg, paddingTop: 0 } });
