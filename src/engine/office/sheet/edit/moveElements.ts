import { rangeName } from '@/domain/cellNames';

import {
  attribute,
  child,
  children,
  flagAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { Book } from '../book/book';
import { parseRanges, rangeIn } from '../book/layout';
import { movedAnchor } from './moveDrawings';
import { moveRule } from './moveRules';
import {
  linesOf,
  movedLine,
  movedRange,
  movedSpan,
  movedText,
  nearestLine,
  type Shift,
  withLines,
} from './shift';
import { withChangedAttributes, withChangedChildren, withChangedText } from './xmlChanges';

/** Gives nothing for an element whose cells are all deleted. */
type Mover = (element: XmlElement, shift: Shift, parent: XmlElement) => XmlElement | undefined;

// Excel offers a repair if one of these is empty.
const NEEDS_CHILDREN = new Set(
  `cols mergeCells hyperlinks dataValidations conditionalFormattings ignoredErrors protectedRanges rowBreaks
  colBreaks sortState sparklines sparklineGroups cellWatches scenario scenarios smartTags ext extLst`.split(
    /\s+/,
  ),
);

function movedList(shift: Shift, list: string): string {
  const ranges = parseRanges(list);
  const moved = ranges.map((range) => movedRange(shift, range));
  if (moved.every((range, at) => range === ranges[at])) return list;
  return moved.flatMap((range) => (range ? rangeName(range) : [])).join(' ');
}

const byAttribute =
  (name: string): Mover =>
  (element, shift) => {
    const list = attribute(element, name);
    if (!list) return element;
    const moved = movedList(shift, list);
    return moved ? withChangedAttributes(element, { [name]: moved }) : undefined;
  };

const moveMerge: Mover = (element, shift, parent) => {
  const moved = byAttribute('ref')(element, shift, parent);
  return moved === element || attribute(moved, 'ref')?.includes(':') ? moved : undefined;
};

const moveColumns: Mover = (element, shift) => {
  if (shift.isRows) return element;
  const [first, last] = ['min', 'max'].map((name) => (numberAttribute(element, name) ?? 1) - 1);
  const span = movedSpan(shift, first, Math.min(last, shift.lastLine));
  if (!span || (first >= shift.end && movedLine(shift, first) === undefined)) return undefined;
  // New columns are as wide as the one before them.
  const grows = shift.distance > 0 && last === shift.at - 1 && !flagAttribute(element, 'hidden');
  const max = Math.min(span[1] + (grows ? shift.distance : 0), shift.lastLine) + 1;
  return withChangedAttributes(element, { min: span[0] + 1, max });
};

const moveBreak: Mover = (element, shift, parent) => {
  if (shift.isRows !== (parent.tag === 'rowBreaks')) return element;
  const id = movedLine(shift, numberAttribute(element, 'id') ?? 0);
  return id ? withChangedAttributes(element, { id }) : undefined;
};

const moveFilterColumn: Mover = (element, shift, parent) => {
  const left = rangeIn(parent)?.left;
  if (shift.isRows || left === undefined) return element;
  const column = movedLine(shift, left + (numberAttribute(element, 'colId') ?? 0));
  if (column === undefined) return undefined;
  return withChangedAttributes(element, { colId: column - nearestLine(shift, left) });
};

const moveFrozenPane: Mover = (element, shift, view) => {
  const name = shift.isRows ? 'ySplit' : 'xSplit';
  const count = numberAttribute(element, name);
  if (!count || !attribute(element, 'state')?.startsWith('frozen')) return element;
  const [corner, firstFree] = [view, element].map((one) => rangeIn(one, 'topLeftCell'));
  const start = corner ? linesOf(shift, corner)[0] : 0;
  const last = movedSpan(shift, 0, start + count - 1)?.[1] ?? -1;
  if (last < start || last === start + count - 1) return element;
  const topLeftCell = firstFree && rangeName(withLines(shift, firstFree, last + 1, last + 1));
  return withChangedAttributes(element, { [name]: last - start + 1, topLeftCell });
};

const moveListed: Mover = (element, shift) => {
  const list = movedList(shift, textOf(element));
  return list ? withChangedText(element, () => list) : undefined;
};

const named = (tags: string, mover: Mover) => tags.split(' ').map((tag) => [tag, mover] as const);

/** What lies on the sheet whose lines move. */
const MOVERS = new Map<string, Mover>([
  ...named('dimension hyperlink autoFilter sortState sortCondition', byAttribute('ref')),
  ...named('comment threadedComment', byAttribute('ref')),
  ...named('ignoredError protectedRange', byAttribute('sqref')),
  ...named('cellWatch inputCells cellSmartTags', byAttribute('r')),
  ['mergeCell', moveMerge],
  ['col', moveColumns],
  ['brk', moveBreak],
  ['filterColumn', moveFilterColumn],
  ['pane', moveFrozenPane],
  ['sqref', moveListed],
  ['anchor', movedAnchor],
]);

/** An element that is nothing without this child. */
const VITAL_CHILD: Record<string, string | undefined> = {
  sparkline: 'sqref',
  sparklineGroup: 'sparklines',
  ignoredError: 'sqref',
  protectedRange: 'sqref',
};

function recounted(list: XmlElement): XmlElement[] {
  const items = children(list);
  const vital = VITAL_CHILD[list.tag];
  if (vital ? !child(list, vital) : items.length === 0 && NEEDS_CHILDREN.has(list.tag)) return [];
  const counts = {
    count: attribute(list, 'count') && items.length,
    manualBreakCount:
      attribute(list, 'manualBreakCount') &&
      items.filter((one) => flagAttribute(one, 'man')).length,
  };
  return [withChangedAttributes(list, counts)];
}

/** Follows a shift through the XML of a sheet, or of one of its tables or lists of comments. */
export function moveElements(
  book: Book,
  shift: Shift,
  sheet: number,
  root: XmlElement,
): XmlElement {
  const follow = (text: string) => movedText(book, shift, text, sheet);

  const withMovedChildren = (parent: XmlElement) =>
    withChangedChildren(
      parent,
      parent.children.flatMap((one) => move(one, parent)),
    );

  function move(old: XmlElement, parent: XmlElement): XmlElement[] {
    const { tag } = old;
    if (tag === 'conditionalFormatting' || tag === 'dataValidation') {
      return moveRule(book, shift, sheet, old);
    }
    if (tag === 'f') return [withChangedText(old, follow)];
    const inner = withMovedChildren(old);
    return (inner === old ? [old] : recounted(inner)).flatMap((one) => {
      const mover = sheet === shift.sheet ? MOVERS.get(tag) : undefined;
      const moved = mover ? mover(one, shift, parent) : one;
      return moved ? withLinksFollowed(moved, follow) : [];
    });
  }

  return withLinksFollowed(withMovedChildren(root), follow);
}

const LINKS = ['location', 'linkedCell', 'listFillRange', 'fmlaLink', 'fmlaRange', 'fmlaTxbx'];

function withLinksFollowed(element: XmlElement, follow: (text: string) => string): XmlElement {
  const isOutward =
    element.tag === 'hyperlink' &&
    Object.keys(element.attributes).some((name) => name.endsWith(':id'));
  return LINKS.reduce((one, name) => {
    const text = isOutward ? undefined : attribute(one, name);
    return text ? withChangedAttributes(one, { [name]: follow(text) }) : one;
  }, element);
}
