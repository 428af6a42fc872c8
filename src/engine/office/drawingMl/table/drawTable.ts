import type { Box, Drawn } from '@/domain/drawing';

import { rectPath } from '../../../drawing/paths';
import { attribute, child, descend, flagAttribute, type XmlElement } from '../../xml/tree';
import type { DrawingContext } from '../context';
import { type FillSource, findFill } from '../fill';
import { cornersOf, frameOf } from '../frame';
import { painterOf } from '../paint';
import type { Placed } from '../placed';
import { readParagraphs, type TextAncestry } from '../text/paragraphs';
import {
  anchorShareOf,
  boxBeforeTurning,
  directionOf,
  insetBox,
  placeInArea,
  USUAL_INSETS_PT,
} from '../text/textArea';
import { layOutText } from '../text/textBlock';
import { type MaybeElement, pointsAttribute } from '../units';
import { createBorders } from './borders';
import { edgesOf, gridOf, type Region } from './grid';
import { findTableStyle, styleFill, stylePartsFor, styleText } from './tableStyle';

const MARGINS = ['marL', 'marT', 'marR', 'marB'];

function cellText(
  cell: XmlElement,
  widthPt: number,
  ancestry: TextAncestry,
  context: DrawingContext,
) {
  const [properties, body] = [child(cell, 'tcPr'), child(cell, 'txBody')];
  const margins = MARGINS.map(
    (name, side) => pointsAttribute(properties, name) ?? USUAL_INSETS_PT[side],
  );
  const { degrees, upright } = directionOf(attribute(properties, 'vert'));
  const paragraphs = body ? readParagraphs(body, ancestry, context) : [];
  const flow = {
    heightPt: Infinity,
    isWrapped: true,
    upright,
    isCentered: flagAttribute(properties, 'anchorCtr'),
  };
  const layOut = (measurePt: number) =>
    layOutText(paragraphs, { ...flow, widthPt: measurePt }, context);
  // Turned text runs along the row's height, so it waits until that is known.
  const level = degrees ? undefined : layOut(widthPt - margins[0] - margins[2]);

  return {
    neededPt: (level?.heightPt ?? 0) + margins[1] + margins[3],
    draw(box: Box): Drawn[] {
      const area = boxBeforeTurning(insetBox(box, margins), degrees);
      const { items, heightPt } = level ?? layOut(area.widthPt);
      const downPt = (area.heightPt - heightPt) * anchorShareOf(attribute(properties, 'anchor'));
      return items.length > 0 ? [placeInArea(items, area, degrees, downPt)] : [];
    },
  };
}

async function drawFill(
  own: MaybeElement,
  styles: MaybeElement[],
  box: Box,
  context: DrawingContext,
) {
  const element = findFill(own);
  const source = styles.reduceRight<FillSource | undefined>(
    (found, style) => found ?? styleFill(style, context),
    element && { element, context },
  );
  const paint = await painterOf(source, box);
  return paint ? [paint(rectPath(box))] : [];
}

/** A `tbl`. It takes its size from its columns and its text, and only its corner from the frame. */
export async function drawTable(
  table: XmlElement,
  { frame, listStyles }: Placed,
  context: DrawingContext,
) {
  const properties = child(table, 'tblPr');
  const grid = gridOf(table);
  const style = await findTableStyle(properties, context);
  const partsOf = stylePartsFor(style, properties, grid);
  const fromLeft = edgesOf(grid.widthsPt, frame.leftPt);
  const rightPt = fromLeft[fromLeft.length - 1];
  const xs = flagAttribute(properties, 'rtl')
    ? fromLeft.map((x) => frame.leftPt + rightPt - x)
    : fromLeft;

  const borders = createBorders(context);
  const cells = [];
  for (const cell of grid.cells) {
    await context.task.checkpoint();
    const parts = partsOf(cell);
    const widthPt = Math.abs(xs[cell.right] - xs[cell.left]);
    const nearLists = [descend(cell.element, 'txBody', 'lstStyle')];
    borders.add(cell, parts);
    cells.push({
      ...cell,
      parts,
      text: cellText(
        cell.element,
        widthPt,
        { nearLists, styled: styleText(parts), farLists: listStyles },
        context,
      ),
    });
  }

  const heightsPt = [...grid.heightsPt];
  for (const { top, bottom, text } of [...cells].sort((one, other) => one.bottom - other.bottom)) {
    const presentPt = heightsPt.slice(top, bottom).reduce((sum, one) => sum + one);
    heightsPt[bottom - 1] += Math.max(0, text.neededPt - presentPt);
  }
  const ys = edgesOf(heightsPt, frame.topPt);
  const boxOf = ({ top, left, bottom, right }: Region): Box => ({
    leftPt: Math.min(xs[left], xs[right]),
    topPt: ys[top],
    widthPt: Math.abs(xs[right] - xs[left]),
    heightPt: ys[bottom] - ys[top],
  });

  const whole = boxOf({ top: 0, left: 0, bottom: heightsPt.length, right: xs.length - 1 });
  const fills = await drawFill(properties, [child(style, 'tblBg')], whole, context);
  const texts: Drawn[] = [];
  for (const cell of cells) {
    const { element: owner, parts, text } = cell;
    const box = boxOf(cell);
    const styles = parts.map(({ element }) => child(element, 'tcStyle'));
    fills.push(...(await drawFill(child(owner, 'tcPr'), styles, box, context)));
    texts.push(...text.draw(box));
    context.host.onText?.({
      owner,
      body: child(owner, 'txBody'),
      corners: cornersOf({ ...frameOf(undefined), ...box }),
    });
  }
  return [...fills, ...borders.draw(xs, ys), ...texts];
}
