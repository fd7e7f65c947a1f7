import { createStore } from 'zustand/vanilla';

import type { StoreServices } from '../services/Services';
import { createClockSlice } from './clockSlice';
import { createDataSlice } from './dataSlice';
import { createEventSlice } from './eventSlice';
import { createFeedbackSlice } from './feedbackSlice';
import { createLifecycleSlice } from './lifecycleSlice';
import { createNotificationEventSlice } from './notificationEventSlice';
import { createNotificationSlice } from './notificationSlice';
import { createScheduleSlice } from './scheduleSlice';
import { createSkipSlice } from './skipSlice';
import type { AppStore, StoreState } from './storeTypes';
import { createTaskSlice } from './taskSlice';
import { createTimerSlice } from './timerSlice';
import { createExportSlice } from './transferExportSlice';
import { createImportSlice } from './transferImportSlice';

/** The store does nothing until its `start` action is called. */
export function createAppStore(services: StoreServices): AppStore {
  return createStore<StoreState>((set, get, { subscribe }) => {
    const context = { services, get, set, subscribe };
    return {
      ...createClockSlice(context),
      ...createDataSlice(context),
      ...createEventSlice(context),
      ...createExportSlice(context),
      ...createFeedbackSlice(context),
      ...createImportSlice(context),
      ...createLifecycleSlice(context),
      ...createNotificationEventSlice(context),
      ...createNotificationSlice(context),
      ...createScheduleSlice(context),
      ...createSkipSlice(context),
      ...createTaskSlice(context),
      ...createTimerSlice(context),
    };
  });
}
