/** User actions for whole-app tests. They settle promises but do not move the clock. */
import { act, fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.getByRole>[0];

async function settlePromises(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settlePromises();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await settlePromises();
}

/** Replaces the text of the input named `label`. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settlePromises();
}

/** Opens the date or time field named `name` and picks `value`. */
export async function pickDateTime(name: string | RegExp, value: string): Promise<void> {
  await pressButton(name);
  await typeText('System picker', value);
}
