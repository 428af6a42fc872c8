import { Canvas, Group, Path, Picture } from '@shopify/react-native-skia';
import { memo, type ReactNode, useLayoutEffect, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { PageRegion } from '@/domain/openPdf';
import { isBoxed } from '@/domain/markGeometry';
import type { BoxedMark, Mark } from '@/domain/marks';
import { type ArtStore, useArt } from '@/hooks/viewer/markup/markArt';
import type { ToolHand } from '@/hooks/viewer/markup/useToolHand';

import type { Tile } from '../PictureLayer';
import { InkPath } from './InkPath';

interface MarkCanvasProps extends Tile, Pick<ToolHand, 'liveMark'> {
  marks: Mark[];
  selectedId: string | null;
  artStore: ArtStore;
}

// A browser blanks its oldest canvas at the 17th. Four are left for the live ink and the pad.
const MOST_LIVE_CANVASES = 12;
let liveCanvases = 0;

/** False for a canvas that must do without a lasting graphics context, and redraws more slowly. */
function useLiveContext() {
  const [isLive, setIsLive] = useState(true);
  useLayoutEffect(() => {
    const claim = () => setIsLive(liveCanvases < MOST_LIVE_CANVASES);
    claim();
    liveCanvases++;
    return () => void liveCanvases--;
  }, []);
  return isLive;
}

/** For art that is one unit wide. */
function fitTo({ leftPt, topPt, widthPt }: PageRegion) {
  'worklet';
  return [{ translateX: leftPt }, { translateY: topPt }, { scale: widthPt }];
}

function UnitArt({ mark, artStore }: { mark: BoxedMark; artStore: ArtStore }) {
  const art = useArt(artStore, mark);
  if (!art) return null;
  return (
    <Group transform={[{ scale: 1 / art.width }]}>
      {'picture' in art ? (
        <Picture picture={art.picture} />
      ) : (
        mark.kind === 'text' && <Path path={art.outline} color={mark.color} />
      )}
    </Group>
  );
}

interface HeldProps extends Pick<ToolHand, 'liveMark'> {
  mark: BoxedMark;
  children: ReactNode;
}

function Held({ mark: { id, box }, liveMark, children }: HeldProps) {
  const transform = useDerivedValue(() => {
    const live = liveMark.get();
    return fitTo(live?.id === id ? live.box : box);
  });
  return <Group transform={transform}>{children}</Group>;
}

/** A page's text, pictures and ink, within one tile. It is drawn again only when they change. */
export const MarkCanvas = memo(function MarkCanvas(props: MarkCanvasProps) {
  const { leftPt, topPt, scale, width, height, marks, selectedId, liveMark, artStore } = props;
  const isLive = useLiveContext();

  function draw(mark: Mark) {
    const { id } = mark;
    if (mark.kind === 'ink') {
      return (
        <InkPath key={id} path={artStore.pathOf(mark)} color={mark.color} width={mark.widthPt} />
      );
    }
    if (!isBoxed(mark)) return null;
    const art = <UnitArt mark={mark} artStore={artStore} />;
    return id === selectedId ? (
      <Held key={id} mark={mark} liveMark={liveMark}>
        {art}
      </Held>
    ) : (
      <Group key={id} transform={fitTo(mark.box)}>
        {art}
      </Group>
    );
  }

  return (
    <Canvas style={{ width, height }} __destroyWebGLContextAfterRender={!isLive}>
      <Group transform={[{ scale }, { translateX: -leftPt }, { translateY: -topPt }]}>
        {marks.map(draw)}
      </Group>
    </Canvas>
  );
});
