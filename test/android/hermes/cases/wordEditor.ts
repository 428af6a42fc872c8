import type { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import { newPackage } from '@/engine/office/package/newPackage';
import { BLANK_DOCUMENT } from '@/engine/office/word/edit/blank';
import { openWordDocument } from '@/engine/office/word/edit/openWordDocument';
import { createTask } from '@/utils/task';

import { createDice } from '../../../../dev/bench/corners/scenes/dice';
import type { Cases, Inputs } from '../../../../dev/hermes/cases';
import { randomWordEdit, skipRefusal } from '../../../support/randomWordEdits';
import { memoryFiles } from '../memoryFiles';

const editing = (name: string) => async (inputs: Inputs) => {
  const [files, task, dice] = [memoryFiles(inputs), createTask(), createDice(1)];
  const file = await openWordDocument({ files } as EnginePorts, `data/${name}`, task);
  const found = await file.find('The invoise', { matchesCase: false, most: 9 }, task);
  for (let count = 0; count < 40; count++) {
    const step = await file.prepare(randomWordEdit(file, dice), task).catch(skipRefusal);
    if (step) await step.apply(task);
  }
  await file.write('data/saved', task);
  const saved = await openWordDocument({ files } as EnginePorts, 'data/saved', task);
  const shown = Array.from({ length: saved.paragraphCount() }, (_, at) =>
    saved.paragraph(saved.keyAt(at)!),
  );
  return { found, shown };
};

export const cases: Cases = {
  'a Word document is edited, saved and opened again': editing('plain'),
  'the same under Track Changes': editing('tracked'),
  async 'a blank document is made, and refused once it is cut short'() {
    const [files, task] = [memoryFiles({}), createTask()];
    await (await newPackage(BLANK_DOCUMENT, task)).write(files, 'data/blank', task);
    const open = () => openWordDocument({ files } as EnginePorts, 'data/blank', task);
    const paragraphCount = (await open()).paragraphCount();
    await files.write('data/blank', (await files.read('data/blank')).slice(0, -40));
    return [paragraphCount, await open().catch((error: AppError) => error.reason)];
  },
};
