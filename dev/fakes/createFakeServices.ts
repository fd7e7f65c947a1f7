import type { AlertSound } from '../../src/domain/alertSounds';
import type { NotifierPlatform } from '../../src/domain/notifications/notifierProfiles';
import type { HapticIntent } from '../../src/services/Haptics';
import { createFakeClock } from './createFakeClock';
import { createFakeFileTransfer } from './createFakeFileTransfer';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeStorage } from './createFakeStorage';

export interface FakeServicesOptions {
  timeZone: string;
  /** The system whose notification limits apply. The default is iOS. */
  platform?: NotifierPlatform;
}

/** One simulated phone. It imports no React, so the command-line tools and the benchmark use it too. */
export function createFakeServices({ timeZone, platform = 'ios' }: FakeServicesOptions) {
  const clock = createFakeClock(timeZone);
  const lifecycle = createFakeLifecycle();
  const playedSounds: { sound: AlertSound; atMs: number }[] = [];
  const triggeredHaptics: { intent: HapticIntent; atMs: number }[] = [];
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      keepAwake.isEnabled = isEnabled;
    },
  };

  return {
    storage: createFakeStorage(),
    clock,
    lifecycle,
    notifier: createFakeNotifier(platform, clock, lifecycle),
    fileTransfer: createFakeFileTransfer(),
    keepAwake,
    alertPlayer: {
      playedSounds,
      play: (sound: AlertSound) => void playedSounds.push({ sound, atMs: clock.getNowMs() }),
    },
    haptics: {
      triggeredHaptics,
      trigger: (intent: HapticIntent) =>
        void triggeredHaptics.push({ intent, atMs: clock.getNowMs() }),
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
