import type { Box, Color, Drawn, Path, Point } from '@/domain/drawing';

import { WHITE } from '../../../../drawing/colors';
import { boxOnto, rotation } from '../../../../drawing/matrix';
import {
  createPath,
  ellipsePath,
  polylinePath,
  rectPath,
  transformPath,
} from '../../../../drawing/paths';
import type { IconChoice } from '../rules/rule';
import type { CellLook } from '../styles/cellLook';
import { PADDING_PT } from '../text/content';
import { grown } from './frame';

const [RED, PINK, AMBER, GREEN] = ['#d6553c', '#eba79d', '#eab444', '#56a078'];
const [DARK, GREY, PALE] = ['#404040', '#808080', '#d0d0d0'];
const BLUE = '#4a7ebb';

// Every icon is drawn in this square.
const SQUARE: Box = { leftPt: 0, topPt: 0, widthPt: 12, heightPt: 12 };
const MIDDLE: Point = [6, 6];
const CIRCLE = ellipsePath(grown(SQUARE, -1));

const through = (isClosed: boolean, ...xy: number[]) =>
  polylinePath(
    xy.flatMap((x, at): Point[] => (at % 2 ? [] : [[x, xy[at + 1]]])),
    isClosed,
  );
const filled = (path: Path, fill: Color): Drawn => ({ kind: 'path', path, fill });
const stroked = (path: Path, color: Color, widthPt: number): Drawn => ({
  kind: 'path',
  path,
  stroke: { color, widthPt, cap: 'round', join: 'round' },
});
const shape = (color: Color, ...xy: number[]) => [filled(through(true, ...xy), color)];
const disc = (color: Color) => [filled(CIRCLE, color)];

const ARROW = through(true, 6, 1, 10.5, 6, 7.7, 6, 7.7, 11, 4.3, 11, 4.3, 6, 1.5, 6);
const arrows = (turns: number[], colors: Color[] = []) =>
  turns.map((degrees, at) => [
    filled(transformPath(ARROW, rotation(degrees, MIDDLE)), colors[at] ?? GREY),
  ]);

const SIGNS = [
  [through(false, 4, 4, 8, 8), through(false, 8, 4, 4, 8)],
  [through(false, 6, 3.2, 6, 6.4), through(false, 6, 8.7, 6, 8.8)],
  [through(false, 3.5, 6.3, 5.3, 8.1, 8.6, 4)],
];
const LIGHTS = [RED, AMBER, GREEN];

const STAR = Array.from({ length: 10 }, (_, at): Point => {
  const radius = at % 2 ? 2.3 : 5.4;
  return [6 - radius * Math.sin((at * Math.PI) / 5), 6.4 - radius * Math.cos((at * Math.PI) / 5)];
});
const star = (points: number) => [
  filled(polylinePath(STAR.slice(0, points), true), AMBER),
  stroked(polylinePath(STAR, true), GREY, 0.5),
];

function quarters(count: number) {
  const slice = createPath()
    .moveTo(6, 6)
    .arc(MIDDLE, [5, 5], -Math.PI / 2, (count * Math.PI) / 2);
  return [...disc(WHITE), filled(slice.close().build(), DARK), stroked(CIRCLE, DARK, 0.6)];
}

const rating = (count: number) =>
  [0, 1, 2, 3].map((at) =>
    filled(
      rectPath({ leftPt: 1 + 2.6 * at, topPt: 8 - 2.3 * at, widthPt: 2, heightPt: 3 + 2.3 * at }),
      at < count ? BLUE : PALE,
    ),
  );

const boxes = (count: number) =>
  [0, 1, 2, 3].map((at) =>
    filled(
      rectPath({ leftPt: at % 2 ? 6.3 : 1, topPt: at < 2 ? 6.3 : 1, widthPt: 4.7, heightPt: 4.7 }),
      at < count ? BLUE : PALE,
    ),
  );

/** From the lowest value to the highest. */
const SETS = new Map<string, Drawn[][]>(
  Object.entries({
    '3Arrows': arrows([180, 90, 0], LIGHTS),
    '3ArrowsGray': arrows([180, 90, 0]),
    '4Arrows': arrows([180, 135, 45, 0], [RED, AMBER, AMBER, GREEN]),
    '4ArrowsGray': arrows([180, 135, 45, 0]),
    '5Arrows': arrows([180, 135, 90, 45, 0], [RED, AMBER, AMBER, AMBER, GREEN]),
    '5ArrowsGray': arrows([180, 135, 90, 45, 0]),
    '3Flags': LIGHTS.map((color) => [
      ...shape(color, 3, 1, 11, 4.2, 3, 7.4),
      stroked(through(false, 2.6, 1.2, 2.6, 11), DARK, 0.8),
    ]),
    '3TrafficLights1': LIGHTS.map(disc),
    '3TrafficLights2': LIGHTS.map((color) => [
      filled(rectPath(grown(SQUARE, -0.5)), DARK),
      filled(ellipsePath(grown(SQUARE, -2)), color),
    ]),
    '4TrafficLights': [DARK, ...LIGHTS].map(disc),
    '4RedToBlack': [DARK, GREY, PINK, RED].map(disc),
    '3Signs': [
      shape(RED, 6, 1, 11, 6, 6, 11, 1, 6),
      shape(AMBER, 6, 1.5, 11, 10.5, 1, 10.5),
      disc(GREEN),
    ],
    '3Symbols': LIGHTS.map((color, at) => [
      ...disc(color),
      ...SIGNS[at].map((path) => stroked(path, WHITE, 1.4)),
    ]),
    '3Symbols2': LIGHTS.map((color, at) =>
      SIGNS[at].map((path) =>
        stroked(transformPath(path, boxOnto(SQUARE, grown(SQUARE, 3))), color, 2),
      ),
    ),
    '3Triangles': [
      shape(RED, 1.5, 4, 10.5, 4, 6, 9),
      shape(AMBER, 2, 5, 10, 5, 10, 7.5, 2, 7.5),
      shape(GREEN, 1.5, 8.5, 10.5, 8.5, 6, 3.5),
    ],
    '3Stars': [0, 6, 10].map(star),
    '4Rating': [1, 2, 3, 4].map(rating),
    '5Rating': [0, 1, 2, 3, 4].map(rating),
    '5Quarters': [0, 1, 2, 3, 4].map(quarters),
    '5Boxes': [0, 1, 2, 3, 4].map(boxes),
  }),
);

export const iconSizeIn = (cell: Box, look: CellLook) =>
  Math.min(look.font.sizePt + 1, cell.heightPt);

/** It stands at the left of its value. Alone, it follows the cell's alignment. */
export function drawIcon(
  { set, index }: IconChoice,
  cell: Box,
  look: CellLook,
  isAlone: boolean,
): Drawn {
  const sizePt = iconSizeIn(cell, look);
  const room = grown(cell, -PADDING_PT, -Math.min(PADDING_PT, (cell.heightPt - sizePt) / 2));
  const shareOf = (align: string, end: string) =>
    align === 'center' ? 0.5 : Number(align === end);
  const box = {
    leftPt:
      room.leftPt + (isAlone ? shareOf(look.horizontal, 'right') * (room.widthPt - sizePt) : 0),
    topPt: room.topPt + shareOf(look.vertical, 'bottom') * (room.heightPt - sizePt),
    widthPt: sizePt,
    heightPt: sizePt,
  };
  return { kind: 'group', matrix: boxOnto(SQUARE, box), items: SETS.get(set)?.[index] ?? [] };
}
