import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Sets `AppState.currentState` and calls the 'change' listeners that are still subscribed. */
export async function setAppState(state) {
  AppState.currentState = state;
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}
