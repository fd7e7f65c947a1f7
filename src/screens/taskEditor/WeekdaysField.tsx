import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ALL_WEEKDAYS, DAYS_PER_WEEK, listWeekdays } from '../../domain/dates';
import { formatWeekday } from '../../domain/format';
import { toggleWeekday } from '../../domain/forms/taskForm';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FieldGroup } from '../../ui/FieldGroup';
import { PressableScale } from '../../ui/PressableScale';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import type { TaskForm } from './useTaskForm';

export function WeekdaysField({ form }: { form: TaskForm }) {
  const { colors } = useTheme();
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const { field, fieldState } = useController({ control: form.control, name: 'weekdays' });
  const isEveryDay = field.value.length === DAYS_PER_WEEK;
  const checkedColors = { backgroundColor: colors.brand, borderColor: colors.brand };
  const uncheckedColors = {
    backgroundColor: colors.surface,
    borderColor: fieldState.invalid ? colors.error : colors.outlineVariant,
  };

  return (
    <FieldGroup error={fieldState.error?.message}>
      <View style={styles.header}>
        <AppText variant="label">Days</AppText>
        <Button
          variant="link"
          label={isEveryDay ? 'Clear all' : 'Select all'}
          onPress={() => field.onChange(isEveryDay ? [] : ALL_WEEKDAYS)}
        />
      </View>
      <View role="group" aria-label="Days" style={styles.row}>
        {listWeekdays(weekStart).map(weekday => {
          const isChecked = field.value.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'long')}
              aria-checked={isChecked}
              haptic="selection"
              onPress={() => field.onChange(toggleWeekday(field.value, weekday))}
              style={[styles.day, isChecked ? checkedColors : uncheckedColors]}
            >
              <AppText
                variant="captionStrong"
                color={isChecked ? 'onBrand' : 'onSurface'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {formatWeekday(weekday, 'short')}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  // The link's touch target extends into the gaps above and below the label.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  row: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderRadius: CORNERS.badge,
  },
});
