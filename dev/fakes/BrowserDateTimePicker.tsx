import type { CSSProperties } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../src/services/DateTimePicker';
import { THEMES } from '../../src/ui/theme/theme';
import { CORNERS, SPACING } from '../../src/ui/theme/tokens';
import { TYPE_SCALE } from '../../src/ui/theme/typography';

/** The browser's own input, named "Date" or "Time". The browser's locale selects its format. */
function BrowserDateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  const { colors } = THEMES[colorScheme];
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    padding: SPACING.xl,
    border: 'none',
    borderRadius: CORNERS.card,
    background: colors.surfaceVariant,
    color: colors.onSurface,
    colorScheme,
    fontFamily: TYPE_SCALE.title.fontFamily,
    fontSize: TYPE_SCALE.title.fontSize,
  };
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={style}
      onChange={({ target }) => {
        // A phone's picker cannot produce an incomplete or out-of-range value.
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Component: BrowserDateTimeInput,
};
