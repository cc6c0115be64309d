import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '@/services/device/network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('turns off the reachability probe', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected=%s as isOnline=%s', async (isConnected, expectedIsOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createNetworkMonitor().fetchIsOnline()).toBe(expectedIsOnline);
});
