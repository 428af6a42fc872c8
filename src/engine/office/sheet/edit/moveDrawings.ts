import { rewrite } from '../../xml/build';
import { escapeXml, unescapeXml } from '../../xml/escape';
import { attribute, descend, textOf, type XmlElement } from '../../xml/tree';
import { movedLine, nearestLine, type Shift } from './shift';
import { withChangedAttributes, withChangedText } from './xmlChanges';

type Follow = (formula: string) => string;

/** An object whose lines are all deleted keeps its size, so that no picture or chart is lost. */
function movedEdges(shift: Shift, from: number, to: number, isStretched: boolean): number[] {
  const [start, end] = [nearestLine(shift, from), nearestLine(shift, to)];
  const isSqueezed = end === start && to > from;
  return [start, isStretched && !isSqueezed ? end : Math.min(start + to - from, shift.lastLine)];
}

export function movedAnchor(anchor: XmlElement, shift: Shift): XmlElement {
  const way = attribute(anchor, 'editAs') ?? 'twoCell';
  const edges = ['from', 'to'].map((tag) => descend(anchor, tag, shift.isRows ? 'row' : 'col'));
  const [from, to] = edges.map((edge) => Number(textOf(edge)));
  if (way === 'absolute' || Number.isNaN(from + to)) return anchor;
  const lines = movedEdges(shift, from, to, way === 'twoCell');
  return rewrite(anchor, (one) =>
    edges.includes(one) ? withChangedText(one, () => String(lines[edges.indexOf(one)])) : one,
  );
}

/** `shift` is undefined on another sheet, where only links to cells can change. */
export const moveDrawing = (root: XmlElement, shift: Shift | undefined, follow: Follow) =>
  rewrite(root, (one) => {
    if (shift && one.tag.endsWith('CellAnchor')) return movedAnchor(one, shift);
    const link = attribute(one, 'textlink');
    return link ? withChangedAttributes(one, { textlink: follow(link) }) : one;
  });

const textIn = (tag: string) => new RegExp(`(<(?:\\w+:)?${tag}>)([^<]*)`, 'g');
const [ROW, COLUMN, ANCHOR, LINK] = ['Row', 'Column', 'Anchor', 'Fmla(?:Link|Range)'].map(textIn);
const SHAPE = /<((?:\w+:)?shape)\s(?:[^>]*[^/>])?>[^]*?<\/\1>/g;

function moveShape(shape: string, shift: Shift): string {
  let distance: number | undefined;
  const moved = shape.replace(shift.isRows ? ROW : COLUMN, (_, tag: string, text: string) => {
    distance = (movedLine(shift, Number(text)) ?? NaN) - Number(text);
    return distance === 0 ? tag + text : tag + (Number(text) + distance);
  });
  if (Number.isNaN(distance)) return '';
  return moved.replace(ANCHOR, (whole, tag: string, text: string) => {
    // A column, an offset, a row and an offset, for each of two corners.
    const numbers = text.split(',').map(Number);
    const at = shift.isRows ? 2 : 0;
    const [from, to] = [numbers[at], numbers[at + 4]];
    // A note's box goes with its cell.
    const step = distance === undefined ? undefined : Math.max(distance, -from);
    const lines = step === undefined ? movedEdges(shift, from, to, true) : [from + step, to + step];
    if (Number.isNaN(from + to) || (lines[0] === from && lines[1] === to)) return whole;
    [numbers[at], numbers[at + 4]] = lines;
    return tag + numbers.join(', ');
  });
}

/** The boxes of notes and form controls. Excel writes these as something short of XML. */
export const moveLegacyDrawing = (text: string, shift: Shift | undefined, follow: Follow) =>
  (shift ? text.replace(SHAPE, (shape) => moveShape(shape, shift)) : text).replace(
    LINK,
    (whole, tag: string, written: string) => {
      const formula = follow(unescapeXml(written));
      return formula === unescapeXml(written) ? whole : tag + escapeXml(formula);
    },
  );
