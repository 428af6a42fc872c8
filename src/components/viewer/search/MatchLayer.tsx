import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PageRegion } from '@/domain/openPdf';
import { rangeRects } from '@/engine/pageText/ranges';
import { isHighlighted } from '@/hooks/viewer/markup/highlighting';
import type { Finding, PageMatches } from '@/hooks/viewer/search/createFinding';
import { usePageText } from '@/hooks/viewer/usePageText';
import { ON_PAPER } from '@/theme/inks';
import { RADIUS } from '@/theme/metrics';

import { type LayerProps, MULTIPLIED } from '../markup/HighlightLayer';
import { Patches } from '../Patches';

interface MatchLayerProps extends LayerProps {
  finding: Finding;
}

const RING = 1.5;

function Matches({
  markup,
  finding,
  pageIndex,
  unitsPerPt,
  ranges,
}: MatchLayerProps & PageMatches) {
  const text = usePageText(markup.readText, pageIndex, { matches: ranges });
  const marks = useStore(markup.store, (state) => state.marks);
  const currentIndex = useStore(finding.store, ({ current }) =>
    current?.pageIndex === pageIndex ? current.index : -1,
  );
  const matches = useMemo(
    () => (text ? ranges.map((range) => rangeRects(text, range)) : []),
    [text, ranges],
  );
  // A match that has been highlighted shows the highlight's own colour.
  const tinted = useMemo(
    () => matches.filter((rects) => !isHighlighted(marks, pageIndex, rects)).flat(),
    [matches, marks, pageIndex],
  );

  const ringAround = ({ leftPt, topPt, widthPt, heightPt }: PageRegion) => ({
    left: leftPt * unitsPerPt - RING,
    top: topPt * unitsPerPt - RING,
    width: widthPt * unitsPerPt + 2 * RING,
    height: heightPt * unitsPerPt + 2 * RING,
  });
  return (
    <>
      <View style={MULTIPLIED}>
        <Patches testID="match" rects={tinted} color={ON_PAPER.match} unitsPerPt={unitsPerPt} />
      </View>
      {matches[currentIndex]?.map((rect, index) => (
        <View key={index} testID="current-match" style={[styles.ring, ringAround(rect)]} />
      ))}
    </>
  );
}

export function MatchLayer(props: MatchLayerProps) {
  const onPage = useStore(props.finding.store, ({ found }) =>
    found.find(({ pageIndex }) => pageIndex === props.pageIndex),
  );
  return onPage && <Matches {...props} ranges={onPage.ranges} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderWidth: RING,
    borderRadius: RADIUS.badge,
    borderColor: ON_PAPER.currentMatch,
  },
});
