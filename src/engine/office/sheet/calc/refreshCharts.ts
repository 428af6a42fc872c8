import { hasCode } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { readRelationships } from '../../package/relationships';
import { rewrite } from '../../xml/build';
import {
  child,
  children,
  descendants,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { Book, Source } from '../book/book';
import { remember } from '../book/remember';
import { IN_PLACE } from '../formula/evaluate';
import { loadLibrary } from '../formula/functions/library';
import type { FormulaText } from '../formula/pieces';
import { precedentsOf } from '../formula/precedents';
import type { Area } from '../formula/values';
import { withCache } from './chartCache';
import { cellsOfSeries, cornerOf } from './series';

interface Chart {
  part: string;
  sheet: number;
}

/** An element that names cells and keeps a copy of their values. */
interface Series {
  holder: XmlElement;
  formula: FormulaText;
  isTitle: boolean;
}

const chartsBySource = new WeakMap<Source, Chart[]>();

async function findCharts({ parts, sheets }: Book, task: Task): Promise<Chart[]> {
  const targetsOf = async (part: string, kind: RegExp) =>
    [...(await readRelationships(parts, part, task)).values()]
      .filter((one) => kind.test(one.kind) && parts.has(one.target))
      .map(({ target }) => target);
  const charts = new Map<string, Chart>();
  for (const sheet of sheets) {
    for (const drawing of await targetsOf(sheet.part, /^drawing$/)) {
      for (const part of await targetsOf(drawing, /^chart(Ex)?$/)) {
        try {
          await parts.readXml(part, task);
          charts.set(part, { part, sheet: sheet.index });
        } catch (error) {
          // A damaged chart is no reason to refuse an edit.
          if (!hasCode(error, 'cannotOpen')) throw error;
        }
      }
    }
  }
  return [...charts.values()];
}

export async function chartsOf(book: Book, task: Task): Promise<Chart[]> {
  if (!chartsBySource.has(book.source))
    chartsBySource.set(book.source, await findCharts(book, task));
  return chartsBySource.get(book.source)!;
}

const seriesUnder = (parent: XmlElement): Series[] =>
  children(parent).flatMap((holder) => {
    const formula = child(holder, 'f');
    if (!formula) return seriesUnder(holder);
    return { holder, formula: { text: textOf(formula) }, isTitle: parent.tag === 'tx' };
  });

const seriesIn = remember(seriesUnder);

/** A chart keeps a copy of its cells' values, which previews and our own drawing show. */
export async function refreshCharts(book: Book, hasChanged: (area: Area) => boolean, task: Task) {
  for (const { part, sheet } of await chartsOf(book, task)) {
    const chart = await book.parts.readXml(part, task);
    const fresh = new Map<XmlElement, XmlElement>();
    for (const { holder, formula, isTitle } of seriesIn(chart)) {
      const precedents = precedentsOf(book, formula, cornerOf(sheet), IN_PLACE);
      if (!precedents.isOpenEnded && !precedents.areas.some(hasChanged)) continue;
      if (precedents.usesLibrary) await loadLibrary();
      const rows = await cellsOfSeries(book, formula, sheet, task);
      const [visibleOnly] = descendants(chart, 'plotVisOnly');
      const skipsHidden = !isTitle && visibleOnly && flagAttribute(visibleOnly, 'val') !== false;
      fresh.set(holder, withCache(book, holder, rows ?? [], { isTitle, skipsHidden }));
    }
    const changed = fresh.size > 0 ? rewrite(chart, (one) => fresh.get(one) ?? one) : chart;
    if (changed !== chart) book.parts = book.parts.with({ [part]: changed });
  }
}
