import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createDevServices } from './services';
import { FakePlanPortal } from './standIns/planBilling';

const services = createDevServices();

export function DevApp() {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <FakePlanPortal />
    </SafeAreaProvider>
  );
}
