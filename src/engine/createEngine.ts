import type { Engine } from '@/domain/engine';
import type { EnginePorts } from '@/domain/ports';

import { createBinder } from './bind';
import { bindConvert } from './convert/bindConvert';
import { reducePhoto } from './image/reducePhoto';
import { takePhotoIn } from './image/takePhotoIn';
import { inspect } from './inspect/inspect';
import { bindMarks } from './marks/bindMarks';
import { bindOcr } from './ocr/bindOcr';
import { bindOffice } from './office/bindOffice';
import { detectCorners } from './scan/detect/detectCorners';
import { estimateScanPage } from './scan/estimateScanPage';
import { prepareScanPage } from './scan/prepareScanPage';
import { previewScanPage } from './scan/previewScanPage';
import { bindTextFile } from './textFile/bindTextFile';
import { makeThumbnail } from './thumbnail';

export function createEngine(ports: EnginePorts): Engine {
  const binder = createBinder(ports);
  const { bind, bindLazily } = binder;

  return {
    takePhotoIn: bind(takePhotoIn),
    reducePhoto: bind(reducePhoto),
    detectCorners: bind(detectCorners),
    previewScanPage: bind(previewScanPage),
    prepareScanPage: bind(prepareScanPage),
    estimateScanPage,
    assembleScanPdf: bindLazily(
      async () => (await import('./pdf/assembleScanPdf')).assembleScanPdf,
    ),
    merge: bindLazily(async () => (await import('./pdf/pages/merge')).merge),
    split: bindLazily(async () => (await import('./pdf/pages/split')).split),
    compress: bindLazily(async () => (await import('./pdf/compress/compress')).compress),
    imagesToPdf: bindLazily(async () => (await import('./pdf/imagesToPdf')).imagesToPdf),
    inspect: bind(inspect),
    openPdf: bind(({ pdfReader }, path) => pdfReader.open(path)),
    makeThumbnail: bind(makeThumbnail),
    ...bindTextFile(binder),
    ...bindMarks(binder),
    ...bindOcr(binder),
    ...bindOffice(binder),
    ...bindConvert(binder),
  };
}
