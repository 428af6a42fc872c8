import type { Drawn } from '@/domain/drawing';

import { drawChartShapes } from './chartShapes';
import { type DrawingContext, relationshipOf } from './context';
import { drawEmbeddedObject } from './embeddedObject';
import { orElse } from './orElse';
import type { DrawMembers, Placed } from './placed';
import { drawSmartArt } from './smartArt';
import { drawTable } from './table/drawTable';
import type { MaybeElement } from './units';

const NAMES = new Map([
  ['tbl', ['Table', 'tables']],
  ['chart', ['Chart', 'charts']],
  ['relIds', ['Diagram', 'diagrams']],
  ['oleObj', ['Embedded object', 'embedded objects']],
  ['pic', ['Picture', 'pictures']],
]);

/** For its labelled box, and for the note. */
export const namesOfGraphic = (content: MaybeElement) =>
  NAMES.get(content?.tag ?? '') ?? ['Object', 'objects'];

/** What a `graphicData` holds. Undefined where it cannot be drawn. */
export async function drawGraphic(
  content: MaybeElement,
  placed: Placed,
  context: DrawingContext,
  drawMembers: DrawMembers,
): Promise<Drawn[] | undefined> {
  switch (content?.tag) {
    case 'tbl':
      return drawTable(content, placed, context);
    case 'relIds':
      return drawSmartArt(content, placed.frame, context, drawMembers);
    case 'oleObj':
      return drawEmbeddedObject(content, placed.frame, context, drawMembers);
    case 'chart': {
      const name = relationshipOf(content, 'id', context)?.target ?? '';
      const { drawChart } = await import('../chart/drawChart');
      const within = { ...context, host: { cellsOf: context.host.cellsOf } };
      return [
        ...(await drawChart(name, placed.frame, within)),
        ...(await orElse([], () => drawChartShapes(name, placed.frame, within, drawMembers))),
      ];
    }
    default:
      return undefined;
  }
}
