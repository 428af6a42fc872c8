import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { SheetView } from '@/domain/sheetLook';
import { useColors } from '@/theme/palette';

import { usePorts } from '../../usePorts';
import type { LiveViewpoint } from '../../viewer/useViewpoint';
import { useViewpointListener } from '../../viewer/useViewpointListener';
import type { Viewpoint } from '../../viewer/viewpoint';
import type { GridLayout } from './gridLayout';
import { recordItems } from './recordItems';
import type { SheetDesk } from './sheetDesk';
import { createTiler, planTiles, type Tile } from './tiles';

/** The recorded tiles in and around the view. React is not rendered again as they come and go. */
export function useTiles(
  desk: SheetDesk,
  view: SheetView,
  layout: GridLayout,
  viewpoint: LiveViewpoint,
) {
  const ports = usePorts();
  const colors = useColors();
  const tiles = useSharedValue<Tile<SkPicture>[]>([]);
  const tiler = useRef<ReturnType<typeof createTiler>>(null);

  useEffect(() => {
    const ink = { text: colors.secondText, rule: colors.border };
    tiler.current = createTiler<SkPicture>({
      async record({ part, box }, task) {
        const items =
          part === 'cells' ? await view.draw(box, task) : view.drawHeadings(part, box, ink);
        return recordItems(ports, items, task);
      },
      show(shown) {
        tiles.set(shown);
        desk.onDrawn(view);
      },
      onFailure: desk.fail,
    });
    return tiler.current.stop;
  }, [view, colors, ports, tiles, desk]);

  const follow = useCallback(
    (from: Viewpoint) => void tiler.current?.follow(() => planTiles(layout, from)),
    [layout],
  );
  useViewpointListener(viewpoint, follow);
  useEffect(() => follow(viewpoint.read()), [follow, viewpoint, view, colors]);

  return tiles;
}
