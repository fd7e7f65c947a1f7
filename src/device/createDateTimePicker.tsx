import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toEpochMs, toLocalDate, toLocalTime } from '../domain/timeZones';
import type { Clock } from '../services/Clock';
import type { DateTimePicker, DateTimePickerProps } from '../services/DateTimePicker';

type PickerProps = DateTimePickerProps & { deviceTimeZone: string };

/** Any date works in UTC, except that the library treats the timestamp 0 as unset. */
const TIME_MODE_DATE = '2000-01-01';
const DATE_MODE_TIME = '12:00';

/**
 * Converts between text values and instants in an explicit zone, never through `Date`'s local
 * getters. Times use UTC, where DST skips none. Dates use the device's zone, because Android's
 * calendar interprets its bounds there regardless of `timeZoneName`.
 */
function getSharedProps(props: PickerProps) {
  const { mode, value, minimumDate, maximumDate, deviceTimeZone, onChange } = props;

  if (mode === 'time') {
    return {
      mode,
      timeZoneName: 'UTC',
      value: new Date(toEpochMs(TIME_MODE_DATE, value, 'UTC')),
      onValueChange: (_event: unknown, date: Date) => onChange(toLocalTime(date.getTime(), 'UTC')),
    };
  }

  const toInstant = (date: string) => new Date(toEpochMs(date, DATE_MODE_TIME, deviceTimeZone));
  return {
    mode,
    timeZoneName: deviceTimeZone,
    value: toInstant(value),
    minimumDate: minimumDate === undefined ? undefined : toInstant(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toInstant(maximumDate),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toLocalDate(date.getTime(), deviceTimeZone)),
  };
}

/** The spinner follows the system's 24-hour setting; iOS has no `is24Hour` option. */
function IosSpinner(props: PickerProps) {
  return (
    <NativeDateTimePicker
      {...getSharedProps(props)}
      display="spinner"
      themeVariant={props.colorScheme}
      style={styles.spinner}
    />
  );
}

/** The library's own component reopens the dialog, losing the selection, when a callback changes. */
function AndroidDialog(props: PickerProps) {
  const handleValueChange = useEffectEvent((event: unknown, date: Date) =>
    getSharedProps(props).onValueChange(event, date),
  );
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      is24Hour: props.is24Hour,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
      onError: error => {
        console.warn(`Failed to open the ${props.mode} dialog`, error);
        handleDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

export function createDateTimePicker(clock: Clock): DateTimePicker {
  const isInline = Platform.OS === 'ios';
  const PlatformPicker = isInline ? IosSpinner : AndroidDialog;

  return {
    presentation: isInline ? 'inline' : 'dialog',
    Component: props => <PlatformPicker {...props} deviceTimeZone={clock.getTimeZone()} />,
  };
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
