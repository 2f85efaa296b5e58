import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import { Notices } from '@/components';
import { createQueryClient } from '@/services/api/queryClient';
import { ServicesContext } from '@/services/context';
import { SessionContext, VISITOR } from '@/state/session';

const Stack = createNativeStackNavigator();
const queries = createQueryClient();

afterEach(() => {
  cleanup();
  queries
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
  queries.clear();
});

/** Draws a screen or a component inside the app's providers, with the services that it needs. */
export function renderInApp(Component, { services = {}, session = VISITOR, params = {} } = {}) {
  return render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>
        <SessionContext value={session}>
          <Notices />
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={Component} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </SessionContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
}
