import { act, render } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import type { DateTimePickerProps } from '../src/services/DateTimePicker';
import type { StoreState } from '../src/store/storeTypes';
import type { TestPhoneOptions } from './createTestPhone';
import { createTestPhone } from './createTestPhone';

/** Typing a value into the input named "System picker" confirms it. */
function TestDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label="System picker" value={value} onChangeText={onChange} />;
}

/** Renders the whole app on a test phone. Each method of the result runs inside `act`. */
export async function renderApp(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const services = {
    ...phone.services,
    dateTimePicker: { presentation: 'dialog' as const, Component: TestDateTimePicker },
    splashScreen: { hide: () => Promise.resolve() },
  };

  async function mount() {
    const mountedView = render(<App services={services} store={phone.store} />);
    await act(() => phone.advanceClock(0));
    return mountedView;
  }
  let view = await mount();

  const app = {
    phone,
    services: phone.services,
    getState: phone.getState,
    /** Runs a store action or a fake's method, as something outside the screen would. */
    run: (action: (state: StoreState) => unknown) =>
      act(async () => {
        await action(phone.getState());
        await phone.advanceClock(0);
      }),
    advanceClock: (seconds: number) => act(() => phone.advanceClock(seconds)),
    /** Puts the app in the background for `seconds`, with JS timers stopped, and brings it back. */
    spendInBackground: (seconds: number) =>
      act(async () => {
        await phone.setForeground(false);
        await phone.jumpClock(seconds);
        await phone.setForeground(true);
      }),
    /** Kills the process and launches the app again after `downtimeSec`. */
    async restart(downtimeSec = 0) {
      await app.advanceClock(0);
      view.unmount();
      phone.kill();
      await phone.jumpClock(downtimeSec);
      await phone.launch();
      view = await mount();
    },
  };
  return app;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
