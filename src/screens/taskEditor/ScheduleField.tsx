import { useState } from 'react';
import { useController } from 'react-hook-form';

import { DEFAULT_SCHEDULE_NAME, findById } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { FieldButton } from '../../ui/FieldButton';
import { FieldGroup } from '../../ui/FieldGroup';
import type { SheetOption } from '../../ui/OptionSheet';
import { OptionSheet } from '../../ui/OptionSheet';
import { ScheduleNameDialog } from '../shared/ScheduleNameDialog';
import type { TaskForm } from './useTaskForm';

export function ScheduleField({ form }: { form: TaskForm }) {
  const schedules = useAppStore(state => state.data.schedules);
  const addSchedule = useAppStore(state => state.addSchedule);
  const { field } = useController({ control: form.control, name: 'scheduleId' });
  const [overlay, setOverlay] = useState<'options' | 'create' | null>(null);
  const schedule = findById(schedules, field.value ?? undefined);

  const scheduleOptions = schedules.map(({ id, name, active }): SheetOption => ({
    key: id,
    label: name,
    description: active ? undefined : 'Paused',
    icon: active ? 'layers' : 'pause',
    isSelected: id === field.value,
    onPress: () => field.onChange(id),
  }));
  const createOption: SheetOption = {
    label: 'New schedule',
    badge: { icon: 'plus', color: 'teal' },
    onPress: () => setOverlay('create'),
  };

  return (
    <FieldGroup>
      <FieldButton
        label="Schedule"
        value={schedule?.name ?? DEFAULT_SCHEDULE_NAME}
        onPress={() => setOverlay('options')}
      />
      {schedule?.active === false && (
        <AppText variant="caption" color="onSurfaceVariant">
          Paused, so not in Today
        </AppText>
      )}
      <OptionSheet
        isVisible={overlay === 'options'}
        onDismiss={() => setOverlay(null)}
        title="Schedule"
        subtitle={schedule ? undefined : `Your first task starts “${DEFAULT_SCHEDULE_NAME}”`}
        options={[...scheduleOptions, createOption]}
      />
      <ScheduleNameDialog
        isVisible={overlay === 'create'}
        onDismiss={() => setOverlay(null)}
        onSubmit={name => field.onChange(addSchedule(name))}
      />
    </FieldGroup>
  );
}
