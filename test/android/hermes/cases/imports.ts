import type { AppError } from '@/domain/errors';
import { inspect } from '@/engine/inspect/inspect';
import { readTextPart } from '@/engine/textFile/readTextPart';
import { textBlocks } from '@/hooks/textFile/textBlocks';

import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const pdfReader = { open: () => Promise.reject(new Error('No input is a PDF')) };

const firstPartOf = (name: string) => async (inputs: Inputs) => {
  const { text, ...part } = await readTextPart({ files: memoryFiles(inputs) }, `data/${name}`, 0);
  const blocks = textBlocks(text);
  return { ...part, lengths: blocks.map(({ length }) => length), last: blocks.pop() };
};

export const cases: Cases = {
  'each file is typed or refused': (inputs) =>
    Promise.all(
      Object.keys(inputs).map((name) =>
        inspect({ files: memoryFiles(inputs), pdfReader }, `data/${name}`).catch(
          (error: AppError) => error.reason ?? Promise.reject(error),
        ),
      ),
    ),
  'English with Windows line ends': firstPartOf('ascii'),
  'one giant line of Chinese and emoji': firstPartOf('giantLine'),
  'Russian in UTF-16': firstPartOf('utf16'),
  'a legacy encoding': firstPartOf('legacy'),
};
