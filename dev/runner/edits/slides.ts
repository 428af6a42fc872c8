import { AppError } from '@/domain/errors';
import { changeBetween } from '@/utils/textChange';

import type { Editing, EditWay } from './editWay';

async function replaceFirst({ file, edit, task }: Editing<'pptx'>, old: string, typed: string) {
  for (const slide of file.slideIds().keys()) {
    const texts = await file.readTexts(slide, task);
    const box = texts.findIndex((text) => old !== '' && text.includes(old));
    if (box < 0) continue;
    const at = texts[box].indexOf(old);
    const { start, end, text } = changeBetween(old, typed);
    return edit({
      kind: 'text',
      slide,
      box,
      changes: [{ start: at + start, end: at + end, text }],
    });
  }
  throw new AppError('cannotEdit', `No text box holds “${old}”.`);
}

export const slideEdits: EditWay<'pptx'> = {
  options: { replace: 'OLD', with: 'NEW', 'duplicate-slide': 'N', 'delete-slide': 'N' },
  async run(editing, options) {
    if (options.replace !== undefined) await replaceFirst(editing, options.replace, options.with!);
    for (const kind of ['duplicate', 'delete'] as const) {
      const number = options[`${kind}-slide`];
      if (number) await editing.edit({ kind, slide: Number(number) - 1 });
    }
  },
};
