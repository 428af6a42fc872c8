import type { Document } from '@/domain/document';
import type { StoredPath } from '@/domain/ports/files';
import { type Script, SCRIPT_NAMES } from '@/domain/ports/recogniser';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import type { Core } from '../core';
import { createKeeperAsSeen } from '../texts/pageKeeper';

/** `input` is the document with its marks. When nothing is written, the notes say why. */
export async function makeSearchable(
  core: Core,
  { document, input, script }: { document: Document; input: ToolInput; script: Script },
  target: StoredPath,
  task: Task,
) {
  const keeper = await createKeeperAsSeen(core, document, script);
  const { outcome, notes } = await core.engine.makeSearchable(
    input,
    { script, keeper },
    target,
    task,
  );
  if (outcome === 'written') return { isWritten: true, notes };
  const why =
    outcome === 'hadText'
      ? 'Its text can already be searched and selected.'
      : `No text was found in ${SCRIPT_NAMES[script]} script.`;
  return { isWritten: false, notes: [`${why} No file was added.`] };
}
