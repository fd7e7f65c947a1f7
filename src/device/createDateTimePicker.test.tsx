import NativeDateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/DateTimePicker';
import { createDateTimePicker } from './createDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** The zone differs from the test process's, as it does on Hermes after a time-zone change. */
function renderPicker(overrides: Partial<DateTimePickerProps>) {
  const { Component } = createDateTimePicker({
    getNowMs: () => 0,
    getTimeZone: () => 'Pacific/Kiritimati',
    uses24HourClock: () => true,
  });
  const props: DateTimePickerProps = {
    mode: 'time',
    value: '02:30',
    is24Hour: true,
    colorScheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  const { rerender, unmount } = render(<Component {...props} />);
  const updateProps = (changes: Partial<DateTimePickerProps>) =>
    rerender(<Component {...props} {...changes} />);
  return { props, updateProps, unmount };
}

function getNativeProps() {
  const nativePicker = Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
  return jest.mocked(nativePicker).mock.lastCall?.[0] as AndroidNativeProps;
}

function selectInstant(timestampText: string) {
  const date = new Date(timestampText);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  getNativeProps().onValueChange?.(event, date);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('shows a time in UTC, where DST skips no hour', () => {
    renderPicker({ value: '02:30' });

    expect(getNativeProps()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30Z'),
    });
  });

  test('reports the selected time', () => {
    const { props } = renderPicker({});
    selectInstant('2000-01-01T19:05Z');

    expect(props.onChange).toHaveBeenCalledWith('19:05');
  });

  test('shows a date and its bounds at noon in the device zone', () => {
    renderPicker({
      mode: 'date',
      value: '2027-01-11',
      minimumDate: '2027-01-02',
      maximumDate: '2027-01-20',
    });

    expect(getNativeProps()).toMatchObject({
      timeZoneName: 'Pacific/Kiritimati',
      value: new Date('2027-01-11T12:00+14:00'),
      minimumDate: new Date('2027-01-02T12:00+14:00'),
      maximumDate: new Date('2027-01-20T12:00+14:00'),
    });
  });

  test('reports the selected date in the device zone', () => {
    const { props } = renderPicker({ mode: 'date', value: '2027-01-11' });
    selectInstant('2027-01-15T12:00+14:00');

    expect(props.onChange).toHaveBeenCalledWith('2027-01-15');
  });
});

describe('the iOS spinner', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test("follows the app's colour scheme", () => {
    renderPicker({ colorScheme: 'dark' });

    expect(getNativeProps()).toMatchObject({ display: 'spinner', themeVariant: 'dark' });
  });
});

describe('the Android dialog', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('follows the 24-hour setting', () => {
    renderPicker({ is24Hour: false });

    expect(getNativeProps().is24Hour).toBe(false);
  });

  test('does not reopen when its parent renders', () => {
    const { updateProps } = renderPicker({});
    updateProps({ onChange: jest.fn() });

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports to the latest onChange', () => {
    const onChange = jest.fn();
    renderPicker({}).updateProps({ onChange });
    selectInstant('2000-01-01T07:00Z');

    expect(onChange).toHaveBeenCalledWith('07:00');
  });

  test('reports a cancellation', () => {
    const { props } = renderPicker({});
    getNativeProps().onDismiss?.();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('reports a failure to open as a cancellation', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { props } = renderPicker({});
    getNativeProps().onError?.(new Error('E_NO_ACTIVITY'));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes when unmounted', () => {
    renderPicker({}).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
