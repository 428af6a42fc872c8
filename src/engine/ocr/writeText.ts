import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { withoutForbidden } from '../office/xml/escape';

export async function writeText(
  { files }: Pick<EnginePorts, 'files'>,
  text: string,
  type: 'txt' | 'docx',
  target: StoredPath,
  task: Task,
): Promise<void> {
  // A control character makes a DOCX unopenable, and has a TXT taken for a binary file.
  const clean = withoutForbidden(text);
  if (type === 'txt') return files.write(target, utf8fromStringLoose(`${clean}\n`));
  const { writeTextDocx } = await import('./writeTextDocx');
  return writeTextDocx(files, clean, target, task);
}
