import { expect, test } from 'vitest';

import { boundsOf, joinPaths } from '@/engine/drawing/paths';
import type { Geometry } from '@/engine/office/drawingMl/geometry/geometry';
import {
  presetGeometry,
  PRESETS,
  shapeGeometry,
} from '@/engine/office/drawingMl/geometry/shapeGeometry';
import { parseXml } from '@/engine/office/xml/syntax';

import { sidesOf, tidy } from '../../../support/drawnSlides';

const SIZE = { widthPt: 200, heightPt: 100 };
const outlineOf = ({ parts }: Geometry) => joinPaths(parts.map(({ path }) => path));

test('all 187 presets give real paths, at any size and with any adjust values', () => {
  const sizes = [
    SIZE,
    { widthPt: 0, heightPt: 50 },
    { widthPt: 50, heightPt: 0 },
    { widthPt: 0, heightPt: 0 },
  ];
  const isSound = (geometry: Geometry) => {
    const { verbs, points } = outlineOf(geometry);
    const wanted = 2 * verbs.replace(/Z/g, '').replace(/C/g, 'LLL').length;
    return (
      verbs[0] === 'M' &&
      points.length === wanted &&
      [...points, ...(geometry.text ?? [])].every(Number.isFinite)
    );
  };
  const unsound = [...PRESETS.keys()].filter((name) =>
    sizes.some((size) =>
      [undefined, 0, 0.5, 1, -3, 2000].some(
        (adjust) => !isSound(presetGeometry(name, size, Array(8).fill(adjust))),
      ),
    ),
  );
  expect(PRESETS.size).toBe(187);
  expect(unsound).toEqual([]);
});

test.each([
  'roundRect',
  'ellipse',
  'star5',
  'quadArrow',
  'upArrowCallout',
  'can',
  'ribbon2',
  'bracePair',
  'flowChartMagneticDisk',
])('%s fills its box', (name) =>
  expect(sidesOf(boundsOf(outlineOf(presetGeometry(name, SIZE))))).toEqual([0, 0, 200, 100]),
);

test('adjust values are matched by name, and move the text too', () => {
  const arrow = parseXml(
    '<prstGeom prst="rightArrow"><avLst><gd name="adj2" fmla="val 80000"/></avLst></prstGeom>',
  );
  const { parts, text } = shapeGeometry(arrow, SIZE);
  expect(parts[0].path.points).toEqual([0, 25, 120, 25, 120, 0, 200, 50, 120, 100, 120, 75, 0, 75]);
  expect(text).toEqual([0, 25, 160, 75]);
});

test('a freeform works out its guides, and scales a path that has its own units', () => {
  const custom = parseXml(
    '<custGeom><gdLst><gd name="x" fmla="*/ w 3 4"/><gd name="y" fmla="sin hd2 cd12"/><gd name="z" fmla="*/ 1 1 0"/></gdLst>' +
      '<rect l="z" t="y" r="x" b="b"/><pathLst>' +
      '<path><moveTo><pt x="l" y="vc"/></moveTo><lnTo><pt x="x" y="y"/></lnTo></path>' +
      '<path w="10" h="10" fill="none"><moveTo><pt x="0" y="5"/></moveTo><arcTo wR="5" hR="5" stAng="cd2" swAng="cd4"/></path>' +
      '</pathLst></custGeom>',
  );
  const { parts, text } = shapeGeometry(custom, SIZE);
  expect(parts[0].path.points.map(tidy)).toEqual([0, 50, 150, 25]);
  expect(parts[1].path.points.slice(-2).map(tidy)).toEqual([100, 0]);
  expect(parts[1].shading).toBe('none');
  expect(text?.map(tidy)).toEqual([0, 25, 150, 100]);
});
