import type { EditOptions } from '@/services/office/session';

import type { Running } from './library';
import { addText } from './tools';

export const addLetter = (app: Running, name = 'Letter') => addText(app, `${name}.docx`, '%DOCX');

/** A session on the stand-in's kind of file, where an edit is a word to append. */
export async function openLetter({ services }: Running, id: string) {
  const session = await services.office.open(id, 'docx');
  return {
    ...session,
    type: (word: string, options?: EditOptions) => session.edit({ word } as never, options),
    words: () => (session.file as never as { text(): string }).text().split(' ').slice(1),
  };
}
