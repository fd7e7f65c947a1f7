import type { AlertSound } from '../domain/alertSounds';

/** Plays timer sounds in the foreground, mixed with other audio. Never throws. */
export interface AlertPlayer {
  play(sound: AlertSound): void;
}
