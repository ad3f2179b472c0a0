import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '@/services/device/connectivity';

jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const getCurrentState: jest.Mock = NativeModules.RNCNetInfo.getCurrentState;

function emitNetworkChange(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

async function subscribe() {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return { listener, unsubscribe };
}

beforeEach(() => {
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

it('reports the current state', async () => {
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  const { listener } = await subscribe();

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports a lost connection', async () => {
  const { listener } = await subscribe();

  emitNetworkChange(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports an unknown state as connected', async () => {
  const { listener } = await subscribe();
  emitNetworkChange(false);

  emitNetworkChange(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a change that happened in the background', async () => {
  const { listener } = await subscribe();
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));
});

it('reports nothing after the listener unsubscribes', async () => {
  const { listener, unsubscribe } = await subscribe();

  unsubscribe();
  emitNetworkChange(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability probe', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected probe'));

  await subscribe();

  expect(fetchSpy).not.toHaveBeenCalled();
});
