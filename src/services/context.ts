import { createContext, use } from 'react';
import type { Services } from './createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the ServicesContext that App provides.');
  return services;
}
