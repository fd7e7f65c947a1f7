import { screen } from '@testing-library/react-native';

import type { TestPhoneOptions } from '../createTestPhone';
import { openTab, pressControl } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';

export async function renderCalendar(options?: TestPhoneOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Calendar');
  return app;
}

/** `dayName` is the start of a cell's name, such as "Monday 11 January". */
export function selectDay(dayName: string): Promise<void> {
  return pressControl('radio', new RegExp(`^${dayName}`));
}

export function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}
