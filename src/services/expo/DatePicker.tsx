import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toIsoDate } from '../../domain/dates';
import type { DatePickerProps } from '../views';

export function DatePicker(props: DatePickerProps): ReactElement {
  // Android's dialog reopens at `value`, losing the selection, whenever a handler's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_: unknown, date: Date) => latestProps.current.onChange(toIsoDate(date)),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(props.value)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
