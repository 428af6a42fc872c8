import type { FileFacts } from '@/domain/engine';
import { AppError, hasCode } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';

import { openFileReader } from '../fileReader';
import type { InspectPorts } from './inspector';
import { pdfInspector } from './pdf';
import { jpegInspector, pngInspector } from './pictures';

/** The first match wins, so the strictest signatures come first. */
const INSPECTORS = [jpegInspector, pngInspector, pdfInspector];

export async function inspect(ports: InspectPorts, path: StoredPath): Promise<FileFacts> {
  const file = await openFileReader(ports.files, path);
  for (const { type, matches, open } of INSPECTORS) {
    if (!(await matches(file))) continue;
    try {
      return { type, ...(await open(ports, file)), warning: null };
    } catch (error) {
      if (!hasCode(error, 'cannotOpen')) throw error;
      return { type, pageCount: null, warning: error.reason };
    }
  }
  const reason = file.sizeBytes === 0 ? 'The file is empty.' : 'It is not a PDF, JPEG or PNG file.';
  throw new AppError('unsupportedType', reason);
}
