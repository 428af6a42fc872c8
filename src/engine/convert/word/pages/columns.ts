import { BLACK } from '../../../drawing/colors';
import type { SetSection } from '../content';
import { boxBetween, filled } from '../flow/borders';
import { flow, type FlowOptions } from '../flow/flow';
import type { Cursor, Draw, Flowed, Region } from '../flow/types';
import { measureFootnotes } from './footnotes';

export interface FilledColumn extends Flowed {
  region: Region;
  /** Its section has no other. */
  isSingle: boolean;
}

// Balanced columns end within this of the best height.
const BALANCE_STEP_PT = 1;
const RULE_PT = 0.5;

const lastOf = (columns: FilledColumn[]) => columns[columns.length - 1];

export const bottomOf = (columns: FilledColumn[]) =>
  Math.max(...columns.map(({ bottomPt }) => bottomPt));

function fillEach({ section, blocks }: SetSection, start: Cursor, band: Region, stopAt?: number) {
  const columns: FilledColumn[] = [];
  let { obstacles } = band;
  let from = start;
  for (const { leftPt, widthPt } of section.columns) {
    const region = {
      ...band,
      leftPt: band.leftPt + leftPt,
      widthPt,
      obstacles,
      footnotesPt: measureFootnotes(widthPt),
    };
    const flowed = flow(blocks, from, region, { stopAt });
    columns.push({ ...flowed, region, isSingle: false });
    if (!flowed.rest || flowed.endedBy === 'page') break;
    from = flowed.rest;
    obstacles = obstacles.concat(flowed.floats);
  }
  return columns;
}

/**
 * One section's share of a page. With several columns, each keeps its own footnotes, and they are
 * levelled if `isBalanced` and the text ends here.
 */
export function fillColumns(
  section: SetSection,
  from: Cursor,
  region: Region,
  options: FlowOptions & { isBalanced: boolean },
): FilledColumn[] {
  if (section.section.columns.length === 1)
    return [{ ...flow(section.blocks, from, region, options), region, isSingle: true }];
  const band = {
    ...region,
    topPt: region.topPt + (options.afterPt ?? 0),
    bottomPt: region.bottomPt - (region.footnotesPt?.(region.references, true) ?? 0),
    references: [],
  };
  let best = fillEach(section, from, band, options.stopAt);
  if (!options.isBalanced || lastOf(best).rest) return best;
  for (let [lowPt, highPt] = [band.topPt, band.bottomPt]; highPt - lowPt > BALANCE_STEP_PT;) {
    const bottomPt = (lowPt + highPt) / 2;
    const tried = fillEach(section, from, { ...band, bottomPt, mustAdvance: false });
    if (lastOf(tried).rest) lowPt = bottomPt;
    else [best, highPt] = [tried, bottomPt];
  }
  return best;
}

export const columnRules =
  (columns: FilledColumn[]): Draw =>
  ({ items }, xPt, yPt) => {
    const regions = columns
      .map(({ region }) => region)
      .sort((one, other) => one.leftPt - other.leftPt);
    regions.slice(1).forEach(({ leftPt, topPt }, index) => {
      const atPt = xPt + (regions[index].leftPt + regions[index].widthPt + leftPt) / 2;
      items.push(
        filled(boxBetween(atPt, yPt + topPt, atPt + RULE_PT, yPt + bottomOf(columns)), BLACK),
      );
    });
  };
