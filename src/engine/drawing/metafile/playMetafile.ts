import type { DrawnPage, Picture } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { damagedPicture } from '../../image/pictureFormat';
import { createTypesetter } from '../../typeset/typesetter';
import type { Notes } from '../notes';
import { createDevice } from './device';
import { EMF } from './emf';
import { fieldsOf } from './fields';
import { WMF } from './wmf';

// An await costs Hermes as much as a small record does.
const RECORDS_PER_SLICE = 64;

const formatOf = (file: Uint8Array) => [EMF, WMF].find(({ matches }) => matches(file));

export const isMetafile = (file: Uint8Array) => !!formatOf(file);

/** A Windows metafile as a page of paths, text and pictures. Rejects one of which nothing can be drawn. */
export async function playMetafile(
  { fonts, notes }: { fonts: Fonts; notes?: Notes },
  picture: Picture,
  file: Uint8Array,
  task: Task,
): Promise<DrawnPage> {
  const format = formatOf(file);
  if (!format) throw damagedPicture();
  const frame = format.frameOf(file);
  const device = createDevice(frame, picture, createTypesetter(fonts, notes));
  let count = 0;
  for (const { type, record } of format.records(file)) {
    if (++count % RECORDS_PER_SLICE === 0) await task.checkpoint();
    try {
      format.players[type]?.(device, fieldsOf(record, format.headBytes));
    } catch {
      notes?.leftOut('damaged parts of pictures');
    }
  }
  if (device.items.length === 0) throw damagedPicture();
  return { widthPt: frame.widthPt, heightPt: frame.heightPt, items: device.items };
}
