/** The differences between the two systems that the notification plan depends on. */
export interface NotifierProfile {
  /** Below the system's limit of 64 on iOS and 500 on Android, which other requests share. */
  maxTriggerCount: number;
  /** A trigger's time is rounded up to a multiple of this. */
  precisionMs: number;
  /** True if a timer trigger makes its sound even while the app is in the foreground. */
  soundsInForeground: boolean;
  /** True if the system reports "denied" before the user has been asked. */
  reportsNotAskedAsDenied: boolean;
}

export type NotifierPlatform = 'ios' | 'android';

export const NOTIFIER_PROFILES: Record<NotifierPlatform, NotifierProfile> = {
  ios: {
    maxTriggerCount: 63,
    precisionMs: 1000,
    soundsInForeground: false,
    reportsNotAskedAsDenied: false,
  },
  android: {
    maxTriggerCount: 490,
    precisionMs: 1,
    soundsInForeground: true,
    reportsNotAskedAsDenied: true,
  },
};

/** The instant at which the system delivers an exact trigger for `fireAtMs`. */
export function getDeliveryMs(fireAtMs: number, { precisionMs }: NotifierProfile): number {
  return Math.ceil(fireAtMs / precisionMs) * precisionMs;
}
