import { createContext, use } from 'react';

import type { Ports } from '@/domain/ports';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('The entry has handed in no ports');
  return ports;
}
