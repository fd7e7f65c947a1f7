import { trigger, triggerPattern } from 'react-native-haptic-feedback';

import { createHaptics } from './createHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['press', 'impactLight'],
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('%s triggers %s and respects the system setting', (intent, expectedType) => {
  createHaptics().trigger(intent);

  expect(jest.mocked(trigger).mock.calls).toEqual([[expectedType]]);
});

test.each(['phaseEnd', 'finish'] as const)('%s ignores the touch-feedback setting', intent => {
  createHaptics().trigger(intent);

  expect(triggerPattern).toHaveBeenCalledWith(expect.any(Array), {
    ignoreAndroidSystemSettings: true,
  });
});

test.each([
  ['phaseEnd', [0, 370], 250],
  ['finish', [0, 570, 1140], 450],
] as const)('%s plays separate full-strength pulses', (intent, startTimesMs, duration) => {
  createHaptics().trigger(intent);

  expect(jest.mocked(triggerPattern).mock.lastCall?.[0]).toMatchObject(
    startTimesMs.map(time => ({ type: 'continuous', time, duration, intensity: 1 })),
  );
});
