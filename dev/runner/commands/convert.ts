import { CONVERSIONS, isConvertible, unconvertibleError } from '@/domain/convert';
import { CONVERTERS } from '@/engine/convert/bindConvert';
import { checkPdfs } from '@/services/tools/checkInputs';

import { choose, type Command } from '../command';
import { takeTypedInput } from '../typedInput';

export const convert: Command = {
  options: { to: 'pdf|docx', fit: 'own|width' },
  preload: () =>
    Promise.all([
      ...Object.values(CONVERTERS).map((load) => load()),
      import('@/engine/office/chart/drawChart'),
      import('@/engine/office/sheet/calc/calculateOnOpening'),
      import('@/engine/office/sheet/calc/rules'),
      import('@/engine/office/sheet/look/objects/drawAnchored'),
      import('@formulajs/formulajs'),
    ]),
  resultFor: 'each file',
  configure(options) {
    const wanted = options.to && choose('to', options.to, ['pdf', 'docx']);
    const fitsWidth = choose('fit', options.fit ?? 'own', ['own', 'width']) === 'width';

    return async (workbench, [input]) => {
      const { type, ...source } = await takeTypedInput(workbench, input);
      if (!isConvertible(type) || (wanted && wanted !== CONVERSIONS[type])) {
        throw unconvertibleError();
      }
      if (type === 'pdf') await checkPdfs(workbench, [source]);
      const { engine, task } = workbench;
      const path = workbench.freshPath();
      const { notes } = await engine.convert({ ...source, type, fitsWidth }, path, task);
      const fileName = `${source.name}.${CONVERSIONS[type]}`;
      return {
        outputs: await workbench.handOut([{ path, fileName }]),
        ...(notes.length > 0 && { notes }),
      };
    };
  },
};
