import type { PDFObject } from '@cantoo/pdf-lib';

import type { Color, Drawn, DrawnAnchor, DrawnLink, Matrix, Stroke } from '@/domain/drawing';
import type { Face, Fonts } from '@/domain/ports/fonts';

import type { OpenFace } from '../../fonts/faces';
import { createRecall } from '../../fonts/recall';
import { fresh } from '../../pdf/objects';
import { alphaOf } from '../colors';
import { compose, scaleOf } from '../matrix';
import { createPlayer, type Output } from '../play';
import { CAP_NUMBERS, dashesOf, JOIN_NUMBERS } from '../strokes';
import { type AddOnce, colorOperands, floodOperators, imageOperators } from './floods';
import { matrixOperands, operand, pathOperators } from './operands';
import { createResources } from './resources';
import type { NamedFont } from './subsetFonts';
import { createTextWriter, glyphOperators } from './textWriter';

// What is left of a right angle's cosine after rounding lies far below this.
const LEAST_TURN = 1e-6;

/** What the pages and forms of one file share. */
export interface SharedObjects extends Pick<Output<PDFObject>, 'imageOf'> {
  fonts: Fonts;
  fontOf(face: Face): NamedFont;
  addOnce: AddOnce;
}

/** A link or an anchor, with the matrix that takes it to the PDF page's own space. */
export interface Mark {
  item: DrawnLink | DrawnAnchor;
  matrix: Matrix;
}

const recallColor = createRecall<string>();
const operandsOf = (color: Color) => recallColor(color, () => colorOperands(color));

/** An Arabic page has thousands of dots, in a few shapes. */
function glyphForm(face: OpenFace, id: number) {
  const { minX, minY, maxX, maxY } = face.font.bbox;
  const form = { Type: 'XObject', Subtype: 'Form', BBox: [minX, minY, maxX, maxY], Resources: {} };
  return fresh.stream(glyphOperators(face, id), form);
}

/** One content stream. It writes a colour or a line's style only when that changes. */
export function createContent({ fonts, fontOf, addOnce, imageOf }: SharedObjects, base: Matrix) {
  const resources = createResources();
  const marks: Mark[] = [];
  const texts = createTextWriter(
    (face) => {
      const font = fontOf(face);
      resources.nameOf('Font', font.ref, font.name);
      return font;
    },
    (face, id) =>
      `${resources.nameOf(
        'XObject',
        addOnce(`${face.name} ${id}`, () => glyphForm(face, id)),
      )} Do`,
  );
  let operators = `${matrixOperands(base).join(' ')} cm\n`;
  let state = { matrix: base, parts: 100, fill: '', stroke: '', line: '', ca: 1, CA: 1 };

  function setAlpha(ca: number, CA: number) {
    if (ca === state.ca && CA === state.CA) return;
    const syntax = `<</ca ${operand(ca, 1000)}/CA ${operand(CA, 1000)}>>`;
    operators += `${resources.nameOf('ExtGState', syntax)} gs\n`;
    state.ca = ca;
    state.CA = CA;
  }

  function setPaint(fill: Color | undefined, stroke: Stroke | undefined, alpha: number) {
    if (fill && fill !== state.fill) operators += `${operandsOf((state.fill = fill))} rg\n`;
    if (stroke) {
      const { color, widthPt, cap = 'butt', join = 'miter' } = stroke;
      if (color !== state.stroke) operators += `${operandsOf((state.stroke = color))} RG\n`;
      const dashes = dashesOf(stroke).map((length) => operand(length, state.parts));
      const width = Math.abs(operand(widthPt, state.parts));
      const line = `${width} w ${CAP_NUMBERS[cap]} J ${JOIN_NUMBERS[join]} j[${dashes.join(' ')}]0 d\n`;
      if (line !== state.line) operators += state.line = line;
    }
    setAlpha(
      fill ? alpha * alphaOf(fill) : state.ca,
      stroke ? alpha * alphaOf(stroke.color) : state.CA,
    );
  }

  const play = createPlayer<PDFObject>(fonts, {
    imageOf,
    within(matrix, clip, draw) {
      const outer = state;
      state = { ...outer };
      operators += `${texts.close()}q\n`;
      if (matrix) {
        operators += `${matrixOperands(matrix).join(' ')} cm\n`;
        state.matrix = compose(matrix, outer.matrix);
        // What is enlarged needs more decimals, to stay true to a hundredth of a point.
        const digits = Math.max(0, Math.round(Math.log10(scaleOf(matrix))));
        state.parts = Math.min(1e6, outer.parts * 10 ** digits);
      }
      if (clip)
        operators += `${pathOperators(clip.path, state.parts)}W${clip.isEvenOdd ? '*' : ''} n\n`;
      draw();
      operators += `${texts.close()}Q\n`;
      state = outer;
    },
    path({ path, isEvenOdd }, fill, stroke, alpha) {
      operators += texts.close();
      setPaint(fill, stroke, alpha);
      const paint = fill ? (stroke ? 'B' : 'f') + (isEvenOdd ? '*' : '') : 'S';
      operators += `${pathOperators(path, state.parts)}${paint}\n`;
    },
    flood(flood, area, alpha) {
      const [paint, own] = floodOperators(
        { addOnce, resources, matrix: state.matrix, area },
        flood,
      );
      setAlpha(alpha * own, alpha * own);
      operators += paint;
    },
    text(text, stroke, alpha) {
      setPaint(text.color, stroke, alpha);
      const isAtAngle = Math.abs(state.matrix[0] * state.matrix[1]) > LEAST_TURN;
      operators += (isAtAngle ? texts.writeAtAngle : texts.write)(text, !!stroke);
    },
    image(image, alpha) {
      setAlpha(alpha, alpha);
      operators += imageOperators(resources, image);
    },
    mark: (item) => void marks.push({ item, matrix: state.matrix }),
  });

  return {
    add: (items: readonly Drawn[]) => play(items),
    finish: () => ({
      operators: operators + texts.close(),
      Resources: resources.dictionary(),
      marks,
    }),
  };
}
