import type { Point } from '@/domain/drawing';

import { hasTag, viewOf } from '../../image/bytes';
import { damagedPicture } from '../../image/pictureFormat';
import { IDENTITY } from '../matrix';
import { createPath, ellipsePath, rectPath } from '../paths';
import { COPY_SOURCE, copyBitmap, fillBox, patternBrushOf } from './bitmaps';
import type { Device, Frame } from './device';
import { splitDib } from './dib';
import { boxAt, boxBetween, type Fields, fieldsOf } from './fields';
import { type MetafileFormat, pageSizeFor, type Player, SETTERS } from './format';
import { MAP_ANISOTROPIC } from './mapping';
import { addArc, readFigures, roundedRectPath } from './shapes';
import { CLIPS_TO_BOX, decodeAnsi, drawText, FILLS_BOX } from './text';
import { brushOf, readFont, stockTool, type Tool } from './tools';

const PLACEABLE_KEY = '\xd7\xcd\xc6\x9a';
const [PLACEABLE_BYTES, HEADER_BYTES, RECORD_HEAD_BYTES] = [22, 18, 6];
const [END, SET_WINDOW_EXTENT] = [0, 0x20c];
const [GREY_BRUSH, TWO_COLOR_BRUSH] = [2, 3];

/** Most records store their numbers last first. */
function point({ short }: Fields): Point {
  const y = short();
  return [short(), y];
}

function corners(fields: Fields) {
  const end = point(fields);
  return boxBetween(point(fields), end);
}

function sizedBox(fields: Fields) {
  const size = point(fields);
  return boxAt(point(fields), size);
}

/** A tool takes the first free place, and holds it even if its record cannot be read. */
const create =
  (read: (fields: Fields, device: Device) => Tool): Player =>
  (device, fields) => {
    const free = device.tools.indexOf(undefined);
    const place = free < 0 ? device.tools.length : free;
    device.tools[place] = {};
    device.tools[place] = read(fields, device);
  };

const arc =
  (kind: 'open' | 'chord' | 'pie'): Player =>
  (device, fields) => {
    const [to, from] = [point(fields), point(fields)];
    // It runs anticlockwise on the page, whichever way the drawing's axes run.
    const [across, , , down] = device.toPage();
    const part = { from, to, box: corners(fields), isClockwise: across * down < 0 };
    device.shape(addArc(createPath(), part, kind).build(), kind !== 'open');
  };

const scaleExtent =
  (name: 'windowExtent' | 'viewportExtent'): Player =>
  (device, { list, short }) => {
    const [yUnder, yOver, xUnder, xOver] = list(4, short);
    const [x, y] = device.state[name];
    device.set({ [name]: [(x * xOver) / xUnder, (y * yOver) / yUnder] });
  };

const blit =
  (isStretched: boolean, countsStoredRows = false): Player =>
  (device, fields) => {
    // The high byte of a record's type is its number of words when it holds no bitmap.
    const hasBitmap = fields.record.length > RECORD_HEAD_BYTES + 2 * fields.record[5];
    const operation = fields.long();
    if (countsStoredRows) fields.skip(2);
    const size = isStretched ? point(fields) : undefined;
    const origin = point(fields);
    if (!hasBitmap) fields.skip(2);
    const target = sizedBox(fields);
    if (!hasBitmap) return fillBox(device, target, operation);
    const source = boxAt(origin, size ?? [target.widthPt, target.heightPt]);
    copyBitmap(device, {
      dib: splitDib(fields.bytes()),
      target,
      source,
      operation,
      countsStoredRows,
    });
  };

function readString({ state }: Device, fields: Fields, length: number) {
  const text = decodeAnsi(fields.bytes(length), state.font.charset);
  fields.skip(length % 2);
  return text;
}

