import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

function getNativeProps(): { value: Date; onValueChange: (event: unknown, date: Date) => void } {
  return screen.UNSAFE_getByType(DateTimePicker).props as ReturnType<typeof getNativeProps>;
}

it('opens at local midnight of the date', () => {
  render(<DatePicker value="2026-06-15" onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(getNativeProps().value).toEqual(new Date(2026, 5, 15));
});

it('reports the local calendar date', () => {
  const handleChange = jest.fn();
  render(<DatePicker value="2026-06-15" onChange={handleChange} onDismiss={jest.fn()} />);

  getNativeProps().onValueChange({}, new Date(2026, 6, 1, 0, 30));

  expect(handleChange).toHaveBeenCalledWith('2026-07-01');
});

it('keeps the identity of its native handler when the parent renders again', () => {
  render(<DatePicker value="2026-06-15" onChange={jest.fn()} onDismiss={jest.fn()} />);
  const { onValueChange } = getNativeProps();

  screen.rerender(<DatePicker value="2026-06-15" onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(getNativeProps().onValueChange).toBe(onValueChange);
});
