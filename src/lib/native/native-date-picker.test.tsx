import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker, IosDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['IosDatePicker', IosDatePicker, DateTimePicker],
  ['AndroidDatePicker', AndroidDatePicker, DateTimePickerAndroid.open],
])('%s', (_name, DatePicker, libraryPicker) => {
  const getLibraryProps = () => libraryPicker.mock.lastCall[0];

  it('opens at local midnight of the value', () => {
    render(<DatePicker value="2026-03-08" />);

    expect(getLibraryProps().value).toEqual(new Date(2026, 2, 8));
  });

  it('reports the local calendar date of a selection', () => {
    const onChange = jest.fn();
    render(<DatePicker value="2026-03-08" onChange={onChange} />);

    getLibraryProps().onValueChange({}, new Date(2026, 2, 9, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });
});

describe('the Android dialog', () => {
  it('is not reopened by a render with new callbacks', () => {
    render(<AndroidDatePicker value="2026-03-08" onChange={jest.fn()} />);

    screen.rerender(<AndroidDatePicker value="2026-03-08" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    render(<AndroidDatePicker value="2026-03-08" />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalled();
  });
});
