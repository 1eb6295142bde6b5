import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '@test/native/platform';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2023-12-31',
  minimumDate: '2023-06-01',
  accentColor: '#14604F',
  colorScheme: 'dark',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
} as const;

test('iOS shows an inline calendar on the local date', () => {
  setPlatform('ios');

  render(<DatePicker {...props} />);

  expect(screen.root.props).toMatchObject({
    display: 'inline',
    themeVariant: 'dark',
    value: new Date(2023, 11, 31),
    minimumDate: new Date(2023, 5, 1),
  });
});

test.each([0, 23])('a selection at hour %i keeps its local date', hour => {
  setPlatform('ios');
  render(<DatePicker {...props} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2024, 0, 1, hour, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2024-01-01');
});

test('Android opens its dialog once across renders', () => {
  setPlatform('android');
  render(<DatePicker {...props} />);

  screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('Android closes its dialog on unmount', () => {
  setPlatform('android');
  render(<DatePicker {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
