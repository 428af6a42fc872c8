import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { HighlightMark, Mark } from '@/domain/marks';
import { rangeRects } from '@/engine/pageText/ranges';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { usePens } from '@/hooks/viewer/markup/pens';
import { asWash, ON_PAPER } from '@/theme/inks';

import { Patches } from '../Patches';

export interface LayerProps {
  markup: Markup;
  pageIndex: number;
  unitsPerPt: number;
}

/** Print stays black under what is in this. */
export const MULTIPLIED = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, mixBlendMode: 'multiply' },
}).layer;

export function HighlightLayer({ markup: { store }, pageIndex, unitsPerPt }: LayerProps) {
  const isShown = (mark: Mark): mark is HighlightMark =>
    mark.pageIndex === pageIndex && mark.kind === 'highlight';
  const highlights = useStore(
    store,
    useShallow(({ marks }) => marks.filter(isShown)),
  );
  const swept = useStore(store, ({ sweep }) => sweep?.pageIndex === pageIndex && sweep.rects);
  const penColor = usePens((pens) => pens.highlight.color);

  if (highlights.length === 0 && !swept) return null;
  return (
    <View style={MULTIPLIED}>
      {highlights.map(({ id, rects, color }) => (
        <Patches
          key={id}
          testID="highlight"
          rects={rects}
          color={asWash(color)}
          unitsPerPt={unitsPerPt}
        />
      ))}
      {swept && <Patches rects={swept} color={asWash(penColor)} unitsPerPt={unitsPerPt} />}
    </View>
  );
}

export function SelectionLayer({ markup: { store }, pageIndex, unitsPerPt }: LayerProps) {
  const shown = useStore(store, ({ selection }) => selection?.pageIndex === pageIndex && selection);
  if (!shown) return null;
  const rects = rangeRects(shown.text, shown.range);
  return <Patches rects={rects} color={ON_PAPER.selection} unitsPerPt={unitsPerPt} />;
}
