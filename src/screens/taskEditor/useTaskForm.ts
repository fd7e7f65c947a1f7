import { useState } from 'react';

import type { AppData } from '../../domain/appData';
import { suggestTaskColor } from '../../domain/appearance';
import type { TaskFormResult, TaskFormValues } from '../../domain/forms/taskForm';
import { taskFormSchema, toTaskFormValues } from '../../domain/forms/taskForm';
import { findDefaultSchedule } from '../../domain/schedules';
import type { Task } from '../../domain/schemas';
import { DEFAULT_TASK_FIELDS } from '../../domain/tasks';
import { useStoreApi } from '../../hooks/useAppStore';
import type { ZodForm } from '../../ui/useZodForm';
import { useZodForm } from '../../ui/useZodForm';
import { usePlannedMinutesDefault } from './usePlannedMinutesDefault';

export type TaskForm = ZodForm<TaskFormValues, TaskFormResult>;

function createNewTaskValues({ schedules, tasks, settings }: AppData, scheduleId?: string) {
  return toTaskFormValues({
    ...DEFAULT_TASK_FIELDS,
    name: '',
    weekdays: [],
    color: suggestTaskColor(tasks.length),
    icon: null,
    scheduleId: findDefaultSchedule(schedules, scheduleId)?.id ?? null,
    sound: settings.sound,
    vibrate: settings.vibrate,
  });
}

/** The form for `task`, or for a new task in `scheduleId`. */
export function useTaskForm(task: Task | undefined, scheduleId: string | undefined): TaskForm {
  const store = useStoreApi();
  const [defaultValues] = useState(() =>
    task ? toTaskFormValues(task) : createNewTaskValues(store.getState().data, scheduleId),
  );
  const form = useZodForm(taskFormSchema, defaultValues);
  usePlannedMinutesDefault(form, task === undefined);
  return form;
}
