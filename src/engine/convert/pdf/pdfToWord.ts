import type { Converted, ConvertRequest } from '@/domain/convert';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { DEFAULT_SCRIPT } from '@/domain/ports/recogniser';
import type { Task } from '@/domain/task';

import { withoutForbidden } from '../../office/xml/escape';
import { writeDocx } from '../writeDocx';
import { convertPages } from './convertPages';
import { buildDocument } from './write/document';

export async function pdfToWord(
  ports: EnginePorts,
  source: ConvertRequest,
  target: StoredPath,
  task: Task,
): Promise<Converted> {
  const { reading = { script: DEFAULT_SCRIPT } } = source;
  const pdf = await ports.pdfReader.open(source.path);
  const { pages, album, notes } = await convertPages(ports, pdf, reading, task).finally(pdf.close);
  const document = await buildDocument(pages, album.images, withoutForbidden(source.name), task);
  await writeDocx(ports.files, document, target, task);
  task.report(pages.length, pages.length);
  return { notes };
}
