import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from '../../../src/services/native/connectivity';
import { mockAppState } from './appState';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.dayfold.test';

beforeEach(() => jest.clearAllMocks());

it('checks reachability against our own server', () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.dayfold.test/health' }),
  );
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createConnectivity(API_URL).subscribe(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

    emitState(state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('checks the network again when the app returns to the foreground', () => {
  const setAppState = mockAppState();
  createConnectivity(API_URL).subscribe(jest.fn());

  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
