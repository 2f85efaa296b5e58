import { createServices, type Services } from '@/services/createServices';
import { connectBackend } from '@/services/firebase/connect';
import { connectEmulatedAuth, emulatorSettings } from './emulatedBackend';
import { host } from './host';
import { createFakePlanBilling } from './standIns/planBilling';

export function createDevServices(): Services {
  const backend = connectBackend(emulatorSettings(host));
  connectEmulatedAuth(backend.auth, host);
  const services = createServices(backend);
  return { ...services, planBilling: createFakePlanBilling(services.planBilling) };
}
