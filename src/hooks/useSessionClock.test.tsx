import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { buildTask } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { buildSession } from '../../test/timer/buildSession';
import { AppStoreContext } from './useAppStore';
import { useSessionClockSelector } from './useSessionClock';

/** The session is 0.3 s old at the first render. */
async function renderClock(state: 'running' | 'paused' = 'running') {
  const phone = await createTestPhone();
  const session = { ...buildSession(buildTask(), Date.now() - 300), state };
  const selector = jest.fn((clockSec: number) => clockSec);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppStoreContext value={phone.store}>{children}</AppStoreContext>
  );
  const { result } = renderHook(() => useSessionClockSelector(session, selector), { wrapper });
  return { phone, result, selector };
}

test.each([
  [0.699, 0],
  [0.7, 1],
])(
  'ticks on the second boundary of the session: after %d s it reads %d',
  async (delaySec, expectedSec) => {
    const { phone, result } = await renderClock();
    await act(() => phone.advanceClock(delaySec));
    expect(result.current).toBe(expectedSec);
  },
);

test('does not tick while paused', async () => {
  const { phone, selector } = await renderClock('paused');
  selector.mockClear();
  await act(() => phone.advanceClock(5));
  expect(selector).not.toHaveBeenCalled();
});

test('does not tick in the background', async () => {
  const { phone, selector } = await renderClock();
  await act(() => phone.setForeground(false));
  selector.mockClear();
  await act(() => phone.advanceClock(5));
  expect(selector).not.toHaveBeenCalled();
});
