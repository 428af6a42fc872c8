import type { PDFObject } from '@cantoo/pdf-lib';

import type { Box, Color, GradientStop, Matrix } from '@/domain/drawing';

import { Written } from '../../pdf/file/syntax';
import { fresh } from '../../pdf/objects';
import { alphaOf, rgbOf } from '../colors';
import { rectPath } from '../paths';
import { patternPath } from '../patterns';
import type { Flood } from '../play';
import { matrixOperands, operand, pathOperators } from './operands';
import { createResources, type Resources } from './resources';

// A flood's unit may be as long as a page.
const PARTS = 1e5;
const GEOMETRY = { linear: '2/Coords[0 0 1 0]', radial: '3/Coords[0 0 0 0 0 1]' };

/** Adds an object to the file, unless one has been added under this key. */
export type AddOnce = (key: string, make: () => PDFObject) => PDFObject;

export interface FloodSite {
  addOnce: AddOnce;
  resources: Resources;
  /** From the flood's space to that of the page or form. */
  matrix: Matrix;
  area: Box;
}

export const colorOperands = (color: Color) =>
  rgbOf(color)
    .map((share) => operand(share, 1000))
    .join(' ');

/** Pictures run upward in a PDF. */
export const imageOperators = (resources: Resources, image: PDFObject) =>
  `1 0 0 -1 0 1 cm${resources.nameOf('XObject', image)} Do\n`;

function shadingOf(
  addOnce: AddOnce,
  { kind, stops }: { kind: keyof typeof GEOMETRY; stops: readonly GradientStop[] },
  space: string,
  operandsOf: (color: Color) => string,
): PDFObject {
  const spans = stops
    .slice(1)
    .map((to, index) => ({ from: stops[index], to }))
    .filter(({ from, to }) => operand(to.offset, PARTS) > operand(from.offset, PARTS));
  const blends = spans.map(
    ({ from, to }) =>
      `<</FunctionType 2/Domain[0 1]/N 1/C0[${operandsOf(from.color)}]/C1[${operandsOf(to.color)}]>>`,
  );
  const bounds = spans.slice(1).map(({ from }) => operand(from.offset, PARTS));
  const syntax =
    `<</ShadingType ${GEOMETRY[kind]}/ColorSpace/${space}/Extend[true true]/Function` +
    `<</FunctionType 3/Domain[0 1]/Functions[${blends.join('')}]/Bounds[${bounds.join(' ')}]` +
    `/Encode[${'0 1 '.repeat(spans.length)}]>>>>`;
  return addOnce(syntax, () => new Written(syntax));
}

/** A graphics state that lets through as much as a grey shading is light. */
function maskOf({ addOnce, area }: FloodSite, shading: PDFObject): string {
  const { leftPt, topPt, widthPt, heightPt } = area;
  const BBox = [leftPt, topPt, leftPt + widthPt, topPt + heightPt].map((at) => operand(at, PARTS));
  const form = addOnce(`${shading.toString()} ${BBox.join()}`, () =>
    fresh.stream('/S sh', {
      Type: 'XObject',
      Subtype: 'Form',
      BBox,
      Group: { S: 'Transparency', CS: 'DeviceGray' },
      Resources: { Shading: { S: shading } },
    }),
  );
  return `<</SMask<</S/Luminosity/G ${form.toString()}>>>>`;
}

function tilingOperators(site: FloodSite, drawTile: (resources: Resources) => string): string {
  const own = createResources();
  const tile = drawTile(own);
  const [Resources, Matrix] = [own.dictionary(), matrixOperands(site.matrix)];
  const layout = { PatternType: 1, PaintType: 1, TilingType: 2, XStep: 1, YStep: 1 };
  const pattern = site.addOnce(tile + Resources.toString() + Matrix.join(), () =>
    fresh.stream(tile, { ...layout, BBox: [0, 0, 1, 1], Matrix, Resources }),
  );
  const name = site.resources.nameOf('Pattern', pattern);
  return `/Pattern cs${name} scn\n${pathOperators(rectPath(site.area), PARTS)}f\n`;
}

/** The operators that paint a flood, and the alpha to set first. They change the graphics state. */
export function floodOperators(site: FloodSite, flood: Flood<PDFObject>): [string, number] {
  if (flood.kind === 'tiles') {
    return [tilingOperators(site, (own) => imageOperators(own, flood.image)), 1];
  }
  if (flood.kind === 'pattern') {
    const dots = pathOperators(patternPath(flood.rows), 1000);
    const tile = `${colorOperands(flood.color)} rg\n${dots}f`;
    return [dots && tilingOperators(site, () => tile), alphaOf(flood.color)];
  }
  const { addOnce, resources } = site;
  const colors = shadingOf(addOnce, flood, 'DeviceRGB', colorOperands);
  const paint = `${resources.nameOf('Shading', colors)} sh\n`;
  const alpha = alphaOf(flood.stops[0].color);
  if (flood.stops.every(({ color }) => alphaOf(color) === alpha)) return [paint, alpha];
  const alphas = shadingOf(addOnce, flood, 'DeviceGray', (color) => `${operand(alphaOf(color))}`);
  return [`${resources.nameOf('ExtGState', maskOf(site, alphas))} gs${paint}`, 1];
}
