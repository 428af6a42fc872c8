import { Pressable, StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import type { ShownSlide, SlideTextBox } from '@/domain/slides';
import { boundsOf, polylinePath } from '@/engine/drawing/paths';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import type { Size } from '@/utils/fit';

interface SlideStageProps {
  slide: ShownSlide | null;
  label: string;
  size: Size;
  chosen: SlideTextBox | null;
  onChoose(box: SlideTextBox): void;
}

export const STAGE_MARGIN = SPACE.md;

/** Boxes with text come over bare shapes, and small ones over large, so that each can be reached. */
function targetsOf({ boxes, page }: ShownSlide, width: number) {
  const scale = width / page.widthPt;
  return boxes
    .map((box) => {
      const { leftPt, topPt, widthPt, heightPt } = boundsOf(polylinePath(box.corners));
      const place = {
        left: leftPt * scale,
        top: topPt * scale,
        width: widthPt * scale,
        height: heightPt * scale,
      };
      return {
        box,
        place,
        isBare: Number(!box.isPrompt && box.text === ''),
        area: widthPt * heightPt,
      };
    })
    .sort((one, other) => other.isBare - one.isBare || other.area - one.area);
}

export function SlideStage({ slide, label, size, chosen, onChoose }: SlideStageProps) {
  const colors = useColors();
  return (
    <View style={[styles.stage, { backgroundColor: colors.stage }]}>
      <View style={[styles.slide, size, { backgroundColor: colors.paper }]}>
        {slide ? (
          <DrawingView page={slide.page} width={size.width} label={label} />
        ) : (
          <Spinner label="Drawing" />
        )}
        {/* The list under the slide offers the same boxes to a screen reader. */}
        <View aria-hidden style={styles.targets}>
          {(slide ? targetsOf(slide, size.width) : []).map(({ box, place }) => (
            <Pressable
              key={box.number}
              tabIndex={-1}
              onPress={() => onChoose(box)}
              style={({ pressed }) => [
                styles.target,
                place,
                {
                  borderColor:
                    colors[pressed || box.number === chosen?.number ? 'primaryFill' : 'clear'],
                },
              ]}
            />
          ))}
        </View>
        {slide?.isHidden && <Pill text="Hidden" icon="eye-off-outline" style={styles.hidden} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', padding: STAGE_MARGIN },
  slide: { boxShadow: SHADOW.card },
  targets: { position: 'absolute', inset: 0, overflow: 'hidden' },
  target: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.badge },
  hidden: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, pointerEvents: 'none' },
});
