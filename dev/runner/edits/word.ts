import { AppError } from '@/domain/errors';
import { changeBetween } from '@/utils/textChange';

import type { Editing, EditWay } from './editWay';

async function replaceFirst({ file, edit, task }: Editing<'docx'>, old: string, text: string) {
  const found = (await file.find(old, { matchesCase: true, most: 1 }, task)).at(0);
  if (!found) throw new AppError('cannotEdit', `"${old}" is not in the document's text.`);
  // Only the letters that differ are typed, but a reviewer is shown whole words.
  const change =
    file.restriction === 'tracked' && text !== found.text
      ? { start: 0, end: found.text.length, text }
      : changeBetween(found.text, text);
  await edit({
    kind: 'type',
    paragraph: found.paragraph,
    start: found.start + change.start,
    end: found.start + change.end,
    text: change.text,
    continues: change.start > 0 || undefined,
  });
}

export const wordEdits: EditWay<'docx'> = {
  options: { append: 'TEXT', replace: 'OLD', with: 'NEW' },
  async run(editing, options) {
    const { file, edit } = editing;
    if (options.replace !== undefined) await replaceFirst(editing, options.replace, options.with!);
    if (options.append === undefined) return;
    await edit({ kind: 'append' });
    const paragraph = file.paragraphCount() - 1;
    await edit({ kind: 'type', paragraph, start: 0, end: 0, text: options.append });
  },
};
