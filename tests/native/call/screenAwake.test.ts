import { inCall } from './webRtcModule';
import { act, renderHook } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { platform } from '@/services/call/platform';
import { useScreenAwake } from '@/services/device/screenAwake';

jest.mock('expo-keep-awake');
jest.mock('react-native-webrtc/lib/commonjs/Logger');
jest.mock('@/services/call/platform/background', () => ({ prepareSystem: async () => {} }));

test('an open board asks for the screen anew once a call has let go of it', async () => {
  jest.useFakeTimers();
  const requests = () => new Set(useKeepAwake.mock.calls.map(([tag]) => tag)).size;
  renderHook(useScreenAwake);

  await act(() => platform.holdCall(Promise.resolve()));
  expect([inCall.stop.mock.calls.length, requests()]).toEqual([1, 1]);

  await act(() => jest.runAllTimersAsync());
  expect(requests()).toBe(2);
});
