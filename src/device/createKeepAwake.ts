import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../services/KeepAwake';

/** Android sets a flag on the current activity, so a call without an activity has no effect. */
export function createKeepAwake(): KeepAwake {
  return {
    setEnabled(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
