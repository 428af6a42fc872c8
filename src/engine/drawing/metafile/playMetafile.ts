import type { DrawnPage, Picture } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { findTag } from '../../image/bytes';
import { damagedPicture, nullIfUnreadable } from '../../image/pictureFormat';
import { createTypesetter } from '../../typeset/typesetter';
import type { Notes } from '../notes';
import { createDevice, type Device } from './device';
import { EMF } from './emf';
import { fieldsOf } from './fields';
import type { MetafileFormat } from './format';
import { WMF } from './wmf';

// An await costs Hermes as much as a small record does.
const RECORDS_PER_SLICE = 64;

const formatOf = (file: Uint8Array) => [EMF, WMF].find(({ matches }) => matches(file));

export const isMetafile = (file: Uint8Array) => !!formatOf(file);

/** False if a record could not be read. */
async function playRecords(format: MetafileFormat, file: Uint8Array, device: Device, task: Task) {
  let [count, isWhole] = [0, true];
  for (const { type, record } of format.records(file)) {
    if (++count % RECORDS_PER_SLICE === 0) await task.checkpoint();
    try {
      format.players[type]?.(device, fieldsOf(record, format.headBytes));
    } catch {
      isWhole = false;
    }
  }
  return isWhole;
}

/** A Windows metafile as a page of paths, text and pictures. Of a damaged one it gives what it can. */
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
  const isWhole = await playRecords(format, file, device, task).catch(nullIfUnreadable);
  // Some pictures are meant to be blank. EMF+ is not read, but nearly always comes with plain records.
  if (device.items.length === 0 && (!isWhole || findTag(file, 'EMF+') >= 0)) throw damagedPicture();
  if (!isWhole) notes?.leftOut('damaged parts of pictures');
  return { widthPt: frame.widthPt, heightPt: frame.heightPt, items: device.items };
}
