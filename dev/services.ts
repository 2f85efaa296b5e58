import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { CallTransport } from '@/services/call';
import { createServices, type Services } from '@/services/createServices';
import { connectBackend } from '@/services/firebase/connect';
import { connectEmulatedAuth, emulatorSettings } from './emulatedBackend';
import { host } from './host';
import { createFakePlanBilling } from './standIns/planBilling';

/** Expo Go has no WebRTC. The platform check keeps the stand-in out of a web export. */
function callTransportFor({ callTransport }: Services): CallTransport {
  return Platform.OS !== 'web' && isRunningInExpoGo()
    ? { open: async (place) => (await import('./standIns/callTransport')).openFakeSession(place) }
    : callTransport;
}

export function createDevServices(): Services {
  const backend = connectBackend(emulatorSettings(host));
  connectEmulatedAuth(backend.auth, host);
  const services = createServices(backend);
  return {
    ...services,
    callTransport: callTransportFor(services),
    planBilling: createFakePlanBilling(services.planBilling),
  };
}
