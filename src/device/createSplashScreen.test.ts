import BootSplash from 'react-native-bootsplash';

import { createSplashScreen } from './createSplashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', async () => {
  await createSplashScreen().hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('rejects when the native call fails', async () => {
  jest.mocked(BootSplash.hide).mockRejectedValueOnce(new Error('no activity'));

  await expect(createSplashScreen().hide()).rejects.toThrow('no activity');
});
