import { parseRange } from '@/domain/cellNames';
import { areaOf } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';

import {
  attribute,
  child,
  descendants,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../../../xml/tree';
import type { Worksheet } from '../../model';
import { grown, type Lines } from '../draw/frame';
import type { WorkbookLook } from '../workbookLook';
import type { Floating } from './anchored';
import { drawSparkline, type Extremes, extremesOf, type Plotted } from './drawSparkline';
import { readReference } from './references';

const MARGIN_PT = 2;

function readGroup(group: XmlElement, lines: Lines, { workbook, styles }: WorkbookLook) {
  const members = descendants(group, 'sparkline');
  const asked = attribute(group, 'displayEmptyCellsAs');
  const blank = asked === 'gap' || asked === 'span' ? asked : 0;
  const sharesAxis = ['minAxisType', 'maxAxisType'].some(
    (end) => attribute(group, end) === 'group',
  );
  let shared: Extremes | undefined;

  async function readValues(member: XmlElement, task: Task): Promise<Plotted[]> {
    const cells = (await readReference(workbook, textOf(child(member, 'f')), task)) ?? [];
    return cells
      .filter(({ isHidden }) => !isHidden || flagAttribute(group, 'displayHidden'))
      .map(({ value, isBlank }) => (typeof value === 'number' ? value : isBlank ? blank : 'span'));
  }

  async function readExtremes(task: Task) {
    const all: Plotted[][] = [];
    for (const member of members) all.push(await readValues(member, task));
    return extremesOf(all.flat());
  }

  return members.flatMap((member): Floating[] => {
    const range = parseRange(textOf(child(member, 'sqref')));
    const draw: Floating['draw'] = async (box, task) => {
      if (sharesAxis) shared ??= await readExtremes(task);
      const values = await readValues(member, task);
      return drawSparkline(group, values, grown(box, -MARGIN_PT), styles.palette, shared);
    };
    return range ? [{ area: areaOf(lines, range), isPrinted: true, draw }] : [];
  });
}

/** The small charts that fill one cell. */
export const readSparklines = async (sheet: Worksheet, lines: Lines, book: WorkbookLook) =>
  descendants(child(sheet.xml, 'extLst'), 'sparklineGroup').flatMap((group) =>
    readGroup(group, lines, book),
  );
