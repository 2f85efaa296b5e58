import { press } from '../press';
import { backgroundService, emit, inCall, webRtc } from './webRtcModule';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, BackHandler, Linking, PermissionsAndroid, Platform } from 'react-native';
import { createStore } from 'zustand';
import { callExtension } from '@/features/call';
import { openMeshSession } from '@/services/call/mesh/session';
import { openFakeSession } from '../../../dev/standIns/callTransport';
import { renderInApp } from '../render';

jest.mock('react-native-webrtc/lib/commonjs/Logger');
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));

const MEMBERS = [
  { uid: 'a-maya', name: 'Maya', role: 'teacher' },
  { uid: 'b-leo', name: 'Leo', role: 'guest' },
];

function allowDevices(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(granted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(granted ? 'granted' : 'denied');
}

/** Firestore with Leo in the call, answering every offer. */
function databaseWithLeo() {
  const observers = {};
  const deliver = (name, data) => observers[name].next({ data, fromCache: false });
  return {
    watchList({ collection }, observer) {
      const name = collection.split('/').at(-1);
      observers[name] = observer;
      deliver(name, name === 'callers' ? [{ id: 'b-leo', session: 'his', mutes: {} }] : []);
      return () => {};
    },
    async set(_, { body }) {
      await Promise.resolve();
      if (body)
        deliver('signals', [{ from: 'b-leo', body: { ...JSON.parse(body), sdp: 'his answer' } }]);
    },
    update: jest.fn(async () => {}),
    remove: jest.fn(async () => {}),
  };
}

const views = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

async function openPreview(open = openMeshSession) {
  const board = {
    place: { kind: 'board', id: 'board' },
    authorId: 'a-maya',
    now: Date.now,
    members: createStore(() => MEMBERS),
    status: createStore(() => ({ sync: 'saved', barred: null, role: 'teacher' })),
  };
  const editor = {
    state: createStore(() => ({ optionsOpen: false })),
    view: { clear: createStore(() => null) },
  };
  function Board() {
    const { topBar, banner, overlay } = callExtension.useParts({ board, editor });
    return (
      <>
        {topBar}
        {banner}
        {overlay}
      </>
    );
  }
  const backend = { database: databaseWithLeo(), server: { call: async () => [] } };
  const callTransport = { open: async (...place) => open(backend, ...place) };
  renderInApp(Board, { services: { ...backend, callTransport } });
  await press('Call');
  return backend.database;
}

/** Joins, and plays the native side's part in connecting to Leo. */
async function joinLeo() {
  await press('Join call');
  await screen.findByText('Leo');
  const [pcId] = webRtc.createDataChannel.mock.lastCall;
  const note = { microphone: true, speaking: false, video: 'on', wantsVideo: true };
  await act(async () => {
    emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
    emit('dataChannelStateChanged', { reactTag: `notes ${pcId}`, state: 'open' });
    emit('dataChannelReceiveMessage', { reactTag: `notes ${pcId}`, data: JSON.stringify(note) });
  });
  return pcId;
}

beforeEach(() => jest.clearAllMocks());

test('a phone with no permissions joins listen-only, and speaks once its settings allow', async () => {
  allowDevices(false);
  Linking.openSettings.mockResolvedValue();
  await openPreview();
  await screen.findByText(/^Listen-only/);
  const pcId = await joinLeo();

  expect(webRtc.getUserMedia).not.toHaveBeenCalled();
  expect(views('RTCVideoView')).toMatchObject([{ mirror: false }]);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  allowDevices(true);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => changeAppState('active'));
  await waitFor(() =>
    expect(webRtc.senderReplaceTrack).toHaveBeenCalledWith(pcId, 'audio sender', 'microphone'),
  );
  const claims = backgroundService.start.mock.calls.map(([task]) => task.foregroundServiceType);
  expect([claims, backgroundService.stop.mock.calls.length]).toEqual(
    Platform.OS === 'android' ? [[['mediaPlayback'], ['mediaPlayback', 'microphone']], 1] : [[], 0],
  );
});

test('a phone asks only for the permission that it lacks', async () => {
  allowDevices(true);
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await openPreview();
  await waitFor(() => expect(views('RTCVideoView')).toHaveLength(1));
  expect(Camera.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a phone previews, joins, flips its camera, routes its sound, recovers and leaves', async () => {
  allowDevices(true);
  const database = await openPreview();
  await screen.findByRole('progressbar', { value: { now: 50 } });
  expect(views('RTCVideoView')).toMatchObject([{ mirror: true }]);

  const pcId = await joinLeo();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(inCall.start).toHaveBeenCalledWith('video', true, '');
  expect(backgroundService.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(views('VideoView')).toEqual([]);
  expect(webRtc.senderReplaceTrack).toHaveBeenCalledWith(pcId, 'audio sender', 'microphone');
  expect(webRtc.senderSetParameters.mock.lastCall[2].encodings).toMatchObject([
    { maxBitrate: 600_000 },
  ]);

  await press('Flip camera');
  await waitFor(() =>
    expect(webRtc.senderReplaceTrack).toHaveBeenLastCalledWith(
      pcId,
      'video sender',
      'environment camera',
    ),
  );
  await press('Camera and sound');
  await screen.findByText('Back camera');
  await press('Loudspeaker', 'switch');
  expect(inCall.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);
  expect(inCall.chooseAudioRoute.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? ['WIRED_HEADSET', 'BLUETOOTH'] : [],
  );
  await press('Close');

  await act(async () =>
    emit('peerConnectionStateChanged', { pcId, connectionState: 'disconnected' }),
  );
  expect(screen.queryByText('Connected')).toBeNull();
  await waitFor(
    () =>
      expect(webRtc.peerConnectionCreateOffer).toHaveBeenLastCalledWith(pcId, {
        IceRestart: 'true',
      }),
    { timeout: 20_000 },
  );

  await press('Leave call');
  await waitFor(() => expect(inCall.stop).toHaveBeenCalled());
  const released = webRtc.mediaStreamTrackRelease.mock;
  expect(released.calls.flat()).toEqual(['user camera', 'microphone', 'environment camera']);
  expect(webRtc.mediaStreamRelease.mock.invocationCallOrder.at(-1)).toBeLessThan(
    released.invocationCallOrder.at(-1),
  );
  expect(webRtc.peerConnectionClose).toHaveBeenCalledTimes(
    webRtc.peerConnectionInit.mock.calls.length,
  );
  expect(database.update.mock.lastCall[1]).toMatchObject({ left: true });
  expect(database.remove).toHaveBeenCalledWith('boards/board/callers/a-maya');
});

if (Platform.OS === 'android') {
  test('Back asks before it leaves a call', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    allowDevices(true);
    await openPreview();
    await joinLeo();
    const [, goBack] = listen.mock.lastCall;
    await act(async () => expect(goBack()).toBe(true));
    await press('Stay');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
}

test('in Expo Go, the stand-in shows the camera and a clip without touching WebRTC', async () => {
  allowDevices(true);
  await openPreview((_, place) => openFakeSession(place));
  await press('Join call');
  await press('Mute Leo');
  await screen.findByLabelText('Leo, muted');
  expect([views('CameraView').length, views('VideoView').length]).toEqual([1, 1]);
  expect(webRtc.peerConnectionInit).not.toHaveBeenCalled();
});
