import type { PageBox } from '@/domain/pageContent';
import { boundsOf } from '@/utils/pageBoxes';

import type { Item } from '../items';
import { byLeft, byTop } from '../measures';

export interface Bundle extends PageBox {
  items: Item[];
}

/** Strips, from `first` up to `end`, through all of which one gap runs. */
export interface Channel {
  first: number;
  end: number;
  leftPt: number;
  rightPt: number;
}

// Things that overlap by less are still one above the other.
const OVERLAP_PT = 1;

const bundleOf = (items: Item[]): Bundle => ({ ...boundsOf(items), items });
export const joinBundles = (all: Bundle[]) => bundleOf(all.flatMap(({ items }) => items));

function bundle(sorted: Item[], startOf: (item: Item) => number, endOf: (item: Item) => number) {
  const groups: Item[][] = [];
  let endPt = -Infinity;
  for (const item of sorted) {
    if (startOf(item) >= endPt) groups.push([]);
    groups[groups.length - 1].push(item);
    endPt = Math.max(endPt, endOf(item));
  }
  return groups.map(bundleOf);
}

/** Cuts wherever a level line can pass between the items. */
export const stripsOf = (items: Item[]) =>
  bundle(
    [...items].sort(byTop),
    ({ topPt }) => topPt + OVERLAP_PT,
    ({ bottomPt }) => bottomPt,
  );

/** Cuts at each upright gap. Beside a table or a picture, any gap is wide enough. */
export function slicesOf(items: Item[], gutterPt: number): Bundle[] {
  const haloOf = ({ kind }: Item) => (kind === 'text' ? gutterPt / 2 : -gutterPt / 2);
  return bundle(
    [...items].sort(byLeft),
    (item) => item.leftPt - haloOf(item),
    (item) => item.rightPt + haloOf(item),
  );
}

/** Every gap between two items, followed up and down as far as it goes. The tallest come first. */
export function findChannels(strips: Bundle[], gutterPt: number): Channel[] {
  const insetOf = ({ items }: Bundle) => (items.some(({ kind }) => kind !== 'text') ? gutterPt : 0);
  const gapsByStrip = strips.map(({ items }) => {
    const slices = slicesOf(items, gutterPt);
    return [...slices, undefined].map((slice, index) => ({
      leftPt: index > 0 ? slices[index - 1].rightPt - insetOf(slices[index - 1]) : -Infinity,
      rightPt: slice ? slice.leftPt + insetOf(slice) : Infinity,
      isFollowed: index === 0 || !slice,
    }));
  });

  function passes(channel: Channel, strip: number) {
    const shareOf = (gap: { leftPt: number; rightPt: number }) =>
      Math.min(gap.rightPt, channel.rightPt) - Math.max(gap.leftPt, channel.leftPt);
    // Text is ragged on its right, so of two ways on, the one to the right is the gutter.
    const gap = gapsByStrip[strip]?.filter((one) => shareOf(one) >= gutterPt).pop();
    if (!gap) return false;
    channel.leftPt = Math.max(channel.leftPt, gap.leftPt);
    channel.rightPt = Math.min(channel.rightPt, gap.rightPt);
    gap.isFollowed ||= gap.rightPt - channel.rightPt < 2 * gutterPt;
    return true;
  }

  const channels = new Map<string, Channel>();
  gapsByStrip.forEach((gaps, strip) => {
    for (const { leftPt, rightPt, isFollowed } of gaps) {
      if (isFollowed) continue;
      const channel = { first: strip, end: strip + 1, leftPt, rightPt };
      while (passes(channel, channel.end)) channel.end++;
      while (passes(channel, channel.first - 1)) channel.first--;
      channels.set(`${channel.first} ${channel.end}`, channel);
    }
  });
  const heightOf = ({ first, end }: Channel) => strips[end - 1].bottomPt - strips[first].topPt;
  return [...channels.values()].sort((a, b) => heightOf(b) - heightOf(a));
}
