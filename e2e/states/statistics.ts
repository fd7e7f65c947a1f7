import type { ScreenState } from '../screenState';

export const STATISTICS_STATES: ScreenState[] = [];
