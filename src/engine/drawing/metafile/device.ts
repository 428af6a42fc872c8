import type { Box, Color, Drawn, Fill, Matrix, Path, Picture, Point } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';

import type { Typesetter } from '../../typeset/typesetter';
import { BLACK, colorOf, rgbOf, WHITE } from '../colors';
import { compose, IDENTITY } from '../matrix';
import {
  boundsOf,
  createPath,
  joinPaths,
  type PathBuilder,
  rectPath,
  transformPath,
} from '../paths';
import { MAP_PIXELS, type Mapping, matrixOfMapping } from './mapping';
import { createSheet } from './sheet';
import { CLEAR, FIRST_TOOLS, strokeOf, type Tool, type Tools } from './tools';

// How a pen or brush mixes with what lies under it. Every other way is taken for a plain copy.
const [MIX_BLACK, MIX_INVERT, MIX_XOR, MIX_AND, MIX_NOTHING, MIX_COPY, MIX_WHITE] = [
  1, 6, 7, 9, 11, 13, 16,
];

export interface DeviceState extends Mapping, Tools {
  world: Matrix;
  textColor: Color;
  background: Color;
  hasOpaqueBackground: boolean;
  textAlign: number;
  isEvenOdd: boolean;
  areArcsClockwise: boolean;
  mix: number;
  position: Point;
  /** On the page. */
  clips: readonly Path[];
}

export interface Frame extends PageSize {
  /** From the device's pixels to the page. */
  toPage: Matrix;
  mapping: Partial<Mapping>;
}

const FIRST_STATE: DeviceState = {
  ...FIRST_TOOLS,
  mapMode: MAP_PIXELS,
  windowOrigin: [0, 0],
  windowExtent: [1, 1],
  viewportOrigin: [0, 0],
  viewportExtent: [1, 1],
  pixelsPerMm: [1, 1],
  world: IDENTITY,
  textColor: BLACK,
  background: WHITE,
  hasOpaqueBackground: true,
  textAlign: 0,
  isEvenOdd: true,
  areArcsClockwise: false,
  mix: MIX_COPY,
  position: [0, 0],
  clips: [],
};

export type Device = ReturnType<typeof createDevice>;

/** As much of Windows' device context as a metafile's records need. It draws in page items. */
export function createDevice(frame: Frame, picture: Picture, typesetter: Typesetter) {
  const state: DeviceState = { ...FIRST_STATE, ...frame.mapping };
  const saved: DeviceState[] = [];
  const sheet = createSheet();
  let matrix: Matrix | null = null;
  // Between the records that begin and end a path, shapes are gathered instead of drawn.
  let figures: Path[] = [];
  let isGathering = false;

  const toPage = () => (matrix ??= compose(state.world, matrixOfMapping(state), frame.toPage));

  function tint(color: Color): Color {
    const { colorMatrix: m } = picture;
    if (!m) return color;
    const [r, g, b] = rgbOf(color);
    const part = (at: number) =>
      255 * (m[at] * r + m[at + 1] * g + m[at + 2] * b + m[at + 3] + m[at + 4]);
    return colorOf(part(0), part(5), part(10));
  }

  function inkOf(color: Color): Color | undefined {
    if (state.mix === MIX_AND && color === WHITE) return undefined;
    return tint(state.mix === MIX_BLACK ? BLACK : state.mix === MIX_WHITE ? WHITE : color);
  }

  function fillOf(brush: Fill | undefined): Fill | undefined {
    if (typeof brush === 'string') return inkOf(brush);
    const isBacked =
      brush?.kind === 'pattern' && brush.background === CLEAR && state.hasOpaqueBackground;
    return isBacked ? { ...brush, background: state.background } : brush;
  }

  const add = (item: Drawn, isInverted = false) =>
    isInverted ? sheet.invert(item) : sheet.add(item, state.clips);

  /** The path is on the page. */
  function paint(path: Path, isFilled: boolean, isStroked: boolean) {
    if (state.mix === MIX_NOTHING || state.mix === MIX_INVERT) return;
    const [a, b] = toPage();
    const color = isStroked && inkOf(state.pen.color);
    const stroke = color ? strokeOf({ ...state.pen, color }, Math.hypot(a, b)) : undefined;
    const fill = isFilled ? fillOf(state.brush) : undefined;
    const item = { kind: 'path', path, fill, stroke, isEvenOdd: state.isEvenOdd } as const;
    if (fill || stroke) add(item, state.mix === MIX_XOR);
  }

  /** The path is in the drawing's own units. */
  function shape(path: Path, isFilled: boolean) {
    if (isGathering) figures.push(transformPath(path, toPage()));
    else paint(transformPath(path, toPage()), isFilled, true);
  }

  function set(change: Partial<DeviceState>) {
    Object.assign(state, change);
    matrix = null;
  }

  const clipTo = (path: Path) => void (state.clips = [...state.clips, path]);

  return {
    frame,
    picture,
    typesetter,
    state: state as Readonly<DeviceState>,
    tools: [] as (Tool | undefined)[],
    items: sheet.items,
    toPage,
    tint,
    fillOf,
    add,
    paint,
    shape,
    set,
    clipTo,
    save: () => void saved.push({ ...state }),
    /** A negative number counts back from the last save. */
    restore: (number: number) => set(saved.splice(number > 0 ? number - 1 : number || -1)[0] ?? {}),
    moveTo(position: Point) {
      state.position = position;
      if (isGathering) shape({ verbs: 'M', points: position }, false);
    },
    /** Goes on from the current position. */
    drawOn(draw: (path: PathBuilder) => void) {
      const path = createPath().moveTo(...state.position);
      draw(path);
      state.position = path.pen();
      const { verbs, points } = path.build();
      const isJoined = isGathering && figures.length > 0 && !figures.at(-1)?.verbs.endsWith('Z');
      shape(
        isJoined ? { verbs: verbs.slice(1), points: points.slice(2) } : { verbs, points },
        false,
      );
    },
    beginPath() {
      figures = [];
      isGathering = true;
    },
    closeFigure: () => void (figures.length > 0 && figures.push({ verbs: 'Z', points: [] })),
    endPath: () => void (isGathering = false),
    takePath: () => joinPaths(figures.splice(0)),
    clipToBox: (box: Box) => clipTo(transformPath(rectPath(box), toPage())),
    clipOutBox(box: Box) {
      // Running the other way round makes it a hole in the page.
      const hole = boundsOf(transformPath(rectPath(box), toPage()));
      const backwards = { ...hole, leftPt: hole.leftPt + hole.widthPt, widthPt: -hole.widthPt };
      clipTo(joinPaths([rectPath({ ...frame, leftPt: 0, topPt: 0 }), rectPath(backwards)]));
    },
  };
}
