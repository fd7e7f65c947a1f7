import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AlertPlayer } from '../services/AlertPlayer';

export function createAlertPlayer(): AlertPlayer {
  // On iOS, 'Ambient' mixes with music; `mixWithOthers` adds an option that is invalid for it.
  // Android mixes by default, and the same call would take audio focus and stop the music.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Ambient', false);
  }

  return {
    play(sound) {
      // On Android, MAIN_BUNDLE is empty and the library resolves the name in res/raw.
      const player = new Sound(`${sound}.wav`, Sound.MAIN_BUNDLE, (error: unknown) => {
        if (error) {
          console.warn(`Failed to load sound ${sound}`, error);
          return;
        }
        // iOS replays an unreleased player after an audio route change.
        player.play(() => player.release());
      });
    },
  };
}
