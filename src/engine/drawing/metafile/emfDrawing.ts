// The records of an enhanced metafile that draw.
import type { Drawn, Point } from '@/domain/drawing';

import { colorOf } from '../colors';
import { createPath, ellipsePath, polylinePath, rectPath } from '../paths';
import { type Copy, COPY_SOURCE, copyBitmap, fillBox } from './bitmaps';
import type { Device } from './device';
import { type Dib, withStraightAlpha } from './dib';
import { boxAt, boxBetween, type Fields, fieldsOf } from './fields';
import type { MetafileFormat, Player } from './format';
import { addArc, addCurves, readFigures, roundedRectPath } from './shapes';
import { decodeAnsi, drawText } from './text';

export const BOUNDS_BYTES = 16;
const [HAS_NO_BOX, HAS_SMALL_CHARACTERS, STEPS_DOWN_TOO] = [0x100, 0x200, 0x2000];
const SHADES_DOWN = 1;

export const corners = ({ longPoint }: Fields) => boxBetween(longPoint(), longPoint());

export const decodeWide = (bytes: Uint8Array) => new TextDecoder('utf-16le').decode(bytes);

export function readDib({ record, list, long }: Fields): Dib {
  const [headAt, headBytes, bitsAt, bitsBytes] = list(4, long);
  return {
    head: record.subarray(headAt, headAt + headBytes),
    bits: record.subarray(bitsAt, bitsAt + bitsBytes),
  };
}

type PointsPlayer = (device: Device, fields: Fields, point: () => Point) => void;

const figures =
  (isSeveral: boolean, isClosed: boolean): PointsPlayer =>
  (device, fields, point) => {
    const counts = fields.list(isSeveral ? fields.longPoint()[0] : 1, fields.long);
    device.shape(readFigures(fields, counts, point, isClosed), isClosed);
  };

/** In the order of their types, which come once for points of 32 bits and once for those of 16. */
const POINTS_PLAYERS: PointsPlayer[] = [
  (device, { list, long }, point) => {
    const [first, ...rest] = list(long(), point);
    device.shape(addCurves(createPath().moveTo(...first), rest).build(), false);
  },
  figures(false, true),
  figures(false, false),
  (device, { list, long }, point) => device.drawOn((path) => addCurves(path, list(long(), point))),
  (device, { list, long }, point) =>
    device.drawOn((path) => list(long(), () => path.lineTo(...point()))),
  figures(true, false),
  figures(true, true),
];

const pointsPlayers = (firstType: number, size: 'longPoint' | 'shortPoint') =>
  Object.fromEntries(
    POINTS_PLAYERS.map((play, index): [number, Player] => [
      firstType + index,
      (device, fields) => {
        fields.skip(BOUNDS_BYTES);
        play(device, fields, fields[size]);
      },
    ]),
  );

const readArc = ({ state }: Device, fields: Fields) => ({
  box: corners(fields),
  from: fields.longPoint(),
  to: fields.longPoint(),
  isClockwise: state.areArcsClockwise,
});

const arc =
  (kind: 'open' | 'chord' | 'pie'): Player =>
  (device, fields) =>
    device.shape(addArc(createPath(), readArc(device, fields), kind).build(), kind !== 'open');

/** `vary` reads the field that holds a plain copy's raster operation. */
const blit =
  (isStretched: boolean, vary = (operation: number): Partial<Copy> => ({ operation })): Player =>
  (device, fields) => {
    fields.skip(BOUNDS_BYTES);
    const [at, size] = [fields.longPoint(), fields.longPoint()];
    const [manner, origin] = [fields.long(), fields.longPoint()];
    // The source's matrix, background and use of colours.
    fields.skip(32);
    const [dib, target] = [readDib(fields), boxAt(at, size)];
    if (dib.head.length === 0) return fillBox(device, target, manner);
    const source = boxAt(origin, isStretched ? fields.longPoint() : size);
    copyBitmap(device, { dib, target, source, operation: COPY_SOURCE, ...vary(manner) });
  };

const copyDib =
  (isStretched: boolean): Player =>
  (device, fields) => {
    fields.skip(BOUNDS_BYTES);
    const [at, origin, size] = fields.list(3, fields.longPoint);
    const dib = readDib(fields);
    const operation = isStretched ? fields.longPoint()[1] : COPY_SOURCE;
    const target = boxAt(at, isStretched ? fields.longPoint() : size);
    copyBitmap(device, {
      dib,
      target,
      source: boxAt(origin, size),
      operation,
      countsStoredRows: true,
    });
  };

