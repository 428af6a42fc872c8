import type { Box, Drawn } from '@/domain/drawing';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import { BLACK, WHITE } from '../../../../drawing/colors';
import { ellipsePath, polylinePath, rectPath } from '../../../../drawing/paths';
import type { Align } from '../../../../typeset/types';
import { readRelationships } from '../../../package/relationships';
import { parseXml } from '../../../xml/syntax';
import {
  attribute,
  child,
  descendants,
  foreignAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../../xml/tree';
import type { Worksheet } from '../../model';
import { grown, type Lines } from '../draw/frame';
import { setLines } from '../text/block';
import { PIXEL_PT } from '../text/fitRow';
import type { WorkbookLook } from '../workbookLook';
import { type Floating, placeAlong } from './anchored';

const OUTLINE = { color: '#606060', widthPt: 0.5 };
const MARK_PT = 9;
const GAP_PT = 3;
const TWIPS_PER_POINT = 20;
const USUAL_SIZE_PT = 8;
// Stands for <br>, which Excel leaves unclosed, while other white space is folded as in HTML.
const BREAK = '\u2028';

/** Its box's fill, if it has a box; and where its caption stands, across and down. */
const KINDS = new Map<string, { fill?: string | null; align: Align; shareAbove: number }>([
  ['Checkbox', { align: 'left', shareAbove: 0.5 }],
  ['Radio', { align: 'left', shareAbove: 0.5 }],
  ['Label', { align: 'left', shareAbove: 0 }],
  ['GBox', { fill: null, align: 'left', shareAbove: 0 }],
  ['Button', { fill: '#eeeeee', align: 'center', shareAbove: 0.5 }],
  ['Note', { fill: '#ffffe1', align: 'left', shareAbove: 0 }],
]);

/** The shapes of one of a sheet's old drawings, in VML, each with its picture if it has one. */
export async function readLegacyShapes(
  sheet: Worksheet,
  tag: 'legacyDrawing' | 'legacyDrawingHF',
  { workbook: { parts } }: WorkbookLook,
  task: Task,
) {
  const id = foreignAttribute(child(sheet.xml, tag), 'id') ?? '';
  const part = (await readRelationships(parts, sheet.part, task)).get(id)?.target;
  const text = part ? await parts.readText(part, task) : '';
  // Most hold only the boxes of hidden notes, and can be long.
  if (!part || !/ObjectType="(?!Note)|imagedata|:Visible/.test(text)) return [];
  const related = await readRelationships(parts, part, task);
  return descendants(parseXml(text.replace(/<br\s*\/?>/g, BREAK)), 'shape').map((shape) => {
    const key = related.get(foreignAttribute(child(shape, 'imagedata'), 'relid') ?? '')?.target;
    return {
      shape,
      picture: key ? { key, read: () => parts.readBytes(key, createTask()) } : undefined,
    };
  });
}

function drawMark(isRound: boolean, isChecked: boolean, box: Box): Drawn[] {
  const [x, y] = [box.leftPt + GAP_PT, box.topPt + (box.heightPt - MARK_PT) / 2];
  const square = { leftPt: x, topPt: y, widthPt: MARK_PT, heightPt: MARK_PT };
  const empty: Drawn = {
    kind: 'path',
    path: (isRound ? ellipsePath : rectPath)(square),
    fill: WHITE,
    stroke: OUTLINE,
  };
  if (!isChecked) return [empty];
  if (isRound) return [empty, { kind: 'path', path: ellipsePath(grown(square, -2)), fill: BLACK }];
  const tick = polylinePath([
    [x + 2, y + 4.6],
    [x + 3.8, y + 6.6],
    [x + 7.2, y + 2.4],
  ]);
  return [empty, { kind: 'path', path: tick, stroke: { color: BLACK, widthPt: 1.2 } }];
}

function drawControl(shape: XmlElement, kind: string, box: Box, book: WorkbookLook): Drawn[] {
  const { fill, align, shareAbove } = KINDS.get(kind)!;
  const [font] = descendants(shape, 'font');
  const style = {
    family: attribute(font, 'face') ?? book.styles.usualFont.family,
    sizePt: (numberAttribute(font, 'size') ?? 0) / TWIPS_PER_POINT || USUAL_SIZE_PT,
  };
  const text = textOf(child(shape, 'textbox'))
    .replace(/[ \t\r\n]+/g, ' ')
    .split(BREAK)
    .map((line) => line.trim())
    .join('\n');
  const hasMark = kind === 'Checkbox' || kind === 'Radio';
  const insetPt = hasMark ? MARK_PT + 2 * GAP_PT : GAP_PT;
  const caption = setLines(
    { text, style, align, isRightToLeft: false },
    Math.max(style.sizePt, box.widthPt - insetPt),
    align,
    book.typesetter,
  );
  const isChecked = Number(textOf(descendants(shape, 'Checked')[0])) === 1;
  const items = hasMark ? drawMark(kind === 'Radio', isChecked, box) : [];
  if (fill !== undefined)
    items.push({ kind: 'path', path: rectPath(box), fill: fill ?? undefined, stroke: OUTLINE });
  const words = caption.draw(
    box.leftPt + insetPt,
    box.topPt + (box.heightPt - caption.heightPt) * shareAbove,
  );
  return [...items, { kind: 'group', clip: rectPath(grown(box, 0, GAP_PT)), items: words }];
}

/** Check boxes, buttons, notes that are kept open, and the stored pictures of embedded files. */
export async function readControls(
  sheet: Worksheet,
  { rows, columns }: Lines,
  book: WorkbookLook,
  task: Task,
) {
  const printsNotes = attribute(child(sheet.xml, 'pageSetup'), 'cellComments') === 'asDisplayed';
  return (await readLegacyShapes(sheet, 'legacyDrawing', book, task)).flatMap(
    ({ shape, picture }): Floating[] => {
      const facts = child(shape, 'ClientData');
      const kind = attribute(facts, 'ObjectType') ?? '';
      // A column and pixels into it, then a row and pixels, for each of two corners.
      const anchor = textOf(child(facts, 'Anchor')).split(',').map(Number);
      const [leftPt, topPt, rightPt, bottomPt] = [columns, rows, columns, rows].map((axis, at) =>
        placeAlong(axis, anchor[2 * at], anchor[2 * at + 1] * PIXEL_PT),
      );
      const isHidden =
        /visibility:\s*hidden/.test(attribute(shape, 'style') ?? '') ||
        (kind === 'Note' && !child(facts, 'Visible'));
      if (isHidden || rightPt <= leftPt || bottomPt <= topPt) return [];
      const isPrinted =
        kind === 'Note' ? printsNotes : !/^f/i.test(textOf(child(facts, 'PrintObject')));
      if (!picture && !KINDS.has(kind)) {
        if (isPrinted) book.typesetter.notes.leftOut('list boxes and scroll bars');
        return [];
      }
      const area = { leftPt, topPt, widthPt: rightPt - leftPt, heightPt: bottomPt - topPt };
      return [
        {
          area,
          isPrinted,
          draw: async (box) =>
            picture ? [{ kind: 'picture', picture, box }] : drawControl(shape, kind, box, book),
        },
      ];
    },
  );
}
