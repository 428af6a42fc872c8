import { gunzipSync } from 'fflate';

import type { DrawnPage, Picture } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { hasTag, readerOf, viewOf } from '../../image/bytes';
import { damagedPicture } from '../../image/pictureFormat';
import { readPictureHeader } from '../../image/pictureHeader';
import { isMetafile, playMetafile } from '../metafile/playMetafile';
import type { Notes } from '../notes';
import type { Raster } from './raster';

// No real metafile comes near it, and gzip can unpack to a thousand times its size.
const LARGEST_UNPACKED_BYTES = 64 * 1024 * 1024;

/** EMZ and WMZ files are gzipped. */
function unpacked(file: Uint8Array): Uint8Array {
  if (!hasTag(file, 0, '\x1f\x8b')) return file;
  const sizeBytes = viewOf(file).getUint32(file.length - 4, true);
  if (sizeBytes > LARGEST_UNPACKED_BYTES) throw damagedPicture();
  return gunzipSync(file, { out: new Uint8Array(sizeBytes) });
}

/** Types a picture's file by its content: a metafile becomes a drawing. Rejects what it cannot read. */
export async function openPicture(
  { fonts, notes }: { fonts: Fonts; notes?: Notes },
  picture: Picture,
  stored: Uint8Array,
  task: Task,
): Promise<Raster | DrawnPage> {
  const file = unpacked(stored);
  if (isMetafile(file)) return playMetafile({ fonts, notes }, picture, file, task);
  if (hasTag(file, 0, 'II*\0') || hasTag(file, 0, 'MM\0*')) {
    const { decodeTiff } = await import('./tiff');
    await task.giveWay();
    return decodeTiff(file);
  }
  const { format, widthPx, heightPx } = await readPictureHeader(readerOf(file));
  return { file, format, widthPx, heightPx };
}
