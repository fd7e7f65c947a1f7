import type { AlertPlayer } from '../../src/services/AlertPlayer';
import type { FakeNotifier } from './createFakeNotifier';

const SOUND_URLS = import.meta.glob<string>('../../assets/sounds/*.wav', {
  eager: true,
  import: 'default',
});

/** Plays the app's sounds, and also those of the notifications that `notifier` delivers. */
export function createBrowserAlertPlayer(notifier: FakeNotifier): AlertPlayer {
  const player: AlertPlayer = {
    play(sound) {
      // A browser refuses to play audio before the first click on the page.
      new Audio(SOUND_URLS[`../../assets/sounds/${sound}.wav`])
        .play()
        .catch((error: unknown) => console.warn(`Playing sound "${sound}" failed`, error));
    },
  };
  notifier.subscribe(() => {
    for (const { trigger } of notifier.deliveries.splice(0)) {
      if (trigger.kind === 'timerAlert' && trigger.sound) {
        player.play(trigger.sound);
      }
    }
  });
  return player;
}
