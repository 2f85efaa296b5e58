import type { CallErrorCode } from '@/domain/errors/call';

export const call = {
  title: 'Call',
  unavailable: 'Call unavailable offline',
  you: 'You',
  formerMember: 'Someone who has left',
  join: 'Join call',
  answer: 'Join them',
  notNow: 'Not now',
  leave: 'Leave call',
  goingBack: {
    title: 'Leave the board?',
    message: 'You will leave the call too.',
    confirm: 'Leave',
    stay: 'Stay',
  },
  collapse: 'Collapse call',
  expand: 'Expand call',
  preview: {
    title: 'Ready to join?',
    private: 'Nobody sees or hears you yet.',
    level: 'Microphone level',
  },
  present_zero: '{{name}} is in the call.',
  present_one: '{{name}} and 1 other are in the call.',
  present_other: '{{name}} and {{count}} others are in the call.',
  alsoHere: 'Also here: {{names}}',
  health: {
    alone: 'Waiting for others',
    connecting: 'Connecting…',
    connected: 'Connected',
    partly: 'Partly connected',
    reconnecting: 'Reconnecting…',
    noRoute: 'Can’t connect',
  },
  tile: {
    muted: '{{name}}, muted',
    paused: 'Weak connection',
    mute: 'Mute {{name}}',
  },
  microphone: { name: 'Microphone', turnOn: 'Unmute', turnOff: 'Mute' },
  camera: { name: 'Camera', turnOn: 'Turn camera on', turnOff: 'Turn camera off' },
  cameras: { user: 'Front camera', environment: 'Back camera' },
  flipCamera: 'Flip camera',
  devices: {
    title: 'Camera and sound',
    status: {
      starting: 'Starting…',
      on: 'Chosen by this device',
      off: 'Turned off',
      refused: 'Not allowed',
      unavailable: 'Not found, or in use',
    },
    loudspeaker: 'Loudspeaker',
  },
  faults: {
    refused: {
      both: 'Listen-only: Chalkhour isn’t allowed to use your microphone or camera.',
      microphone: 'Others can’t hear you: Chalkhour isn’t allowed to use your microphone.',
      camera: 'Audio only: Chalkhour isn’t allowed to use your camera.',
    },
    unavailable: {
      both: 'Listen-only: your microphone and camera are missing, or another app is using them.',
      microphone: 'Others can’t hear you: your microphone is missing, or another app is using it.',
      camera: 'Audio only: your camera is missing, or another app is using it.',
    },
    tryAgain: 'Try again',
    dismiss: 'Dismiss',
  },
  settings: {
    open: 'Open settings',
    title: 'Allow the camera and microphone',
    steps: {
      open: 'Select the icon just left of the address, at the top of your browser.',
      allow: 'Set Camera and Microphone to Allow for this site.',
      return: 'Come back here and choose Try again.',
    },
  },
  noRoute_one: 'No route for sound and video to {{name}}. The board and the chat still work.',
  noRoute_other:
    'No route for sound and video to {{count}} people. The board and the chat still work.',
  notices: {
    mutedByTeacher: 'The teacher muted you. Unmute when you want to speak.',
    mutedInCrowd: 'You joined muted, as this is a large class.',
    displaced: 'You joined this call somewhere else, so it has ended here.',
    lessonEnded: 'The lesson has ended, and its call with it.',
  },
  chat: {
    title: 'Chat',
    unread: 'Chat, {{count}} unread',
    empty: 'Can’t hear each other? Write here. Messages are kept for a day.',
    message: 'Message',
    send: 'Send',
    sending: 'Sending…',
  },
  countdown: {
    message: 'Nobody is in the call, so this lesson will end by itself.',
    carryOn: 'Carry on without a call',
    carried: 'This lesson now runs until you end it.',
  },
  ongoing: { title: 'In a Chalkhour call', detail: 'Tap to go back to the board.' },
} as const;

export const callErrors: Record<CallErrorCode, string> = {
  callOffline: 'Calls need a connection, and you’re offline. You can keep working on the board.',
  lessonNotUnderWay: 'This lesson is not under way.',
};
