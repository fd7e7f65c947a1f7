import { NativeModules, Platform } from 'react-native';

import { createAlertPlayer } from './createAlertPlayer';

interface NativeSound {
  prepare: jest.Mock<void, [string, number, object, (error: object | null) => void]>;
  play: jest.Mock<void, [number, (isSuccess: boolean) => void]>;
  release: jest.Mock;
  setCategory: jest.Mock;
}

// Only the native module is replaced, so these tests run the library's own JavaScript.
jest.mock('react-native-sound', () => {
  const reactNative = jest.requireActual<{ NativeModules: object }>('react-native');
  Object.assign(reactNative.NativeModules, {
    RNSound: {
      prepare: jest.fn(),
      play: jest.fn(),
      release: jest.fn(),
      setCategory: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getDirectories: () => ({ MainBundlePath: '/Rondo.app' }),
    },
  });
  return jest.requireActual<object>('react-native-sound');
});

const nativeSound = NativeModules.RNSound as NativeSound;

function completeLoading(error: object | null) {
  nativeSound.prepare.mock.lastCall?.[3](error);
}

beforeEach(() => jest.clearAllMocks());

test('selects the audio category that mixes with music', () => {
  createAlertPlayer();

  expect(nativeSound.setCategory.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Ambient', false]] : [],
  );
});

test('loads the file from the main bundle or res/raw', () => {
  createAlertPlayer().play('work_end');

  expect(nativeSound.prepare.mock.lastCall?.[0]).toBe(
    Platform.OS === 'ios' ? '/Rondo.app/work_end.wav' : 'work_end',
  );
});

test('plays the sound once it has loaded', () => {
  createAlertPlayer().play('finish');
  completeLoading(null);

  expect(nativeSound.play).toHaveBeenCalledTimes(1);
});

test.each([
  ['ends', true],
  ['fails', false],
])('releases the player when playback %s', (_outcome, isSuccess) => {
  createAlertPlayer().play('finish');
  completeLoading(null);
  expect(nativeSound.release).not.toHaveBeenCalled();

  nativeSound.play.mock.lastCall?.[1](isSuccess);

  expect(nativeSound.release).toHaveBeenCalledTimes(1);
});

test('logs a sound that fails to load instead of playing it', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  createAlertPlayer().play('countdown');
  completeLoading({ message: 'resource not found' });

  expect(nativeSound.play).not.toHaveBeenCalled();
  expect(warn).toHaveBeenCalledWith('Failed to load sound countdown', expect.anything());
});
