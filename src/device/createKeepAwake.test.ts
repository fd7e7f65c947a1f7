import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from './createKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('keeps the screen on when enabled', () => {
  createKeepAwake().setEnabled(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('restores the screen timeout when disabled', () => {
  createKeepAwake().setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
