// NetInfo's own JavaScript runs here, over a mocked native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetInfoMonitor } from './net-info-monitor';

jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();

function emitConnectionChange(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

let monitor, fetchSpy;

beforeEach(async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  monitor = createNetInfoMonitor();
  await jest.advanceTimersByTimeAsync(0);
});

describe('createNetInfoMonitor', () => {
  it('sends no reachability request', async () => {
    emitConnectionChange(true);
    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    emitConnectionChange(isConnected);

    expect(monitor.isOnline()).toBe(expectedIsOnline);
  });

  it('notifies a listener only when isOnline changes', () => {
    const listener = jest.fn();
    monitor.subscribe(listener);

    [true, false, false, true].forEach(emitConnectionChange);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
