import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { TestPhoneOptions } from '../createTestPhone';
import { openTab, pressButton } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';

export async function renderStatistics(options?: TestPhoneOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Statistics');
  return app;
}

/** Sends the event of the platform's native picker, which on iOS is inside a sheet. */
export async function pickOption(app: TestApp, fieldLabel: string, optionLabel: string) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) {
    await pressButton(new RegExp(`^${fieldLabel}, `));
  }
  const nativePicker = screen.root.find(
    ({ props }) =>
      Array.isArray(props.items) && String(props.accessibilityLabel).startsWith(fieldLabel),
  );
  const items = nativePicker.props.items as { label: string; value: string }[];
  const index = items.findIndex(item => item.label === optionLabel);
  if (index < 0) {
    throw new Error(`Picker "${fieldLabel}" has no option "${optionLabel}"`);
  }
  if (isWheel) {
    const nativeEvent = { newIndex: index, newValue: items[index]?.value };
    fireEvent(nativePicker, 'change', { nativeEvent });
    await pressButton('Done');
    await app.advanceClock(1);
  } else {
    fireEvent(nativePicker, 'select', { nativeEvent: { position: index } });
  }
}
