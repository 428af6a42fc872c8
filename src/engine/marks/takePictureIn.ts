import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';

import { openFileReader } from '../fileReader';
import { failAsDamaged } from '../image/pictureFormat';
import { readPictureHeader } from '../image/pictureHeader';
import { takePhotoIn } from '../image/takePhotoIn';
import { withScratchFile } from '../scratchFile';

// 200 dpi even for a picture that fills an A4 page.
const SIDE_PX = 2400;
const JPEG_QUALITY = 0.85;

export const takePictureIn = (
  ports: Pick<EnginePorts, 'files' | 'photoCodec'>,
  input: StoredPath,
  target: StoredPath,
): Promise<PixelSize> =>
  withScratchFile(ports.files, async (checked) => {
    const { files, photoCodec } = ports;
    const size = await takePhotoIn(ports, input, checked);
    if (Math.max(size.widthPx, size.heightPx) <= SIDE_PX) {
      await files.move(checked, target);
      return size;
    }
    const { isSurelyOpaque } = await readPictureHeader(await openFileReader(files, checked));
    const format = isSurelyOpaque ? 'jpeg' : 'png';
    return photoCodec
      .recode(checked, target, { maxSidePx: SIDE_PX, format, quality: JPEG_QUALITY })
      .catch(failAsDamaged);
  });
