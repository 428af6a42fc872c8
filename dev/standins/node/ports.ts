import type { EnginePorts } from '@/domain/ports';

import { createFolderFiles } from './files';
import { packagedFonts } from './fonts';
import { loadNodeGraphics } from './graphics';
import { createNodePdfReader } from './pdfReader';
import { createNodePhotoCodec } from './photoCodec';
import { createNodeRecogniser } from './recogniser';

/** All that the engine needs under Node, with private storage in the folder `root`. */
export async function createNodeEnginePorts(root: string): Promise<EnginePorts> {
  const files = createFolderFiles(root);
  const graphics = await loadNodeGraphics();
  return {
    files,
    fonts: packagedFonts,
    graphics,
    photoCodec: createNodePhotoCodec(files, graphics),
    pdfReader: createNodePdfReader(files),
    recogniser: createNodeRecogniser(files),
  };
}
