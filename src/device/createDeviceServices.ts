import type { Services } from '../services/Services';
import { createAlertPlayer } from './createAlertPlayer';
import { createAppLifecycle } from './createAppLifecycle';
import { createClock } from './createClock';
import { createDateTimePicker } from './createDateTimePicker';
import { createFileTransfer } from './createFileTransfer';
import { createHaptics } from './createHaptics';
import { createKeepAwake } from './createKeepAwake';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createSplashScreen } from './createSplashScreen';
import { createNotifier } from './notifier/createNotifier';

export function createDeviceServices(): Services {
  const clock = createClock();

  return {
    storage: createKeyValueStorage(),
    clock,
    lifecycle: createAppLifecycle(),
    notifier: createNotifier(clock),
    alertPlayer: createAlertPlayer(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    fileTransfer: createFileTransfer(),
    dateTimePicker: createDateTimePicker(clock),
    splashScreen: createSplashScreen(),
  };
}
