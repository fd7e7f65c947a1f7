import { type HapticEvent, trigger, triggerPattern } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/Haptics';

const PULSE_GAP_MS = 120;

const FEEDBACK_TYPE_BY_INTENT = {
  press: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/** Sustained pulses: a single transient is too faint to notice during exercise. */
function createPattern(pulseCount: number, pulseDurationMs: number): HapticEvent[] {
  return Array.from({ length: pulseCount }, (_, index) => ({
    type: 'continuous',
    time: index * (pulseDurationMs + PULSE_GAP_MS),
    duration: pulseDurationMs,
    intensity: 1,
    sharpness: 0.5,
  }));
}

const PATTERN_BY_INTENT = {
  phaseEnd: createPattern(2, 250),
  finish: createPattern(3, 450),
};

export function createHaptics(): Haptics {
  return {
    trigger(intent) {
      if (intent === 'phaseEnd' || intent === 'finish') {
        triggerPattern(PATTERN_BY_INTENT[intent], { ignoreAndroidSystemSettings: true });
      } else {
        trigger(FEEDBACK_TYPE_BY_INTENT[intent]);
      }
    },
  };
}
