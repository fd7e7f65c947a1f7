import type { AlertPlayer } from './AlertPlayer';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { FileTransfer } from './FileTransfer';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { SplashScreen } from './SplashScreen';

/** The services that the store needs. It runs without React, so none of them renders. */
export interface StoreServices {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  alertPlayer: AlertPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  fileTransfer: FileTransfer;
}

/** Everything that an entry point passes to the app. */
export interface Services extends StoreServices {
  dateTimePicker: DateTimePicker;
  splashScreen: SplashScreen;
}
