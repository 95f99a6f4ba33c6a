import { AppState, type AppStateStatus } from 'react-native';

import { ListenerSet } from './ListenerSet';

let listeners = new ListenerSet<AppStateStatus>();

// React Native's Jest preset mocks AppState without a way to emit events.
beforeEach(() => {
  listeners = new ListenerSet();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => ({
    remove: listeners.subscribe(listener),
  }));
});

export function emitAppState(status: AppStateStatus): void {
  listeners.emit(status);
}
