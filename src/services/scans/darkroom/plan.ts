import { SCAN_FILTERS, type ScanOutput, type ScanSession } from '@/domain/scan';

import type { Step, Steps } from './steps';
import { outputKey, type Tray } from './trays';

/** A lower rank overtakes a higher one. Full-size work shares one, so two pages are never decoded at once. */
export const RANK = { inView: 0, thumbnail: 1, fullSize: 2 };

export interface PlannedStep extends Step {
  rank: number;
  isUnwanted?(): boolean;
}

/** Something that a caller is waiting for. */
export interface Order {
  rank: number;
  nextStep(): Step | undefined;
}

/** A scan in the darkroom. */
export interface Roll {
  session: ScanSession;
  trays: Tray[];
  /** What pages are prepared for ahead of an export. Null while no screen shows the scan. */
  likelyOutput(): ScanOutput | null;
}

export interface Demand {
  rolls: Roll[];
  orders: Order[];
  focusedPageId: string | null;
  isSpaceTight: boolean;
}

function firstOf<Item, Found>(items: Item[], find: (item: Item) => Found | undefined) {
  for (const item of items) {
    const found = find(item);
    if (found) return found;
  }
  return undefined;
}

function outwardFrom<Item>(items: Item[], start: number): Item[] {
  const sorted = items.slice(start, start + 1);
  for (let away = 1; sorted.length < items.length; away++) {
    if (start + away < items.length) sorted.push(items[start + away]);
    if (start - away >= 0) sorted.push(items[start - away]);
  }
  return sorted;
}

const ranked = (rank: number, step?: Step) => step && { ...step, rank };

export function planNextStep(steps: Steps, demand: Demand): PlannedStep | undefined {
  // An exporting scan gets only what its job orders.
  const rolls = demand.rolls.filter(({ session }) => session.status !== 'exporting');
  const shown = rolls.filter((roll) => roll.likelyOutput());
  const unfinished = rolls.filter(({ session }) => session.status !== 'done');
  const isFocused = ({ page }: Tray) => page.id === demand.focusedPageId;

  const ordered = (rank: number) =>
    firstOf(demand.orders, (order) => (order.rank === rank ? order.nextStep() : undefined));
  const thumbnail = (tray: Tray) => steps.towardPreviews(tray, [tray.page.filter]);

  function focusedPage({ trays }: Roll) {
    const tray = trays.find(isFocused);
    if (!tray) return undefined;
    const { filter } = tray.page;
    const ownFirst = [filter, ...SCAN_FILTERS.filter((other) => other !== filter)];
    return steps.towardWorkingCopy(tray) ?? steps.towardPreviews(tray, ownFirst);
  }

  function thumbnails({ trays }: Roll) {
    const focused = trays.findIndex(isFocused);
    // With no page in focus the camera is open, and it shows the latest.
    return firstOf(outwardFrom(trays, focused < 0 ? trays.length - 1 : focused), thumbnail);
  }

  /** For the card that offers an unfinished scan. */
  const cover = ({ trays }: Roll) => firstOf(trays.slice(0, 1), thumbnail);

  function printsAhead({ trays, likelyOutput }: Roll) {
    const output = likelyOutput();
    if (!output || demand.isSpaceTight) return undefined;
    const step = firstOf(trays, (tray) => steps.towardPrint(tray, output));
    const isUnwanted = () => outputKey(likelyOutput() ?? output) !== outputKey(output);
    return step && { ...step, isUnwanted };
  }

  return (
    ranked(RANK.inView, ordered(RANK.inView) ?? firstOf(shown, focusedPage)) ??
    ranked(RANK.thumbnail, firstOf(shown, thumbnails) ?? firstOf(unfinished, cover)) ??
    ranked(RANK.fullSize, ordered(RANK.fullSize) ?? firstOf(unfinished, printsAhead))
  );
}
