import { PDFDict, type PDFPageLeaf, PDFRef, PDFStream } from '@cantoo/pdf-lib';

import {
  asDict,
  dictAt,
  itemsAt,
  key,
  nameAt,
  numberAt,
  numbersAt,
  removeAt,
  setAt,
} from '../../pdf/objects';
import { normalised, type Rectangle } from './pageSpace';

const SEE_THROUGH = ['Link', 'Popup', 'Highlight', 'Underline', 'Squiggly', 'StrikeOut'];
// With these flags, and for a note's icon, each reader draws it somewhere else.
const FLAGS_NO_ZOOM_OR_ROTATE = 8 | 16;
const IDENTITY = [1, 0, 0, 1, 0, 0];

const overlap = (one: Rectangle, other: Rectangle) =>
  one[0] < other[2] && other[0] < one[2] && one[1] < other[3] && other[1] < one[3];

function canBeDrawnOver(annotation: PDFDict): boolean {
  const subtype = nameAt(annotation, 'Subtype') ?? '';
  const isPinned = subtype === 'Text' || (numberAt(annotation, 'F') ?? 0) & FLAGS_NO_ZOOM_OR_ROTATE;
  // Only a digital signature has a dictionary for its value.
  const isSignature = dictAt(annotation, 'V') ?? dictAt(dictAt(annotation, 'Parent'), 'V');
  return !SEE_THROUGH.includes(subtype) && !isPinned && !isSignature;
}

/** The matrix by which a reader fits an appearance to its annotation's rectangle. */
function fitOf({ dict }: PDFStream, rectangle: Rectangle): number[] {
  const [x1, y1, x2, y2] = numbersAt(dict, 'BBox');
  const given = numbersAt(dict, 'Matrix');
  const matrix = given.length === IDENTITY.length ? given : IDENTITY;
  const [across, up] = [0, 1].map((axis) => {
    const ends = [x1, x2].flatMap((x) =>
      [y1, y2].map((y) => matrix[axis] * x + matrix[axis + 2] * y + matrix[axis + 4]),
    );
    const scale = (rectangle[axis + 2] - rectangle[axis]) / (Math.max(...ends) - Math.min(...ends));
    return { scale, shift: rectangle[axis] - Math.min(...ends) * scale };
  });
  return [across.scale, 0, 0, up.scale, across.shift, up.shift];
}

/** A copy of a dictionary of appearances, or of a tick box's states, with the marks on each. */
function withMarks(appearances: PDFDict, BBox: Rectangle, Marks: PDFRef, isStates = false) {
  const { context } = appearances;
  const copy = appearances.clone();
  for (const [name, Under] of appearances.entries()) {
    const under = context.lookup(Under);
    if (under instanceof PDFDict && !isStates) copy.set(name, withMarks(under, BBox, Marks, true));
    const fit = under instanceof PDFStream && fitOf(under, BBox);
    if (!fit || !fit.every(Number.isFinite)) continue;
    const content = `q ${fit.map((one) => one.toFixed(5)).join(' ')} cm /Under Do Q /Marks Do`;
    // As an appearance a stream may leave its subtype out, but not as an XObject.
    const form = context.stream(under.getContents());
    for (const entry of under.dict.entries()) form.dict.set(...entry);
    setAt(form.dict, 'Subtype', key('Form'));
    const Resources = { XObject: { Under: context.register(form), Marks } };
    copy.set(name, context.register(context.stream(content, { Subtype: 'Form', BBox, Resources })));
  }
  return copy;
}

/**
 * Readers draw form fields and comments over the page, so a filled one would hide what was typed or
 * signed on it. This repeats the marks in their appearances, and gives the ones that it changed.
 */
export function showThrough(page: PDFPageLeaf, marks: PDFRef, boxes: Rectangle[]): PDFRef[] {
  const items = itemsAt(page, 'Annots');
  const covering = items.filter((item) => {
    const annotation = asDict(page.context.lookup(item));
    const rectangle = normalised(numbersAt(annotation, 'Rect'));
    return annotation && boxes.some((box) => overlap(box, rectangle)) && canBeDrawnOver(annotation);
  });

  for (const item of covering) {
    const annotation = page.context.lookup(item, PDFDict);
    const appearances = dictAt(annotation, 'AP');
    const rectangle = normalised(numbersAt(annotation, 'Rect'));
    setAt(annotation, 'AP', appearances && withMarks(appearances, rectangle, marks));
    // Some readers draw a field afresh, and would fill it with this.
    const look = dictAt(annotation, 'MK')?.clone();
    removeAt(look, 'BG');
    setAt(annotation, 'MK', look);
  }
  // One that is written out in the list is then saved with the page.
  if (covering.length > 0) setAt(page, 'Annots', page.context.obj(items));
  return covering.filter((item) => item instanceof PDFRef);
}
