import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';

export type TabRoutes = {
  Today: undefined;
  /** Without `scheduleId`, the tab shows every schedule that is not paused. */
  Schedule: { scheduleId?: string } | undefined;
  Calendar: undefined;
  Statistics: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TaskDetail: { taskId: string };
  /** Without `taskId`, the editor creates a task, in `scheduleId` if that is given. */
  TaskEditor: { taskId?: string; scheduleId?: string };
  /** Without `taskId`, the screen shows the current session. */
  Timer: { taskId?: string };
  /** Without `eventId`, the editor adds an event on `date`, for `taskId` if that is given. */
  EventEditor: { date: LocalDate; eventId?: string; taskId?: string };
  NoteSearch: undefined;
  StarterPlans: { planId?: string };
  /** The form starts on `date`, or on today. */
  DaysOff: { date?: LocalDate } | undefined;
  Awards: undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
