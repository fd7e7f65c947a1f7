import type { ScreenState } from '../screenState';

export const TASK_EDITOR_STATES: ScreenState[] = [];
