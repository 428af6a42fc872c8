import { AppError } from '@/domain/errors';
import { type Editable, isOfficeType, type OfficeType } from '@/domain/office';
import { OPENERS } from '@/engine/office/bindOffice';

import { type Command, type Options, UsageError } from '../command';
import type { EditWay } from '../edits/editWay';
import { sheetEdits } from '../edits/sheet';
import { slideEdits } from '../edits/slides';
import { wordEdits } from '../edits/word';
import { takeTypedInput } from '../typedInput';

const WAYS: Record<OfficeType, EditWay<OfficeType>> = {
  docx: wordEdits,
  xlsx: sheetEdits,
  pptx: slideEdits,
};
const OPTIONS: Record<string, string> = Object.assign(
  {},
  ...Object.values(WAYS).map(({ options }) => options),
);
const PAIRS = [
  ['replace', 'with'],
  ['cell', 'value'],
];

function checkOptions(options: Options): string[] {
  const given = Object.keys(OPTIONS).filter((name) => options[name] !== undefined);
  if (given.length === 0) throw new UsageError('Name an edit.');
  for (const [one, other] of PAIRS) {
    if (given.includes(one) === given.includes(other)) continue;
    throw new UsageError(`--${one} and --${other} go together.`);
  }
  for (const name of given) {
    if (OPTIONS[name] !== 'N' || /^\s*0*[1-9]\d*\s*$/.test(options[name]!)) continue;
    throw new UsageError(`--${name} takes a whole number from 1; not "${options[name]}".`);
  }
  return given;
}

export const edit: Command = {
  options: OPTIONS,
  preload: () =>
    Promise.all([
      ...Object.values(OPENERS).map((load) => load()),
      import('@/engine/office/sheet/calc/calculateOnOpening'),
      import('@formulajs/formulajs'),
    ]),
  resultFor: 'each file',
  configure(options) {
    const given = checkOptions(options);

    return async (workbench, [input]) => {
      const { engine, task } = workbench;
      const { type, path, name } = await takeTypedInput(workbench, input);
      if (!isOfficeType(type)) {
        throw new AppError('unsupportedType', 'The editors take DOCX, XLSX and PPTX files.');
      }
      const foreign = given.find((option) => !(option in WAYS[type].options));
      if (foreign) {
        throw new AppError('cannotEdit', `--${foreign} is not for ${type.toUpperCase()} files.`);
      }

      const file = await engine.openOffice(type, path, task);
      const editable: Editable<unknown> = file;
      const apply = async (one: unknown) => (await editable.prepare(one, task))?.apply(task);
      const more = await WAYS[type].run({ file, edit: apply, task }, options);
      const target = workbench.freshPath();
      await file.write(target, task);
      const outputs = await workbench.handOut([{ path: target, fileName: `${name}.${type}` }]);
      return { outputs, ...more };
    };
  },
};
