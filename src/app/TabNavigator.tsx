import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Stack, useWideWindow } from '@/design-system';
import { viewerOf, type TabParams } from '@/navigation';
import { useSession } from '@/state/session';
import { lazyScreen } from './lazyScreen';
import { tabRoutesFor } from './routeList';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function ShownWhileFocused({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  // A link to any screen puts a tab beneath it, which should read nothing until it is seen.
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  if (!seen) return null;
  // In a browser a covered tab would stay laid out, and within reach of the Tab key.
  const hidden = !focused && Platform.OS === 'web';
  return (
    <Stack grow style={hidden && { display: 'none' }}>
      {children}
    </Stack>
  );
}

export function TabNavigator() {
  const tabs = tabRoutesFor(viewerOf(useSession()));
  const wide = useWideWindow();
  return (
    <Tabs.Navigator
      // In a browser the root stack retraces the tabs.
      backBehavior={Platform.OS === 'web' ? 'none' : 'history'}
      screenLayout={({ children }) => <ShownWhileFocused>{children}</ShownWhileFocused>}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar current={state.routeNames[state.index]} />}
    >
      {tabs.map((route) => (
        <Tabs.Screen key={route.name} name={route.name} component={lazyScreen(route)} />
      ))}
    </Tabs.Navigator>
  );
}
