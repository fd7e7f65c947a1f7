import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** Inclusive `YYYY-MM-DD` bounds, for date mode. */
  minimumDate?: string;
  maximumDate?: string;
  is24Hour: boolean;
  colorScheme: 'light' | 'dark';
  /** Inline: called on each change. Dialog: called once, on confirmation. */
  onChange: (value: string) => void;
  /** Dialog only: called when the user cancels. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An inline picker is hosted in a sheet by the app. A dialog picker opens when it mounts. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DateTimePickerProps>;
}
