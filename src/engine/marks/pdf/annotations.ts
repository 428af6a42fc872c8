import { PDFHexString, type PDFPage } from '@cantoo/pdf-lib';

import { boundsOf, cornersOf, smoothStroke } from '@/domain/markGeometry';
import type { HighlightMark, InkMark } from '@/domain/marks';
import type { Task } from '@/domain/task';

import { rgbOf } from '../../drawing/colors';
import { itemsAt, setAt } from '../../pdf/objects';
import { addStream } from './addStream';
import { createPathPen, operator, rounded } from './operators';
import { type PageSpace, spaceOf } from './pageSpace';

type Drawn = HighlightMark | InkMark;

const FLAG_PRINT = 4;

function describeHighlight({ rects, color }: HighlightMark, { pointOf }: PageSpace) {
  const path = rects.map((one) => operator('re', one.leftPt, one.topPt, one.widthPt, one.heightPt));
  return {
    entries: { Subtype: 'Highlight', QuadPoints: rects.flatMap(cornersOf).flatMap(pointOf) },
    resources: { ExtGState: { Tint: { BM: 'Multiply' } } },
    drawing: ['/Tint gs', operator('rg', ...rgbOf(color)), ...path, 'f'],
  };
}

function describeInk({ strokes, widthPt, color }: InkMark, { pointOf }: PageSpace) {
  const drawing = ['1 J 1 j', operator('w', widthPt), operator('RG', ...rgbOf(color))];
  const pen = createPathPen(drawing);
  for (const stroke of strokes) smoothStroke(stroke, pen);
  drawing.push('S');
  const InkList = strokes.map((stroke) => stroke.flatMap(pointOf));
  return { entries: { Subtype: 'Ink', InkList, BS: { W: widthPt } }, resources: {}, drawing };
}

async function createAnnotation(page: PDFPage, space: PageSpace, mark: Drawn, task: Task) {
  const { context } = page.doc;
  const { entries, resources, drawing } =
    mark.kind === 'highlight' ? describeHighlight(mark, space) : describeInk(mark, space);
  const Rect = space.rectangleOf(boundsOf(mark));
  const form = { Type: 'XObject', Subtype: 'Form', BBox: Rect, Resources: resources };
  const content = `${operator('cm', ...space.matrix)}\n${drawing.join('\n')}`;
  return context.register(
    context.obj({
      Type: 'Annot',
      ...entries,
      Rect,
      C: rgbOf(mark.color).map(rounded),
      F: FLAG_PRINT,
      NM: PDFHexString.fromText(mark.id),
      P: page.ref,
      AP: { N: await addStream(context, content, form, task) },
    }),
  );
}

/** Each brings its appearance, so that no reader has to make one up. */
export async function annotate(page: PDFPage, marks: Drawn[], task: Task) {
  if (marks.length === 0) return;
  // A new list, since pages may share one.
  const annotations = itemsAt(page.node, 'Annots');
  const space = spaceOf(page.node);
  // As on the screen, where highlights lie over ink whichever was made first.
  const ofKind = (wanted: Drawn['kind']) => marks.filter(({ kind }) => kind === wanted);
  for (const mark of [...ofKind('ink'), ...ofKind('highlight')]) {
    await task.checkpoint();
    annotations.push(await createAnnotation(page, space, mark, task));
  }
  setAt(page.node, 'Annots', page.doc.context.obj(annotations));
}
