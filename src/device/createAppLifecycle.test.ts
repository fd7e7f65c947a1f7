import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './createAppLifecycle';

const stateListeners = new Set<(state: AppStateStatus) => void>();

function emitStates(...states: AppStateStatus[]) {
  for (const state of states) {
    AppState.currentState = state;
    stateListeners.forEach(listener => listener(state));
  }
}

function subscribeInState(initialState: AppStateStatus) {
  AppState.currentState = initialState;
  const changes: boolean[] = [];
  const unsubscribe = createAppLifecycle().subscribe(isForeground => changes.push(isForeground));
  return { changes, unsubscribe };
}

beforeEach(() => {
  stateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('in state %s, isForeground returns %s', (state, expected) => {
  const lifecycle = createAppLifecycle();
  emitStates(state);

  expect(lifecycle.isForeground()).toBe(expected);
});

test('reports leaving and returning once each', () => {
  const { changes } = subscribeInState('active');
  emitStates('inactive', 'background', 'inactive', 'active', 'active');

  expect(changes).toEqual([false, true]);
});

test('reports nothing when a system overlay opens and closes', () => {
  const { changes } = subscribeInState('active');
  emitStates('inactive', 'active');

  expect(changes).toEqual([]);
});

test('reports the foreground when the UI opens after a headless start', () => {
  const { changes } = subscribeInState('background');
  emitStates('active');

  expect(changes).toEqual([true]);
});

test('reports nothing after unsubscribing', () => {
  const { changes, unsubscribe } = subscribeInState('active');
  unsubscribe();
  emitStates('background');

  expect(changes).toEqual([]);
});
