import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

async function open(os, mode, value) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  await render(
    <DatePicker
      mode={mode}
      value={value}
      onChange={onChange}
      label="When"
      language="de"
      style={null}
      children={null}
    />,
  );
  await userEvent.press(screen.getByRole('button'));
  return {
    onChange,
    picker: jest.mocked(os === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
      .lastCall![0],
  };
}

test("Android's dialog starts on the day and reports the picked one", async () => {
  const { onChange, picker } = await open('android', 'date', '2026-03-29');
  expect(picker.value).toEqual(new Date(2026, 2, 29, 12));
  await act(() => picker.onValueChange({}, new Date(2026, 11, 31, 23, 59)));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test("Android's dialog changes nothing until something is picked", async () => {
  expect((await open('android', 'date', '')).onChange).not.toHaveBeenCalled();
});

test('the iOS wheel takes the time that it starts on, and stays open while it turns', async () => {
  const { onChange, picker } = await open('ios', 'time', '');
  expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/^\d\d:\d\d$/));
  await act(() => picker.onValueChange({}, new Date(2001, 0, 15, 2, 30)));
  expect(onChange).toHaveBeenLastCalledWith('02:30');
  expect(screen.getByRole('button')).toBeExpanded();
});
