import { createKeyValueStorage } from './createKeyValueStorage';

const mockNativeStorage = { getValues: jest.fn(), setValues: jest.fn() };

// Only the native module is replaced, so these tests run the library's own JavaScript.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<{ get: (name: string) => unknown }>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const nativeStorage = {
    getValues: (...parameters: unknown[]): unknown => mockNativeStorage.getValues(...parameters),
    setValues: (...parameters: unknown[]): unknown => mockNativeStorage.setValues(...parameters),
  };
  return {
    ...registry,
    get: (name: string) => (name === 'RNAsyncStorage' ? nativeStorage : registry.get(name)),
  };
});

beforeEach(() => {
  mockNativeStorage.getValues.mockReset();
  mockNativeStorage.setValues.mockReset();
});

test('writes a batch to the named database in one native call', async () => {
  await createKeyValueStorage().setMany({ tasks: '[]', index: '{}' });

  expect(mockNativeStorage.setValues.mock.calls).toEqual([
    [
      'rondo',
      [
        { key: 'tasks', value: '[]' },
        { key: 'index', value: '{}' },
      ],
    ],
  ]);
});

test('reads a stored value', async () => {
  mockNativeStorage.getValues.mockResolvedValue([{ key: 'tasks', value: '[]' }]);

  await expect(createKeyValueStorage().getItem('tasks')).resolves.toBe('[]');
});

test('reads a missing key as null', async () => {
  mockNativeStorage.getValues.mockResolvedValue([{ key: 'tasks', value: null }]);

  await expect(createKeyValueStorage().getItem('tasks')).resolves.toBeNull();
});

test('rejects a failed read instead of reporting a missing key', async () => {
  mockNativeStorage.getValues.mockRejectedValue(new Error('database is corrupt'));

  await expect(createKeyValueStorage().getItem('tasks')).rejects.toThrow('database is corrupt');
});

test('rejects a failed write', async () => {
  mockNativeStorage.setValues.mockRejectedValue(new Error('disk is full'));

  await expect(createKeyValueStorage().setMany({ tasks: '[]' })).rejects.toThrow('disk is full');
});
