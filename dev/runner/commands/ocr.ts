import { AppError } from '@/domain/errors';
import { READABLE_TYPES } from '@/domain/ocr';
import { pageIndexesOf } from '@/domain/pageRanges';
import { DEFAULT_SCRIPT, SCRIPTS } from '@/domain/ports/recogniser';
import { identifyFile, requireType } from '@/services/imports/identifyFile';

import { choose, type Command } from '../command';

export const ocr: Command = {
  options: { script: SCRIPTS.join('|') },
  resultFor: 'each file',
  configure(options) {
    const terms = { script: choose('script', options.script ?? DEFAULT_SCRIPT, SCRIPTS) };
    return async ({ engine, task, takeIn }, [input]) => {
      const path = await takeIn(input);
      const { type, pageCount, warning } = await identifyFile(engine, path, input);
      requireType(type, READABLE_TYPES);
      if (warning) throw new AppError('cannotOpen', warning);
      if (type !== 'pdf') return { text: await engine.ocr(path, terms, task) };
      const pageIndexes = pageIndexesOf({ first: 1, last: pageCount ?? 0 });
      const { text, notes } = await engine.readPdfPages(path, pageIndexes, terms, task);
      return notes.length > 0 ? { text, notes } : { text };
    };
  },
};
