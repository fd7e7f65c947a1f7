import type { ScreenState } from '../screenState';

export const TASK_DETAIL_STATES: ScreenState[] = [];
