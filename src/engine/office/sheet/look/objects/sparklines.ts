import { parseRange } from '@/domain/cellNames';
import type { Box, Drawn, Point } from '@/domain/drawing';
import { areaOf } from '@/domain/sheetLook';

import { BLACK } from '../../../../drawing/colors';
import { ellipsePath, polylinePath, rectPath } from '../../../../drawing/paths';
import {
  attribute,
  child,
  descendants,
  flagAttribute,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../../xml/tree';
import type { Worksheet } from '../../model';
import { grown, type Lines } from '../draw/frame';
import type { Palette } from '../styles/palette';
import type { WorkbookLook } from '../workbookLook';
import type { Floating } from './anchored';
import { readReference } from './references';

const MARGIN_PT = 2;
const MARKER_PT = 1.5;
const BAR_SHARE = 0.8;

function drawSparkline(group: XmlElement, all: unknown[], box: Box, palette: Palette): Drawn[] {
  const type = attribute(group, 'type') ?? 'line';
  const stepPt = box.widthPt / all.length;
  const points = all.flatMap((value, at) =>
    typeof value === 'number'
      ? [
          {
            value: type === 'stacked' ? Math.sign(value) : value,
            xPt: box.leftPt + (at + 0.5) * stepPt,
          },
        ]
      : [],
  );
  const low = points.reduce((least, { value }) => Math.min(least, value), Infinity);
  const high = points.reduce((most, { value }) => Math.max(most, value), -Infinity);
  const [from, to] = type === 'line' ? [low, high] : [Math.min(0, low), Math.max(0, high)];
  const yOf = (value: number) =>
    box.topPt + box.heightPt * (to > from ? (to - value) / (to - from) : 0.5);
  const colorOf = (part: string) => palette.read(child(group, `color${part}`));
  const color = colorOf('Series') ?? BLACK;

  const marks = points.flatMap(({ value, xPt }, at): Drawn[] => {
    const roles = {
      High: value === high,
      Low: value === low,
      First: at === 0,
      Last: at === points.length - 1,
      Negative: value < 0,
      Markers: type === 'line',
    };
    const role = Object.entries(roles).find(
      ([name, holds]) => holds && flagAttribute(group, name.toLowerCase()),
    );
    const fill = (role && colorOf(role[0])) ?? color;
    if (type === 'line') {
      const dot = grown({ leftPt: xPt, topPt: yOf(value), widthPt: 0, heightPt: 0 }, MARKER_PT);
      return role ? [{ kind: 'path', path: ellipsePath(dot), fill }] : [];
    }
    const stem = {
      leftPt: xPt,
      topPt: Math.min(yOf(0), yOf(value)),
      widthPt: 0,
      heightPt: Math.abs(yOf(value) - yOf(0)),
    };
    return [{ kind: 'path', path: rectPath(grown(stem, (stepPt * BAR_SHARE) / 2, 0)), fill }];
  });
  if (type !== 'line') return marks;
  const path = polylinePath(points.map(({ value, xPt }): Point => [xPt, yOf(value)]));
  const widthPt = numberAttribute(group, 'lineWeight') ?? 0.75;
  return [{ kind: 'path', path, stroke: { color, widthPt, join: 'round' } }, ...marks];
}

/** The small charts that fill one cell. */
export const readSparklines = async (
  sheet: Worksheet,
  lines: Lines,
  { workbook, styles }: WorkbookLook,
) =>
  descendants(child(sheet.xml, 'extLst'), 'sparklineGroup').flatMap((group) =>
    descendants(group, 'sparkline').flatMap((line): Floating[] => {
      const range = parseRange(textOf(child(line, 'sqref')));
      const draw: Floating['draw'] = async (box, task) => {
        const cells = (await readReference(workbook, textOf(child(line, 'f')), task)) ?? [];
        const shown = cells.filter(
          ({ isHidden }) => !isHidden || flagAttribute(group, 'displayHidden'),
        );
        return drawSparkline(
          group,
          shown.map(({ value }) => value),
          grown(box, -MARGIN_PT),
          styles.palette,
        );
      };
      return range ? [{ area: areaOf(lines, range), isPrinted: true, draw }] : [];
    }),
  );
