import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWideWindow } from '@/design-system';
import { viewerOf, type TabParams } from '@/navigation';
import { useSession } from '@/state/session';
import { lazyScreen } from './lazyScreen';
import { tabRoutesFor } from './routeList';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const tabs = tabRoutesFor(viewerOf(useSession()));
  const wide = useWideWindow();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar current={state.routeNames[state.index]} />}
    >
      {tabs.map((route) => (
        <Tabs.Screen key={route.name} name={route.name} component={lazyScreen(route)} />
      ))}
    </Tabs.Navigator>
  );
}
