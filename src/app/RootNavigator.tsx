import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { browserSteps, viewerOf, type RootParams } from '@/navigation';
import { useSession } from '@/state/session';
import { DialogHistory } from './DialogHistory';
import { lazyScreen, LazyTabs } from './lazyScreen';
import { RailLayout } from './RailLayout';
import { stackRoutesFor, tabRoutesFor } from './routeList';

const Stack = createNativeStackNavigator<RootParams>();
const inBrowser = Platform.OS === 'web';

export function RootNavigator() {
  const session = useSession();
  const viewer = viewerOf(session);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <RailLayout state={state}>
          {children}
          {inBrowser && <DialogHistory state={state} />}
        </RailLayout>
      )}
      UNSTABLE_router={inBrowser ? browserSteps : undefined}
      // A link that needed signing in opens once the person has.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {tabRoutesFor(viewer).length > 0 && (
        <Stack.Screen name="Tabs" navigationKey={session.uid ?? ''} component={LazyTabs} />
      )}
      {stackRoutesFor(viewer).map((route) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          // One person's screens close when another signs in; those that sign people in stay.
          navigationKey={route.viewers.includes('visitor') ? undefined : (session.uid ?? '')}
          component={lazyScreen(route)}
          options={{ gestureEnabled: !route.fullWindow }}
        />
      ))}
    </Stack.Navigator>
  );
}
