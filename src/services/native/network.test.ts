import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected, isInternetReachable } as NetInfoState);
}

test('checks reachability against the API server', () => {
  createNetwork('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health/ping' }),
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s give isOnline %s',
  (isConnected, isReachable, expected) => {
    const network = createNetwork('https://api.example.com');

    emitState(isConnected, isReachable);

    expect(network.isOnline()).toBe(expected);
  },
);

test('notifies a subscriber only of a change', () => {
  const changes: boolean[] = [];
  createNetwork('https://api.example.com').subscribe((isOnline) => changes.push(isOnline));

  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(changes).toEqual([false, true]);
});
