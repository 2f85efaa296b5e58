// The real Board Editor, with all its extensions, saving to a real local project.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Frame } from '@/app/Frame';
import { SessionGate } from '@/app/SessionGate';
import { Classroom } from '@/features/classroom/components/Classroom';
import { EXTENSIONS } from '@/features/classroom/extensions';
import { ServicesContext } from '@/services/context';
import { createDevServices } from '../services';
import { contestantExtension } from './contestantExtension';

const Stack = createNativeStackNavigator();
const services = createDevServices();
const place = { kind: 'project', id: randomUUID() } as const;
const extensions = [...EXTENSIONS, contestantExtension];

const Project = () => <Classroom place={place} title="Benchmark" extensions={extensions} />;

registerRootComponent(() => (
  <ServicesContext value={services}>
    <Frame>
      <SessionGate>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Project"
              component={Project}
              initialParams={{ projectId: place.id }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </SessionGate>
    </Frame>
  </ServicesContext>
));
