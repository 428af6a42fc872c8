import type { FileReader } from '../fileReader';
import { checkJpegEnd, JPEG } from '../image/jpeg';
import type { PictureFormat } from '../image/pictureFormat';
import { readPictureHeader, SIGNATURE_BYTES } from '../image/pictureHeader';
import { checkPngEnd, PNG } from '../image/png';
import type { Inspector } from './inspector';

const pictureInspector = (
  type: 'jpeg' | 'png',
  format: PictureFormat,
  checkEnd: (file: FileReader) => Promise<void>,
): Inspector => ({
  type,
  matches: async (file) => format.matches(await file.read(0, SIGNATURE_BYTES)),
  async open(_ports, file) {
    await readPictureHeader(file);
    await checkEnd(file);
    return { pageCount: null };
  },
});

export const jpegInspector = pictureInspector('jpeg', JPEG, checkJpegEnd);
export const pngInspector = pictureInspector('png', PNG, checkPngEnd);
