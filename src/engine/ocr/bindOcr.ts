import type { OcrEngine } from '@/domain/ocr';

import type { Binder } from '../bind';
import { readPdfPages } from './readPdfPages';
import { readPhoto } from './readPhoto';
import { readScannedPage } from './readScannedPage';
import { writeText } from './writeText';

export const bindOcr = ({ bind, bindLazily }: Binder): OcrEngine => ({
  ocr: bind(readPhoto),
  readPdfPages: bind(readPdfPages),
  readScannedPage: bind(readScannedPage),
  makeSearchable: bindLazily(async () => (await import('./layer/makeSearchable')).makeSearchable),
  assembleSearchableScan: bindLazily(
    async () => (await import('./layer/assembleSearchableScan')).assembleSearchableScan,
  ),
  writeText: bind(writeText),
});
