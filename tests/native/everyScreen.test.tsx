import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking, Modal } from 'react-native';
import { App } from '@/App';
import { lazyScreen } from '@/app/lazyScreen';
import { STACK_ROUTES, TAB_ROUTES } from '@/app/routeList';
import { MissingSettings } from '@/app/MissingSettings';
import { readSettings } from '@/services/settings';
import { useSessionStore } from '@/state/session';
import { press } from './press';
import { servicesFor } from './smallPractice';

jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true });
  return {
    CameraView: 'CameraView',
    Camera: { requestCameraPermissionsAsync: allow, requestMicrophonePermissionsAsync: allow },
  };
});
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-linking', () => ({ createURL: (path) => `chalkhour://${path}` }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => ({ granted: false }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

// Queries linger for minutes after their screen has gone.
beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => useSessionStore.setState({ session: null })));

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];

const settled = () => waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

async function openLink(pattern, viewer) {
  const { services, params } = await servicesFor(viewer);
  const path = pattern.replace(/:(\w+)\??/, (_, name) => params[name] ?? '');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`chalkhour://${path}`);

  render(<App services={services} />);

  const isBoard = /^(board|project)\//.test(path);
  await (isBoard ? screen.findByLabelText('Board menu') : screen.findAllByRole('heading'));
  await settled();
}

/** Text outside a `Text` is an error on a phone, but not to the test renderer. */
function strayText(drawn) {
  if (typeof drawn === 'string') return [drawn];
  const children = Array.isArray(drawn) ? drawn : (drawn.children ?? []);
  return drawn.type === 'Text' ? [] : children.flatMap(strayText);
}

function expectNoFault() {
  expect(screen.queryByText('Retry')).toBeNull();
  expect(strayText(screen.toJSON())).toEqual([]);
}

test.each(ROUTES)('$name opens from its link', async (route) => {
  const viewer = ['teacher', 'parent', 'visitor'].find((each) => route.viewers.includes(each));
  await openLink(route.path, viewer);
  expect(screen.UNSAFE_queryByType(lazyScreen(route))).not.toBeNull();
  expectNoFault();
});

test('a student’s Home shows their homework', async () => {
  await openLink('home', 'student');
  expect(await screen.findByText('Page 12')).toBeOnTheScreen();
  expectNoFault();
});

test('the calendar shows a month', async () => {
  await openLink('calendar', 'teacher');
  await press('Month', 'radio');
  expect(await screen.findByLabelText('Next month')).toBeOnTheScreen();
  await settled();
  expectNoFault();
});

describe('on a tablet', () => {
  const phone = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phone, width: 1180, height: 820, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: phone }));

  test('a rail holds the tabs that a phone keeps under More', async () => {
    await openLink('home', 'teacher');
    expect(screen.getByRole('tab', { name: 'Reports' })).toBeOnTheScreen();
    expectNoFault();
  });

  test('each tool shows its options', async () => {
    await openLink('board/board', 'teacher');
    for (const [tool, option] of [
      ['Highlighter', 'Large'],
      ['Eraser', 'Parts'],
      ['Select', 'Lasso'],
    ]) {
      await press(tool);
      await press('Tool options');
      expect(screen.getByRole('radio', { name: option })).toBeOnTheScreen();
      expectNoFault();
    }
  });
});

/** For each screen, the buttons that lead to each dialog that no other test here opens. */
const DIALOGS = {
  calendar: [[/^More actions/, /holiday/i]],
  students: [['Add student']],
  templates: [['Create template', /^From a board/]],
  balances: [['Export CSV']],
  packages: [['New package']],
  admin: [['Edit organisation']],
  settings: [[/^Delete my account/]],
  schedule: [['Add a student']],
  projects: [['More actions for Notes', 'Upload']],
  'admin/team': [['Invite teacher']],
  'admin/transactions': [[/Maria Santos.*30\.00/]],
  'balance/grace': [['Record payment'], ['Add adjustment'], [/^Reverse/]],
  'lessons/maths': [['Hand to another teacher']],
  'lessons/past': [['Edit wrap-up']],
  'lessons/cancelled': [['Charge a fee for Leo']],
  'board/board': [
    ['Board menu', 'Paper'],
    ['Board menu', 'Stylus'],
    ['Board menu', /^Contents/],
    ['Board menu', /^Participants/],
    ['Insert', /^Graph/],
    ['Insert', 'Template'],
    ['Call', 'Join call', /^Chat/],
  ],
};

test.each(Object.entries(DIALOGS))(
  'the dialogs of /%s open, and Back closes them',
  async (path, ways) => {
    await openLink(path, 'teacher');
    for (const buttons of ways) {
      for (const name of buttons) await press(name);
      await settled();
      expectNoFault();
      const dialog = await waitFor(() => screen.UNSAFE_getByType(Modal));
      await act(async () => fireEvent(dialog, 'requestClose'));
      expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
    }
  },
);

test('the production entry names each setting that is missing', async () => {
  render(<MissingSettings names={readSettings().missing} />);
  expect(await screen.findByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID')).toBeTruthy();
});
