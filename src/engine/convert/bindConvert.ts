import type { ConvertEngine } from '@/domain/convert';

import type { Binder } from '../bind';

export const CONVERTERS = {
  docx: async () => (await import('./word/wordToPdf')).wordToPdf,
  pptx: async () => (await import('./slides/slidesToPdf')).slidesToPdf,
  xlsx: async () => (await import('./sheet/workbookToPdf')).workbookToPdf,
  pdf: async () => (await import('./pdf/pdfToWord')).pdfToWord,
};

export const bindConvert = ({ bind }: Binder): ConvertEngine => ({
  convert: bind(async (ports, source, target, task) =>
    (await CONVERTERS[source.type]())(ports, source, target, task),
  ),
});
