import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTimeOfDay } from '../domain/format';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { Button } from './Button';
import { FieldButton, type FieldButtonProps } from './FieldButton';
import { Sheet } from './Sheet';
import { useTheme } from './theme/useTheme';
import { useUiServices } from './uiServices';

interface DateTimeInputProps
  extends
    Omit<FieldButtonProps, 'onPress' | 'icon'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {}

const DEFAULT_TIME = '09:00';

/** A field for a `YYYY-MM-DD` date or an `HH:mm` time that opens the system picker. */
export function DateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeInputProps) {
  const { colorScheme } = useTheme();
  const { dateTimePicker, is24Hour } = useUiServices();
  // Null while the picker is closed.
  const [draftValue, setDraftValue] = useState<string | null>(null);

  const formatValue = (text: string) =>
    mode === 'time' ? formatTimeOfDay(text, is24Hour) : formatDate(text, 'long');
  const openPicker = () => {
    const defaultValue = mode === 'time' ? DEFAULT_TIME : (minimumDate ?? maximumDate);
    const startValue = value ?? defaultValue;
    if (startValue === undefined) {
      throw new TypeError('minimumDate or maximumDate is required when a date value is null');
    }
    setDraftValue(startValue);
  };
  const closePicker = () => setDraftValue(null);
  const confirmValue = (confirmedValue: string) => {
    closePicker();
    onChange(confirmedValue);
  };
  const pickerProps = {
    mode,
    minimumDate,
    maximumDate,
    is24Hour,
    colorScheme,
    onDismiss: closePicker,
  };

  return (
    <>
      <FieldButton
        {...fieldProps}
        value={value === null ? null : formatValue(value)}
        icon={mode === 'time' ? 'clock' : 'calendar'}
        onPress={openPicker}
      />
      {dateTimePicker.presentation === 'dialog' ? (
        draftValue !== null && (
          <dateTimePicker.Component {...pickerProps} value={draftValue} onChange={confirmValue} />
        )
      ) : (
        <Sheet
          isVisible={draftValue !== null}
          onDismiss={closePicker}
          title={fieldProps.label}
          isContentDraggable={false}
        >
          {draftValue !== null && (
            <>
              <View style={styles.picker}>
                <dateTimePicker.Component
                  {...pickerProps}
                  value={draftValue}
                  onChange={setDraftValue}
                />
              </View>
              <Button label="Done" onPress={() => confirmValue(draftValue)} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
