import type { StoreApi } from 'zustand/vanilla';

import type { StoreServices } from '../services/Services';
import type { ClockSlice } from './clockSlice';
import type { DataSlice } from './dataSlice';
import type { EventSlice } from './eventSlice';
import type { FeedbackSlice } from './feedbackSlice';
import type { LifecycleSlice } from './lifecycleSlice';
import type { NotificationEventSlice } from './notificationEventSlice';
import type { NotificationSlice } from './notificationSlice';
import type { ScheduleSlice } from './scheduleSlice';
import type { SkipSlice } from './skipSlice';
import type { TaskSlice } from './taskSlice';
import type { TimerSlice } from './timerSlice';
import type { ExportSlice } from './transferExportSlice';
import type { ImportSlice } from './transferImportSlice';

export type StoreState = ClockSlice &
  DataSlice &
  EventSlice &
  ExportSlice &
  FeedbackSlice &
  ImportSlice &
  LifecycleSlice &
  NotificationEventSlice &
  NotificationSlice &
  ScheduleSlice &
  SkipSlice &
  TaskSlice &
  TimerSlice;

export type AppStore = StoreApi<StoreState>;

/** The argument of each `create…Slice` function. */
export interface SliceContext {
  services: StoreServices;
  get: AppStore['getState'];
  set: AppStore['setState'];
  subscribe: AppStore['subscribe'];
}
