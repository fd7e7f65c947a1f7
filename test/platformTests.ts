import { Platform } from 'react-native';

/** For behaviour that exists on one system: the test belongs to that Jest project only. */
function createPlatformTest(platform: 'ios' | 'android') {
  return (title: string, run: () => void | Promise<void>): void => {
    if (Platform.OS === platform) {
      test(title, async () => run());
    }
  };
}

export const testOnAndroid = createPlatformTest('android');
export const testOnIos = createPlatformTest('ios');
