import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { SheetView } from '@/domain/sheetLook';
import { createTask } from '@/utils/task';

import { usePorts } from '../../usePorts';
import type { SheetDesk } from './sheetDesk';
import type { SheetState } from './sheetState';
import { recordItems } from './recordItems';
import type { Tile } from './tiles';

function changedIn({ typing, sent, sheet }: SheetState) {
  const entry = typing && typing.text !== typing.original ? typing : sent;
  return entry?.place.sheet === sheet ? entry : null;
}

/** Shows in the cell what is being typed in the formula bar: a list of one tile, or none. */
export function useTypedTile({ store, fail }: SheetDesk, view: SheetView) {
  const ports = usePorts();
  const tiles = useSharedValue<Tile<SkPicture>[]>([]);

  useEffect(() => {
    let shownText: string | undefined | null = null;
    async function follow() {
      // One action can set the store several times, and only its last state counts.
      await Promise.resolve();
      const typing = changedIn(store.getState());
      if (typing?.text === shownText) return;
      shownText = typing?.text;
      if (!typing) return tiles.set([]);
      const { box, items } = view.drawTyped(typing.place, typing.text);
      const picture = await recordItems(ports, items, createTask());
      if (typing.text === changedIn(store.getState())?.text)
        tiles.set([{ key: 'typed', part: 'cells', box, picture }]);
    }
    const listen = () => void follow().catch(fail);
    listen();
    return store.subscribe(listen);
  }, [store, fail, view, ports, tiles]);

  return tiles;
}
