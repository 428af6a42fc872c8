import { basename } from 'node:path';

import { AppError } from '@/domain/errors';
import { nameFromFileName } from '@/domain/names';
import { identifyFile } from '@/services/imports/identifyFile';

import type { Workbench } from './workbench';

/** Takes a file in and types it, as an import does. Rejects one that would be listed with a warning. */
export async function takeTypedInput(workbench: Workbench, input: string) {
  const path = await workbench.takeIn(input);
  const { type, warning } = await identifyFile(workbench.engine, path, basename(input));
  if (warning !== null) throw new AppError('cannotOpen', warning);
  return { path, type, name: nameFromFileName(basename(input)) };
}
