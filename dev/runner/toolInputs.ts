import { basename } from 'node:path';

import { nameFromFileName } from '@/domain/names';
import type { ToolInput } from '@/domain/tools';
import { checkPdfs, checkSizes } from '@/services/tools/checkInputs';

import type { Workbench } from './workbench';

async function takeAllIn(workbench: Workbench, paths: string[]): Promise<ToolInput[]> {
  const inputs: ToolInput[] = [];
  for (const path of paths) {
    inputs.push({ path: await workbench.takeIn(path), name: nameFromFileName(basename(path)) });
  }
  return inputs;
}

/** Takes PDFs in, and checks them as the app does before a tool starts. */
export async function checkToolInputs(workbench: Workbench, paths: string[]) {
  const inputs = await takeAllIn(workbench, paths);
  return { inputs, ...(await checkPdfs(workbench, inputs)) };
}

export async function checkPictureInputs(workbench: Workbench, paths: string[]) {
  const inputs = await takeAllIn(workbench, paths);
  await checkSizes(workbench, inputs);
  return inputs;
}
