import type { PageSize } from '@/domain/geometry';

import { damagedPicture } from '../../image/pictureFormat';
import type { Device, Frame } from './device';
import type { Fields } from './fields';

// A metafile is stretched to its box. At about a page's width, patterns and rounding stay in scale.
const LONGEST_SIDE_PT = 500;

export type Player = (device: Device, fields: Fields) => void;

/** What differs between WMF and EMF. */
export interface MetafileFormat {
  matches(file: Uint8Array): boolean;
  frameOf(file: Uint8Array): Frame;
  /** Throws where the file is damaged or cut short. */
  records(file: Uint8Array): Iterable<{ type: number; record: Uint8Array }>;
  /** The length of a record's type and size. */
  headBytes: number;
  /** By the type of record. The others change nothing that shows. */
  players: Partial<Record<number, Player>>;
}

export function pageSizeFor(width: number, height: number): PageSize {
  if (!width || !height) throw damagedPicture();
  const scale = LONGEST_SIDE_PT / Math.max(Math.abs(width), Math.abs(height));
  return { widthPt: Math.abs(width) * scale, heightPt: Math.abs(height) * scale };
}

const [OPAQUE, ALTERNATE] = [2, 1];

/** Records that read alike in both formats, as a small number's first two bytes hold all of it. */
export const SETTERS = {
  background: (device, { color }) => device.set({ background: color() }),
  backgroundMode: (device, { word }) => device.set({ hasOpaqueBackground: word() === OPAQUE }),
  mix: (device, { word }) => device.set({ mix: word() }),
  fillMode: (device, { word }) => device.set({ isEvenOdd: word() === ALTERNATE }),
  textAlign: (device, { word }) => device.set({ textAlign: word() }),
  textColor: (device, { color }) => device.set({ textColor: color() }),
  save: (device) => device.save(),
  restore: (device, { short }) => device.restore(short()),
  deleteTool: (device, { word }) => void (device.tools[word()] &&= undefined),
} satisfies Record<string, Player>;
