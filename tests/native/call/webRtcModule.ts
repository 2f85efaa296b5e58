import { DeviceEventEmitter, NativeModules } from 'react-native';

// Stands in for react-native-webrtc's native half, so that its own JavaScript runs in the tests.

export const emit = (event, details) => DeviceEventEmitter.emit(event, details);

const rtpParameters = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [{ active: true }] };
const transceivers = new Map();
const described = (sdpInfo) => ({ sdpInfo, transceiversInfo: [] });
const camera = (facing, deviceId) => ({ kind: 'videoinput', label: deviceId, facing, deviceId });
const track = (id, kind, more) => ({ id, kind, enabled: true, readyState: 'live', ...more });

function addTransceiver(peerConnectionId, kind) {
  const end = (id) => ({ id: `${kind} ${id}`, peerConnectionId, rtpParameters });
  const remote = track(`remote ${kind}`, kind, { remote: true, peerConnectionId });
  const transceiver = {
    peerConnectionId,
    sender: end('sender'),
    receiver: { ...end('receiver'), track: remote },
  };
  const made = [...(transceivers.get(peerConnectionId) ?? []), transceiver];
  transceivers.set(peerConnectionId, made);
  return { transceiverOrder: made.length, transceiver, sender: transceiver.sender };
}

function getUserMedia({ audio, video }, succeed) {
  const settings = {
    facingMode: video?.facingMode,
    deviceId: video?.facingMode === 'user' ? '1' : '0',
  };
  const tracks = [
    audio && track('microphone', 'audio'),
    video && track(`${video.facingMode} camera`, 'video', { settings }),
  ];
  succeed('captured', tracks.filter(Boolean));
}

const methods = {
  getUserMedia,
  requestPermission: async () => true,
  enumerateDevices: (reply) =>
    reply([camera('environment', '0'), camera('front', '1'), camera('environment', '2')]),
  peerConnectionInit: () => true,
  createDataChannel: (peerConnectionId) => ({
    peerConnectionId,
    reactTag: `notes ${peerConnectionId}`,
  }),
  peerConnectionAddTrack: (pcId) => addTransceiver(pcId, 'audio'),
  peerConnectionAddTransceiver: (pcId, { type }) => addTransceiver(pcId, type),
  peerConnectionCreateOffer: async () => described({ type: 'offer', sdp: 'an offer' }),
  peerConnectionCreateAnswer: async () => described({ type: 'answer', sdp: 'an answer' }),
  peerConnectionSetLocalDescription: async (_, description) => described(description),
  async peerConnectionSetRemoteDescription(pcId, description) {
    for (const transceiver of transceivers.get(pcId) ?? []) {
      emit('peerConnectionOnTrack', {
        pcId,
        transceiver,
        receiver: transceiver.receiver,
        streams: [],
      });
    }
    return described(description);
  },
  senderSetParameters: async (_pcId, _senderId, parameters) => parameters,
  senderGetStats: async () =>
    JSON.stringify([['source', { type: 'media-source', audioLevel: 0.25 }]]),
};

export const webRtc = new Proxy(
  {},
  { get: (made, name) => (made[name] ??= jest.fn(methods[name])) },
);
export const inCall = {
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(),
};
export const backgroundService = {
  start: jest.fn(),
  stop: jest.fn(),
  addListener() {},
  removeListeners() {},
};

Object.assign(NativeModules, {
  WebRTCModule: webRtc,
  InCallManager: inCall,
  RNBackgroundActions: backgroundService,
});
