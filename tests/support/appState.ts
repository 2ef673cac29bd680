import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter();

/** Makes the app active, and connects the Jest preset's inert `AppState` mock to `setAppState`. */
export function resetAppState() {
  emitter.removeAllListeners();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    emitter.on(type, listener);
    return { remove: () => emitter.off(type, listener) };
  });
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => void emitter.emit('change', state));
}
