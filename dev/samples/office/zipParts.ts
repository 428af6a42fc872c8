import { zipSync } from 'fflate';

import { newPackage, type NewPart } from '@/engine/office/package/newPackage';
import { createTask } from '@/utils/task';

// A ZIP holds the time of writing, which would make every run's file differ.
const WRITTEN_AT = new Date(2026, 7, 24, 9);

/** An Office file of these parts. The first is the main one. */
export async function zipParts(all: NewPart[]): Promise<Uint8Array> {
  const task = createTask();
  const parts = await newPackage(all, task);
  const files: Record<string, Uint8Array> = {};
  for (const name of parts.names()) files[name] = await parts.readBytes(name, task);
  return zipSync(files, { mtime: WRITTEN_AT });
}
