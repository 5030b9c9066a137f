import { AppState, type AppStateStatus } from 'react-native';
import { createEmitter } from '../../../dev/fakes/emitter';

/** Returns the function that changes the app state. */
export function mockAppState() {
  const changes = createEmitter<AppStateStatus>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: changes.subscribe(listener) }));
  return changes.emit;
}
