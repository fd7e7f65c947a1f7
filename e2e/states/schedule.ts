import type { ScreenState } from '../screenState';

export const SCHEDULE_STATES: ScreenState[] = [];
