import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { lazyScreen } from '@/app/lazyScreen';
import { STACK_ROUTES, TAB_ROUTES } from '@/app/routeList';
import { MissingSettings } from '@/app/MissingSettings';
import { readSettings } from '@/services/settings';
import { useSessionStore } from '@/state/session';
import { servicesFor } from './smallPractice';

jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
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

test.each(ROUTES)('$name opens from its link', async (route) => {
  const viewer = ['teacher', 'parent', 'visitor'].find((each) => route.viewers.includes(each));
  const { services, params } = await servicesFor(viewer);
  const path = route.path.replace(/:(\w+)\??/, (_, name) => params[name] ?? '');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`chalkhour://${path}`);

  render(<App services={services} />);

  const isBoard = ['Board', 'Project'].includes(route.name);
  await (isBoard ? screen.findByLabelText('Board menu') : screen.findAllByRole('heading'));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  expect(screen.UNSAFE_queryByType(lazyScreen(route))).not.toBeNull();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('the production entry names each setting that is missing', async () => {
  render(<MissingSettings names={readSettings().missing} />);
  expect(await screen.findByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID')).toBeTruthy();
});
