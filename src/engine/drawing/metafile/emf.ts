import type { Matrix } from '@/domain/drawing';

import { hasTag, viewOf } from '../../image/bytes';
import { damagedPicture } from '../../image/pictureFormat';
import { boxOnto, compose, IDENTITY, scaling } from '../matrix';
import { joinPaths, rectPath, transformPath } from '../paths';
import { patternBrushOf } from './bitmaps';
import type { Device, Frame } from './device';
import { BOUNDS_BYTES, corners, decodeWide, DRAWING_PLAYERS, readDib } from './emfDrawing';
import { type Fields, fieldsOf } from './fields';
import { type MetafileFormat, pageSizeFor, type Player, SETTERS } from './format';
import { brushOf, readFont, stockTool, type Tool } from './tools';

const RECORD_HEAD_BYTES = 8;
const END = 14;
const [CLIP_AND, CLIP_COPY] = [1, 5];
const GEOMETRIC_PEN = 0x10000;
const [NULL_BRUSH, STOCK_NULL_PEN] = [1, 8];

const readMatrix = ({ float }: Fields): Matrix => [
  float(),
  float(),
  float(),
  float(),
  float(),
  float(),
];

/** The highest bit marks one of the system's own. */
const toolOf = ({ tools }: Device, handle: number) =>
  handle < 0 ? stockTool(handle & 0xff) : (tools[handle] ?? {});

const create =
  (read: (fields: Fields, device: Device) => Tool): Player =>
  (device, fields) => {
    device.tools[fields.long() & 0xffff] = read(fields, device);
  };

const createPatternBrush = (hasOwnColors: boolean) =>
  create((fields, device) => {
    fields.skip(4);
    return patternBrushOf(device, readDib(fields), hasOwnColors);
  });

const scaleExtent =
  (name: 'windowExtent' | 'viewportExtent'): Player =>
  (device, { long }) =>
    device.set({ [name]: device.state[name].map((side) => (side * long()) / long()) });

function readRegion(fields: Fields) {
  const count = fields.list(4, fields.long)[2];
  fields.skip(BOUNDS_BYTES);
  return joinPaths(fields.list(count, () => rectPath(corners(fields))));
}

const fillRegion =
  (hasOwnBrush: boolean): Player =>
  (device, fields) => {
    fields.skip(BOUNDS_BYTES + 4);
    const { brush } = hasOwnBrush ? toolOf(device, fields.long()) : device.state;
    const path = transformPath(readRegion(fields), device.toPage());
    device.add({ kind: 'path', path, fill: device.fillOf(brush) });
  };

const players: MetafileFormat['players'] = {
  ...DRAWING_PLAYERS,
  9: (device, { longPoint }) => device.set({ windowExtent: longPoint() }),
  10: (device, { longPoint }) => device.set({ windowOrigin: longPoint() }),
  11: (device, { longPoint }) => device.set({ viewportExtent: longPoint() }),
  12: (device, { longPoint }) => device.set({ viewportOrigin: longPoint() }),
  17: (device, { long }) => device.set({ mapMode: long() }),
  18: SETTERS.backgroundMode,
  19: SETTERS.fillMode,
  20: SETTERS.mix,
  22: SETTERS.textAlign,
  24: SETTERS.textColor,
  25: SETTERS.background,
  31: scaleExtent('viewportExtent'),
  32: scaleExtent('windowExtent'),
  33: SETTERS.save,
  34: SETTERS.restore,
  35: (device, fields) => device.set({ world: readMatrix(fields) }),
  36(device, fields) {
    const [given, { world }] = [readMatrix(fields), device.state];
    const results = [IDENTITY, compose(given, world), compose(world, given), given];
    device.set({ world: results[fields.long() - 1] ?? world });
  },
  57: (device, { long }) => device.set({ areArcsClockwise: long() === 2 }),

  29: (device, fields) => device.clipOutBox(corners(fields)),
  30: (device, fields) => device.clipToBox(corners(fields)),
  67(device, { long }) {
    const [path, mode] = [device.takePath(), long()];
    if (mode === CLIP_COPY) device.set({ clips: [path] });
    else if (mode === CLIP_AND) device.clipTo(path);
  },
  75(device, fields) {
    const [sizeBytes, mode] = fields.longPoint();
    if (mode === CLIP_COPY) device.set({ clips: [] });
    if (sizeBytes > 0 && (mode === CLIP_COPY || mode === CLIP_AND)) {
      device.clipTo(transformPath(readRegion(fields), device.frame.toPage));
    }
  },
  71: fillRegion(true),
  74: fillRegion(false),

  37: (device, { long }) => device.set(toolOf(device, long())),
  38: create(({ long, longPoint, color }) => ({
    pen: { style: long(), width: longPoint()[0], color: color() },
  })),
  39: create(({ long, color }) => brushOf(long(), color(), long())),
  40: SETTERS.deleteTool,
  82: create((fields) => readFont(fields, fields.long, decodeWide)),
  93: createPatternBrush(false),
  94: createPatternBrush(true),
  95: create(({ list, long, color }) => {
    const [style, width, brushStyle] = list(7, long).slice(4);
    if (brushStyle === NULL_BRUSH) return stockTool(STOCK_NULL_PEN);
    return { pen: { style, width: style & GEOMETRIC_PEN ? width : 0, color: color() } };
  }),
};

function* records(file: Uint8Array) {
  const view = viewOf(file);
  for (let at = 0; ;) {
    const [type, size] = [view.getUint32(at, true), view.getUint32(at + 4, true)];
    if (type === END) return;
    if (size < RECORD_HEAD_BYTES) throw damagedPicture();
    yield { type, record: file.subarray(at, (at += size)) };
  }
}

/** The header gives the picture's frame in hundredths of a millimetre, on a device of a stated size. */
function frameOf(file: Uint8Array): Frame {
  const header = fieldsOf(file, RECORD_HEAD_BYTES + BOUNDS_BYTES);
  const frame = corners(header);
  header.skip(32);
  const [pixels, millimetres] = header.list(2, header.longPoint);
  const [x, y] = [pixels[0] / millimetres[0], pixels[1] / millimetres[1]];
  const size = pageSizeFor(frame.widthPt, frame.heightPt);
  const toPage = compose(
    scaling(100 / x, 100 / y),
    boxOnto(frame, { ...size, leftPt: 0, topPt: 0 }),
  );
  return { ...size, toPage, mapping: { pixelsPerMm: [x, y] } };
}

export const EMF: MetafileFormat = {
  matches: (file) => hasTag(file, 0, '\x01\0\0\0') && hasTag(file, 40, ' EMF'),
  frameOf,
  records,
  headBytes: RECORD_HEAD_BYTES,
  players,
};
