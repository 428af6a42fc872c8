import { Paragraph } from 'docx';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { DocxContent } from '../convert/docxContent';
import { writeDocx } from '../convert/writeDocx';

const OPTIONS = {
  creator: 'Deckle',
  lastModifiedBy: 'Deckle',
  styles: { default: { document: { run: { font: 'Calibri', size: '11pt' } } } },
} as const;
const GAP_TWIPS = 200;
const PARAGRAPHS_PER_STEP = 100;

/** A paragraph for each line. An empty line becomes space after the paragraph before it. */
export function writeTextDocx(files: Files, text: string, target: StoredPath, task: Task) {
  async function fill(content: DocxContent) {
    const lines = text.split('\n');
    content.startSection();
    for (const [index, line] of lines.entries()) {
      if (index % PARAGRAPHS_PER_STEP === 0) await task.checkpoint();
      const spacing = { after: lines[index + 1] ? 0 : GAP_TWIPS };
      if (line) content.addBlock(new Paragraph({ text: line, spacing }));
    }
  }
  return writeDocx(files, { options: OPTIONS, fill }, target, task);
}
