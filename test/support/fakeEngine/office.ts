import { CONVERSIONS, type ConvertEngine } from '@/domain/convert';
import { AppError } from '@/domain/errors';
import type { Editable, OfficeEngine } from '@/domain/office';

import type { FakeBench } from '../fakeEngine';

/** An edit is a word to append. "refused" is refused, "failing" fails late, and an empty one changes nothing. */
export const fakeMethods = ({ read, write, work }: FakeBench): OfficeEngine & ConvertEngine => ({
  async openOffice(_type, path, task) {
    await work('openOffice', path, task);
    const words = [await read(path)];
    const file: Editable<{ word: string }> & { text(): string } = {
      text: () => words.join(' '),
      async prepare({ word }) {
        if (word === 'refused') throw new AppError('cannotEdit', 'This word is refused.');
        if (word === '') return null;
        if (word === 'failing')
          return { apply: () => Promise.reject(new Error(word)), async revert() {} };
        return { apply: async () => void words.push(word), revert: async () => void words.pop() };
      },
      write: async (target) => void (await write(target, file.text())),
    };
    return file as never;
  },
  async readOfficeTexts(_type, path) {
    await work('readOfficeTexts', path);
    return [await read(path)];
  },
  async writeBlank(type, target, task) {
    await work('writeBlank', target, task);
    await write(target, `%${type.toUpperCase()}`);
  },
  async convert({ path, type }, target, task) {
    await work('convert', path, task);
    const isToPdf = CONVERSIONS[type] === 'pdf';
    await write(target, `${isToPdf ? '%PDF\n%PAGE' : '%DOCX'} ${await read(path)}`);
    return { notes: ['A font was replaced.'], pageCount: isToPdf ? 1 : undefined };
  },
});
