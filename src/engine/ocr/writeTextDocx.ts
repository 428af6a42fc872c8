import { Document, Paragraph } from 'docx';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { writeDocx } from '../convert/writeDocx';

const FONT = { font: 'Calibri', size: '11pt' } as const;
const GAP_TWIPS = 200;
const PARAGRAPHS_PER_STEP = 100;

/** A paragraph for each line. An empty line becomes space after the paragraph before it. */
export async function writeTextDocx(files: Files, text: string, target: StoredPath, task: Task) {
  const lines = text.split('\n');
  const children: Paragraph[] = [];
  for (const [index, line] of lines.entries()) {
    if (index % PARAGRAPHS_PER_STEP === 0) await task.checkpoint();
    const spacing = { after: lines[index + 1] ? 0 : GAP_TWIPS };
    if (line) children.push(new Paragraph({ text: line, spacing }));
  }
  const document = new Document({
    creator: 'Deckle',
    lastModifiedBy: 'Deckle',
    styles: { default: { document: { run: FONT } } },
    sections: [{ children }],
  });
  await writeDocx(files, document, target, task);
}