const players: MetafileFormat['players'] = {
  0x01e: SETTERS.save,
  0x102: SETTERS.backgroundMode,
  0x104: SETTERS.mix,
  0x106: SETTERS.fillMode,
  0x127: SETTERS.restore,
  0x12e: SETTERS.textAlign,
  0x1f0: SETTERS.deleteTool,
  0x201: SETTERS.background,
  0x209: SETTERS.textColor,
  0x20b: (device, fields) => device.set({ windowOrigin: point(fields) }),
  [SET_WINDOW_EXTENT]: (device, fields) => device.set({ windowExtent: point(fields) }),
  0x20f(device, fields) {
    const [[x, y], [byX, byY]] = [device.state.windowOrigin, point(fields)];
    device.set({ windowOrigin: [x + byX, y + byY] });
  },
  0x410: scaleExtent('windowExtent'),
  0x412: scaleExtent('viewportExtent'),
  0x415: (device, fields) => device.clipOutBox(corners(fields)),
  0x416: (device, fields) => device.clipToBox(corners(fields)),
  0x12c: (device) => device.set({ clips: [] }),

  0x12d: (device, { word }) => device.set(device.tools[word()] ?? {}),
  // A palette, a region, and a pattern in a device's own coding.
  0x0f7: create(() => ({})),
  0x6ff: create(() => ({})),
  0x1f9: create(() => stockTool(GREY_BRUSH)),
  0x142: create(({ shortPoint, bytes }, device) => {
    const [style] = shortPoint();
    return patternBrushOf(device, splitDib(bytes()), style !== TWO_COLOR_BRUSH);
  }),
  0x2fa: create(({ word, shortPoint, color }) => ({
    pen: { style: word(), width: shortPoint()[0], color: color() },
  })),
  0x2fb: create((fields) => readFont(fields, fields.short, decodeAnsi)),
  0x2fc: create(({ word, color }) => brushOf(word(), color(), word())),

  0x213: (device, fields) => device.drawOn((path) => path.lineTo(...point(fields))),
  0x214: (device, fields) => device.moveTo(point(fields)),
  0x324: (device, fields) =>
    device.shape(readFigures(fields, [fields.word()], fields.shortPoint, true), true),
  0x325: (device, fields) =>
    device.shape(readFigures(fields, [fields.word()], fields.shortPoint, false), false),
  0x538(device, fields) {
    const counts = fields.list(fields.word(), fields.word);
    device.shape(readFigures(fields, counts, fields.shortPoint, true), true);
  },
  0x418: (device, fields) => device.shape(ellipsePath(corners(fields)), true),
  0x41b: (device, fields) => device.shape(rectPath(corners(fields)), true),
  0x61c(device, fields) {
    const corner = point(fields);
    device.shape(roundedRectPath(corners(fields), corner), true);
  },
  0x817: arc('open'),
  0x81a: arc('pie'),
  0x830: arc('chord'),

  0x61d(device, fields) {
    const operation = fields.long();
    fillBox(device, sizedBox(fields), operation);
  },
  0x940: blit(false),
  0xb41: blit(true),
  0xf43: blit(true, true),
  0xd33(device, fields) {
    fields.skip(6);
    const [origin, target] = [point(fields), sizedBox(fields)];
    const source = boxAt(origin, [target.widthPt, target.heightPt]);
    copyBitmap(device, { dib: splitDib(fields.bytes()), target, source, operation: COPY_SOURCE });
  },

  0x521(device, fields) {
    const text = readString(device, fields, fields.word());
    drawText(device, { text, at: point(fields), options: 0 });
  },
  0xa32(device, fields) {
    const [at, length, options] = [point(fields), fields.word(), fields.word()];
    const hasBox = options & (FILLS_BOX | CLIPS_TO_BOX);
    const box = hasBox ? boxBetween(fields.shortPoint(), fields.shortPoint()) : undefined;
    const text = readString(device, fields, length);
    const rest = fieldsOf(fields.bytes(), 0);
    const steps = rest.record.length >= 2 * length ? rest.list(length, rest.short) : undefined;
    drawText(device, { text, at, steps, options, box });
  },
};

const headerOffsetOf = (file: Uint8Array) => (hasTag(file, 0, PLACEABLE_KEY) ? PLACEABLE_BYTES : 0);

function* records(file: Uint8Array) {
  const view = viewOf(file);
  for (let at = headerOffsetOf(file) + HEADER_BYTES; at !== file.length;) {
    const [size, type] = [2 * view.getUint32(at, true), view.getUint16(at + 4, true)];
    if (type === END) return;
    if (size < RECORD_HEAD_BYTES) throw damagedPicture();
    yield { type, record: file.subarray(at, (at += size)) };
  }
}

/** The drawing's window fills the page. Until a record sets one, it is the header's box. */
function frameOf(file: Uint8Array): Frame {
  const header = fieldsOf(file, 6);
  const box = headerOffsetOf(file) ? boxBetween(header.shortPoint(), header.shortPoint()) : null;
  let windowExtent: Point = [box?.widthPt ?? 0, box?.heightPt ?? 0];
  for (const { type, record } of records(file)) {
    if (windowExtent.every(Boolean)) break;
    if (type === SET_WINDOW_EXTENT) windowExtent = point(fieldsOf(record, RECORD_HEAD_BYTES));
  }
  const size = pageSizeFor(...windowExtent);
  return {
    ...size,
    toPage: IDENTITY,
    mapping: {
      mapMode: MAP_ANISOTROPIC,
      windowOrigin: [box?.leftPt ?? 0, box?.topPt ?? 0],
      windowExtent,
      viewportExtent: [size.widthPt, size.heightPt],
    },
  };
}

export const WMF: MetafileFormat = {
  matches: (file) =>
    [PLACEABLE_KEY, '\x01\0\t\0', '\x02\0\t\0'].some((tag) => hasTag(file, 0, tag)),
  frameOf,
  records,
  headBytes: RECORD_HEAD_BYTES,
  players,
};
