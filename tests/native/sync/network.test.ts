import NetInfo from '@react-native-community/netinfo';
import { onNetworkRegained } from '@/services/device/network';

test('the network’s return is heard from the system, and no outside address is polled', () => {
  const regained = jest.fn();
  onNetworkRegained(regained);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [null, true, false, true, true].forEach((isConnected) => report({ isConnected }));

  expect(regained).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
