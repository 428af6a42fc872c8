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

const changedIn = ({ typing, sheet }: SheetState) =>
  typing?.place.sheet === sheet && typing.text !== typing.original ? typing : null;

/** Shows in the cell what is being typed in the formula bar: a list of one tile, or none. */
export function useTypedTile({ store, fail }: SheetDesk, view: SheetView) {
  const ports = usePorts();
  const tiles = useSharedValue<Tile<SkPicture>[]>([]);

  useEffect(() => {
    let shownText: string | undefined | null = null;
    async function follow(state: SheetState) {
      const typing = changedIn(state);
      if (typing?.text === shownText) return;
      shownText = typing?.text;
      if (!typing) return tiles.set([]);
      const { box, items } = view.drawTyped(typing.place, typing.text);
      const picture = await recordItems(ports, items, createTask());
      if (typing.text === changedIn(store.getState())?.text)
        tiles.set([{ key: 'typed', of: 'cells', box, picture }]);
    }
    const listen = (state: SheetState) => void follow(state).catch(fail);
    listen(store.getState());
    return store.subscribe(listen);
  }, [store, fail, view, ports, tiles]);

  return tiles;
}
