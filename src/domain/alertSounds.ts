/** Each value is the base name of a WAV file bundled with both native projects. */
export const ALERT_SOUNDS = [
  'work_end',
  'rest_end',
  'finish',
  'planned_time',
  'countdown',
] as const;

export type AlertSound = (typeof ALERT_SOUNDS)[number];

/** iOS vibrates only with a sound, so a vibration-only notification plays this silent file. */
export const SILENT_SOUND = 'silence';
