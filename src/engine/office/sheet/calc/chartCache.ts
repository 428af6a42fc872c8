import { element, withAttributes, withChildren } from '../../xml/build';
import { attribute, child, children, textOf, type XmlElement } from '../../xml/tree';
import type { Book } from '../book/book';
import { show } from '../book/show';
import { formatOf } from '../book/styles';
import type { SeriesCell } from './series';

/** Undefined is a point that is left out: an empty cell, or one whose result is stale. */
type Points = (string | undefined)[];

function pointOf(book: Book, { cell }: SeriesCell, isNumeric: boolean) {
  if (!cell || cell.isStale || cell.value === null) return undefined;
  if (isNumeric) return typeof cell.value === 'number' ? String(cell.value) : undefined;
  if (typeof cell.value === 'string') return cell.value;
  return show(cell.value, formatOf(book, cell.style), book.source.is1904).text;
}

/** `list` is a cache, or one level of it. The charts of Excel 2016 put a point's text in no `v`. */
function withPoints(list: XmlElement, points: Points): XmlElement {
  const { prefix } = list;
  const isBare = attribute(list, 'ptCount') !== undefined;
  const old = new Map(
    children(list, 'pt').map((point) => [Number(attribute(point, 'idx')), point]),
  );
  const fresh = points.flatMap((text, idx) => {
    const known = old.get(idx);
    if (text === undefined) return [];
    if (known && (textOf(known) === text || String(+textOf(known)) === text)) return known;
    const point = known ?? element(prefix, 'pt', { idx });
    return withChildren(point, [isBare ? text : element(prefix, 'v', {}, [text])]);
  });
  const isSame =
    fresh.length === old.size && [...old.values()].every((one, at) => one === fresh[at]);
  const others = children(list).filter(({ tag }) => tag !== 'pt' && tag !== 'extLst');
  const filled = isSame
    ? list
    : withChildren(list, [...others, ...fresh, ...children(list, 'extLst')]);
  return withCount(filled, points.length);
}

function withCount(list: XmlElement, count: number): XmlElement {
  const counter = child(list, 'ptCount');
  const stated = counter ? attribute(counter, 'val') : attribute(list, 'ptCount');
  if (stated === undefined || Number(stated) === count) return list;
  if (!counter) return withAttributes(list, { ptCount: count });
  return replacing(list, (one) => (one === counter ? withAttributes(one, { val: count }) : one));
}

function replacing(parent: XmlElement, change: (one: XmlElement) => XmlElement): XmlElement {
  const all = parent.children.map(change);
  return all.every((one, at) => one === parent.children[at]) ? parent : withChildren(parent, all);
}

/** Gives a series the values of its cells. It stays the same element if it has them already. */
export function withCache(
  book: Book,
  holder: XmlElement,
  rows: SeriesCell[][],
  { isTitle = false, skipsHidden = false },
): XmlElement {
  const isNumeric = holder.tag.startsWith('num');
  const pointsOf = (cells: SeriesCell[]) =>
    cells
      .filter((one) => !skipsHidden || !one.isHidden)
      .map((one) => pointOf(book, one, isNumeric));

  function fill(cache: XmlElement): XmlElement {
    const levels = children(cache, 'lvl');
    if (levels.length === 0) {
      const points = pointsOf(rows.flat());
      return withPoints(cache, isTitle ? [points.filter(Boolean).join(' ') || undefined] : points);
    }
    const columns = (rows[0] ?? []).map((_, at) => rows.flatMap((row) => row[at] ?? []));
    // The innermost level comes first.
    const lines = (columns.length === levels.length ? columns : rows).map(pointsOf).reverse();
    const filled = replacing(cache, (one) =>
      levels.includes(one) ? withPoints(one, lines[levels.indexOf(one)] ?? []) : one,
    );
    return withCount(filled, lines[0]?.length ?? 0);
  }

  if (child(holder, 'lvl')) return fill(holder);
  return replacing(holder, (one) => (one.tag.endsWith('Cache') ? fill(one) : one));
}
