import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePicker} from '../../src/device/alarms/DateTimePicker';

const buildProps = (mode: 'date' | 'time', value: string) => ({
  mode,
  value,
  label: 'Label',
  uses24Hour: true,
  isDark: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['date', '2027-03-28'],
  ['time', '00:00'],
  ['time', '23:59'],
] as const)('the %s %s round-trips through the iOS picker', (mode, value) => {
  const props = buildProps(mode, value);
  render(<DateTimePicker {...props} />);
  const nativeProps = screen.UNSAFE_getByType(NativePicker).props;
  nativeProps.onValueChange({}, nativeProps.value);
  expect(props.onChange).toHaveBeenCalledWith(value);
});

test('the iOS picker reports the value that it opens with only on Done', () => {
  const props = buildProps('time', '12:00');
  render(<DateTimePicker {...props} />);
  expect(props.onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(props.onChange).toHaveBeenCalledWith('12:00');
});

describe('on Android', () => {
  function renderAndroidPicker() {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    const openDialog = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockReturnValue();
    const props = buildProps('time', '12:00');
    render(<DateTimePicker {...props} />);
    return {props, openDialog};
  }

  test('a selection is reported and closes the picker', () => {
    const {props, openDialog} = renderAndroidPicker();
    openDialog.mock.calls[0][0].onValueChange(
      {},
      new Date('2000-01-01T04:30:00Z'),
    );
    expect(props.onChange).toHaveBeenCalledWith('04:30');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('a re-render does not reset the open dialog', () => {
    const {openDialog} = renderAndroidPicker();
    screen.rerender(<DateTimePicker {...buildProps('time', '12:00')} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
