import { parse } from 'node:path';

import { FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { WHOLE_PHOTO } from '@/domain/geometry';
import type { SearchablePage } from '@/domain/ocr';
import { DEFAULT_SCRIPT, SCRIPTS } from '@/domain/ports/recogniser';
import { DEFAULT_FILTER, ROTATIONS, SCAN_FILTERS, SCAN_FORMATS } from '@/domain/scan';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { assemblePdf } from '@/services/scans/assemblePdf';
import { pageFileNames } from '@/services/scans/pageFileNames';
import { countOf } from '@/utils/wording';

import { choose, type Command, UsageError } from '../command';
import { findCorners, takePhotoIn } from '../photos';
import { reportFailure } from '../report';

const CROPS = ['auto', 'none'] as const;

function chooseFilters(list: string, pageCount: number) {
  const filters = list.split(',').map((name) => choose('filter', name, SCAN_FILTERS));
  if (filters.length === 1) return Array.from({ length: pageCount }, () => filters[0]);
  if (filters.length === pageCount) return filters;
  throw new UsageError(
    `--filter lists ${filters.length} filters for ${countOf(pageCount, 'page')}.`,
  );
}

export const scan: Command = {
  options: {
    format: SCAN_FORMATS.join('|'),
    filter: `${SCAN_FILTERS.join('|')},...`,
    crop: CROPS.join('|'),
    rotate: ROTATIONS.join('|'),
    script: SCRIPTS.join('|'),
  },
  flags: ['searchable'],
  resultFor: 'all files',
  configure(options, inputCount, flags) {
    const format = choose('format', options.format ?? DEFAULT_SETTINGS.defaultExport, SCAN_FORMATS);
    const filters = chooseFilters(options.filter ?? DEFAULT_FILTER, inputCount);
    const crop = choose('crop', options.crop ?? 'auto', CROPS);
    const rotation = choose('rotate', options.rotate ?? '0', ROTATIONS);
    const script = choose('script', options.script ?? DEFAULT_SCRIPT, SCRIPTS);
    const searchableIn = flags.includes('searchable') ? script : undefined;
    if (searchableIn && format !== 'pdf') throw new UsageError('Only a PDF can be --searchable.');

    return async (workbench, inputs) => {
      const { engine, task, freshPath } = workbench;
      const pages: SearchablePage[] = [];
      for (const [index, input] of inputs.entries()) {
        try {
          const photo = await takePhotoIn(workbench, input);
          const corners =
            crop === 'auto' ? await findCorners(workbench, photo.sourcePath) : WHOLE_PHOTO;
          const recipe = { ...photo, corners, rotation, filter: filters[index] };
          const print = await engine.prepareScanPage(
            recipe,
            { format, size: 'full' },
            freshPath(),
            task,
          );
          pages.push({ recipe, print });
        } catch (error) {
          reportFailure(input, error);
        }
      }
      if (pages.length === 0) return null;

      const paths = format === 'pdf' ? [freshPath()] : pages.map(({ print }) => print.path);
      const notes =
        format === 'pdf' ? await assemblePdf(engine, pages, searchableIn, paths[0], task) : [];
      for (const path of paths) {
        const { warning } = await engine.inspect(path);
        if (warning) throw new AppError('cannotSave', warning);
      }

      const names = pageFileNames(parse(inputs[0]).name, paths.length);
      const { extension } = FILE_KINDS[format];
      const files = paths.map((path, index) => ({
        path,
        fileName: `${names[index]}.${extension}`,
      }));
      return { outputs: await workbench.handOut(files), ...(notes.length > 0 && { notes }) };
    };
  },
};
