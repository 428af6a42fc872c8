import type { FileFacts } from '@/domain/engine';
import { hasCode } from '@/domain/errors';
import { refuseBySigns, unsupported } from '@/domain/fileFormats';
import type { StoredPath } from '@/domain/ports/files';

import { openFileReader } from '../fileReader';
import type { InspectPorts } from './inspector';
import { inspectCompoundFile } from './office/compoundFile';
import { pdfInspector } from './pdf';
import { jpegInspector, pngInspector } from './pictures';
import {
  BINARY_SIGNATURES,
  COMPOUND_FILE_SIGNATURE,
  readOpening,
  ZIP_SIGNATURE,
} from './signatures';
import { inspectText } from './text';

/** The first match wins, so the strictest signatures come first. */
const INSPECTORS = [jpegInspector, pngInspector, pdfInspector];

export async function inspect(ports: InspectPorts, path: StoredPath): Promise<FileFacts> {
  const file = await openFileReader(ports.files, path);
  if (file.sizeBytes === 0) throw unsupported('empty');

  // Containers go first, as one may hold a PDF near its start.
  const opening = await readOpening(file);
  if (ZIP_SIGNATURE.test(opening)) {
    return (await import('./office/officePackage')).inspectPackage(file);
  }
  if (COMPOUND_FILE_SIGNATURE.test(opening)) return inspectCompoundFile(file);
  refuseBySigns(BINARY_SIGNATURES, opening);

  for (const { type, matches, open } of INSPECTORS) {
    if (!(await matches(file))) continue;
    try {
      return { type, ...(await open(ports, file)), warning: null };
    } catch (error) {
      if (!hasCode(error, 'cannotOpen')) throw error;
      return { type, pageCount: null, warning: error.reason };
    }
  }
  return inspectText(file);
}
