import type { Box } from '@/domain/drawing';
import type { LineCounts } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Viewpoint } from '../../viewer/viewpoint';
import { type GridLayout, type Track, tracksOf } from './gridLayout';

/** A square of cells, or a stretch of the rows' or the columns' headings. */
export interface TilePlace {
  key: string;
  part: 'cells' | keyof LineCounts;
  box: Box;
}

export interface Tile<Picture> extends TilePlace {
  picture: Picture;
}

export interface TilePlan {
  inView: TilePlace[];
  /** The ring around them. */
  near: TilePlace[];
}

// About 90 cells, which the phone draws within one slice.
const TILE_PT = 256;

export function planTiles(layout: GridLayout, viewpoint: Viewpoint): TilePlan {
  const { unitsPerPt, across, down } = tracksOf(layout, viewpoint);
  const { headings } = layout;

  function startsAlong({ headingEnd, frozenEnd, length, scroll }: Track, marginPt: number) {
    const starts = new Set<number>();
    const cover = (from: number, to: number, morePt: number) => {
      const first = Math.max(0, Math.floor(((from - headingEnd) / unitsPerPt - morePt) / TILE_PT));
      const endPt = (to - headingEnd) / unitsPerPt + morePt;
      for (let pt = first * TILE_PT; pt < endPt; pt += TILE_PT) starts.add(pt);
    };
    cover(headingEnd, frozenEnd, 0);
    cover(frozenEnd + scroll, length + scroll, marginPt);
    return Array.from(starts);
  }

  function placesWithin(marginPt: number) {
    const [lefts, tops] = [startsAlong(across, marginPt), startsAlong(down, marginPt)];
    const place = (
      part: TilePlace['part'],
      leftPt: number,
      topPt: number,
      widthPt = TILE_PT,
      heightPt = TILE_PT,
    ) => ({
      key: `${part} ${leftPt} ${topPt} ${widthPt}`,
      part,
      box: { leftPt, topPt, widthPt, heightPt },
    });
    // The headings cost little, and tell where a fling has got to.
    return [
      ...tops.map((top) => place('rows', 0, top, headings.widthPt)),
      ...lefts.map((left) => place('columns', left, 0, TILE_PT, headings.heightPt)),
      ...tops.flatMap((top) => lefts.map((left) => place('cells', left, top))),
    ];
  }

  const inView = placesWithin(0);
  const keys = new Set(inView.map(({ key }) => key));
  return { inView, near: placesWithin(TILE_PT).filter(({ key }) => !keys.has(key)) };
}

interface TileWork<Picture> {
  record(place: TilePlace, task: Task): Promise<Picture>;
  show(tiles: Tile<Picture>[]): void;
  onFailure(error: unknown): void;
}

/**
 * Draws the tiles of one state of a sheet. The next is chosen only when the last is done, so a
 * fling leaves no backlog. Its first showing is a whole screen: old and new totals never mix.
 */
export function createTiler<Picture>({ record, show, onFailure }: TileWork<Picture>) {
  let tiles = new Map<string, Tile<Picture>>();
  let planNow: () => TilePlan;
  let [isWorking, isStopped, hasShown] = [false, false, false];

  async function work() {
    const task = createTask({ isCancelled: () => isStopped });
    for (let isChanged = false; ; isChanged = true) {
      const { inView, near } = planNow();
      const wanted = inView.concat(near);
      const next = wanted.find(({ key }) => !tiles.has(key));
      hasShown ||= !next || !inView.includes(next);
      if (isChanged && hasShown && !isStopped) {
        const kept = wanted.flatMap(({ key }) => tiles.get(key) ?? []);
        tiles = new Map(kept.map((tile) => [tile.key, tile]));
        show(kept);
      }
      if (!next) return;
      await (inView.includes(next) ? task.checkpoint() : task.giveWay());
      tiles.set(next.key, { ...next, picture: await record(next, task) });
    }
  }

  return {
    async follow(plan: () => TilePlan) {
      planNow = plan;
      if (isWorking || isStopped) return;
      isWorking = true;
      await work().catch((error: unknown) => isStopped || onFailure(error));
      isWorking = false;
    },
    stop: () => void (isStopped = true),
  };
}
