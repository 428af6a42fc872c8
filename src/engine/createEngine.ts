import type { Engine } from '@/domain/engine';
import { toAppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';

import { reducePhoto } from './image/reducePhoto';
import { takePhotoIn } from './image/takePhotoIn';
import { inspect } from './inspect/inspect';
import { detectCorners } from './scan/detect/detectCorners';
import { estimateScanPage } from './scan/estimateScanPage';
import { prepareScanPage } from './scan/prepareScanPage';
import { previewScanPage } from './scan/previewScanPage';
import { makeThumbnail } from './thumbnail';

export function createEngine(ports: EnginePorts): Engine {
  const bind =
    <Args extends unknown[], Result>(run: (ports: EnginePorts, ...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      try {
        return await run(ports, ...args);
      } catch (error) {
        throw toAppError(error);
      }
    };

  return {
    takePhotoIn: bind(takePhotoIn),
    reducePhoto: bind(reducePhoto),
    detectCorners: bind(detectCorners),
    previewScanPage: bind(previewScanPage),
    prepareScanPage: bind(prepareScanPage),
    estimateScanPage,
    // pdf-lib is large, so it loads on first use and not at start-up.
    assembleScanPdf: bind(async (...args) =>
      (await import('./pdf/assembleScanPdf')).assembleScanPdf(...args),
    ),
    inspect: bind(inspect),
    openPdf: bind(({ pdfReader }, path) => pdfReader.open(path)),
    makeThumbnail: bind(makeThumbnail),
  };
}