const textOut =
  (isWide: boolean): Player =>
  (device, fields) => {
    // The graphics mode and two scales come first.
    fields.skip(BOUNDS_BYTES + 12);
    const at = fields.longPoint();
    const [length, textAt, options] = fields.list(3, fields.long);
    const box = options & HAS_NO_BOX ? undefined : corners(fields);
    const stepsAt = fields.long();
    const bytes = fields.record.subarray(textAt, textAt + length * (isWide ? 2 : 1));
    const text = isWide ? decodeWide(bytes) : decodeAnsi(bytes, device.state.font.charset);
    const { list, long, longPoint } = fieldsOf(fields.record, stepsAt);
    const step = options & STEPS_DOWN_TOO ? () => longPoint()[0] : long;
    drawText(device, { text, at, steps: stepsAt ? list(length, step) : undefined, options, box });
  };

const smallTextOut: Player = (device, fields) => {
  const [at, [length, options]] = fields.list(2, fields.longPoint);
  fields.skip(12);
  const box = options & HAS_NO_BOX ? undefined : corners(fields);
  const codes = fields.list(length, options & HAS_SMALL_CHARACTERS ? fields.byte : fields.word);
  drawText(device, {
    text: codes.map((code) => String.fromCharCode(code)).join(''),
    at,
    options,
    box,
  });
};

/** A shaded triangle is drawn as if it shaded from its first corner to its last. */
const gradientFill: Player = (device, { skip, list, long, longPoint, word }) => {
  skip(BOUNDS_BYTES);
  const [vertexCount, shapeCount, mode] = list(3, long);
  const vertices = list(vertexCount, () => {
    const [at, [red, green, blue]] = [longPoint(), list(4, word)];
    return { at, color: device.tint(colorOf(red >> 8, green >> 8, blue >> 8)) };
  });
  const items = list(shapeCount, (): Drawn => {
    const own = list(mode > SHADES_DOWN ? 3 : 2, () => vertices[long()]);
    const [first, last] = [own[0], own[own.length - 1]];
    const [from, end] = [first.at, last.at];
    const stops = [first, last].map(({ color }, offset) => ({ offset, color }));
    if (mode > SHADES_DOWN) {
      const path = polylinePath(
        own.map(({ at }) => at),
        true,
      );
      return { kind: 'path', path, fill: { kind: 'linear', from, to: end, stops } };
    }
    const to: Point = mode === SHADES_DOWN ? [from[0], end[1]] : [end[0], from[1]];
    return {
      kind: 'path',
      path: rectPath(boxBetween(from, end)),
      fill: { kind: 'linear', from, to, stops },
    };
  });
  device.add({ kind: 'group', matrix: device.toPage(), items });
};

export const DRAWING_PLAYERS: MetafileFormat['players'] = {
  ...pointsPlayers(2, 'longPoint'),
  ...pointsPlayers(85, 'shortPoint'),
  27: (device, { longPoint }) => device.moveTo(longPoint()),
  42: (device, fields) => device.shape(ellipsePath(corners(fields)), true),
  43: (device, fields) => device.shape(rectPath(corners(fields)), true),
  44: (device, fields) => device.shape(roundedRectPath(corners(fields), fields.longPoint()), true),
  45: arc('open'),
  46: arc('chord'),
  47: arc('pie'),
  54: (device, { longPoint }) => device.drawOn((path) => path.lineTo(...longPoint())),
  55: (device, fields) => device.drawOn((path) => addArc(path, readArc(device, fields), 'open')),

  59: (device) => device.beginPath(),
  60: (device) => device.endPath(),
  61: (device) => device.closeFigure(),
  62: (device) => device.paint(device.takePath(), true, false),
  63: (device) => device.paint(device.takePath(), true, true),
  64: (device) => device.paint(device.takePath(), false, true),
  68: (device) => device.endPath(),

  76: blit(false),
  77: blit(true),
  78: blit(false, () => ({})),
  80: copyDib(false),
  81: copyDib(true),
  114: blit(true, (blend) => ({
    alpha: ((blend >> 16) & 0xff) / 255,
    convert: blend >> 24 ? withStraightAlpha : undefined,
  })),
  116: blit(true, (key) => ({
    clearColor: colorOf(key & 0xff, (key >> 8) & 0xff, (key >> 16) & 0xff),
  })),
  118: gradientFill,

  83: textOut(false),
  84: textOut(true),
  108: smallTextOut,
};
