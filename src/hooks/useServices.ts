import { createContext, use } from 'react';

import type { Services } from '@/services/openServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The library is not open');
  return services;
}
