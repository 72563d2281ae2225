import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { formatLongDate } from '../../domain/dates';
import { useIsReadOnly, useServices } from '../../store/context';

interface DateRowProps {
  /** `yyyy-MM-dd`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateRow({ value, onChange }: DateRowProps): ReactElement {
  const { DatePicker } = useServices().views;
  const isReadOnly = useIsReadOnly();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handlePress = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };
  const handleChange = (date: string): void => {
    setIsPickerOpen(false);
    onChange(date);
  };

  return (
    <>
      <ListRow
        icon="event"
        title="Visit date"
        detail={formatLongDate(value)}
        onPress={isReadOnly ? undefined : handlePress}
      />
      {isPickerOpen && (
        <DatePicker value={value} onChange={handleChange} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
