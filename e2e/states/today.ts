import type { ScreenState } from '../screenState';

export const TODAY_STATES: ScreenState[] = [{ name: 'today-first-run' }];
