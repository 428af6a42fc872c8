import { create } from 'zustand';

import { type AppError, toAppError } from '@/domain/errors';
import type { Ports } from '@/domain/ports';
import { createEngine } from '@/engine/createEngine';
import { openServices, type Services } from '@/services/openServices';

import { followJobs } from './jobs';
import { followLibrary } from './library';
import { ask } from './notices';
import { followScans } from './scans';
import { followSettings, useSettings } from './settings';

type StartUp =
  | { stage: 'closed' | 'opening' }
  | { stage: 'open'; services: Services }
  | { stage: 'failed'; error: AppError };

export const useStartUp = create<StartUp>(() => ({ stage: 'closed' }));

/** Opens the library once, however often Android builds the screens again in one process. */
export async function startUp(ports: Ports) {
  const { stage } = useStartUp.getState();
  if (stage === 'opening' || stage === 'open') return;
  useStartUp.setState({ stage: 'opening' }, true);
  try {
    const services = await openServices(ports, createEngine(ports));
    // Before the first screen, which would otherwise flash in the wrong theme.
    useSettings.setState(await services.settings.read());
    for (const followSubject of [followSettings, followLibrary, followJobs, followScans]) {
      followSubject(services);
    }
    useStartUp.setState({ stage: 'open', services }, true);
    if (services.notices.length > 0) {
      void ask({ title: 'About your library', message: services.notices.join('\n\n') });
    }
  } catch (error) {
    useStartUp.setState({ stage: 'failed', error: toAppError(error, 'libraryUnreadable') }, true);
  }
}
