import type { Box, Drawn } from '@/domain/drawing';

import { compose, rotation, translation } from '../../../drawing/matrix';
import { element } from '../../xml/build';
import { attribute, children } from '../../xml/tree';
import { boxAbout, centerOf, liesOnItsSide } from '../frame';
import type { MaybeElement } from '../units';
import type { Upright } from './inlines';
import type { RunFormat } from './runFormat';

/** Left, top, right and bottom, in a shape and in a table's cell alike. */
export const USUAL_INSETS_PT = [7.2, 3.6, 7.2, 3.6];

const DIRECTIONS = new Map<string | undefined, { degrees: number; upright?: Upright }>([
  ['vert', { degrees: 90 }],
  ['vert270', { degrees: 270 }],
  ['eaVert', { degrees: 90, upright: 'eastAsian' }],
  ['mongolianVert', { degrees: 90, upright: 'eastAsian' }],
  ['wordArtVert', { degrees: 90, upright: 'all' }],
  ['wordArtVertRtl', { degrees: 90, upright: 'all' }],
]);

/** Of a `vert` attribute. */
export const directionOf = (name: string | undefined) => DIRECTIONS.get(name) ?? { degrees: 0 };

/** Of an `anchor` attribute: how much of the spare height goes above the text. */
export const anchorShareOf = (name = 't') => (name === 't' ? 0 : name === 'b' ? 1 : 0.5);

export const insetBox = (box: Box, [left, top, right, bottom]: readonly number[]): Box => ({
  leftPt: box.leftPt + left,
  topPt: box.topPt + top,
  widthPt: box.widthPt - left - right,
  heightPt: box.heightPt - top - bottom,
});

/** The box that covers `box` once it has been turned about its centre. */
export const boxBeforeTurning = (box: Box, degrees: number) =>
  liesOnItsSide(degrees) ? boxAbout(centerOf(box), box.heightPt, box.widthPt) : box;

/** Moves items into `area`, and turns them with it. */
export function placeInArea(
  items: readonly Drawn[],
  area: Box,
  degrees: number,
  downPt: number,
): Drawn {
  const move = translation(area.leftPt, area.topPt + downPt);
  return {
    kind: 'group',
    matrix: degrees ? compose(move, rotation(degrees, centerOf(area))) : move,
    items,
  };
}

const THEME_FONTS = new Map([
  ['major', element('a:', 'latin', { typeface: '+mj-lt' })],
  ['minor', element('a:', 'latin', { typeface: '+mn-lt' })],
]);

/** What a `fontRef` gives text. */
export function referencedFont(reference: MaybeElement): RunFormat {
  const latin = THEME_FONTS.get(attribute(reference, 'idx') ?? '');
  return { ...(latin && { latin }), ...(children(reference).length > 0 && { fill: reference }) };
}
