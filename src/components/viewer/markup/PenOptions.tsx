import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InkChoices } from '@/components/ui/InkChoices';
import { LineSample, SizeChoices, type SizeScale } from '@/components/ui/SizeChoices';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSceneChange } from '@/hooks/useSceneChange';
import type { Pen, PenKind } from '@/hooks/viewer/markup/pens';
import { HIGHLIGHTER_INKS, PEN_INKS } from '@/theme/inks';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { Tray } from './Tray';

interface PenOptionsProps {
  kind: PenKind;
  pen: Pen;
  onChange(change: Partial<Pen>): void;
}

const PointSize = ({ size }: { size: number }) => (
  <Text variant="strong" maxFontSizeMultiplier={BAR_SCALE}>
    {Math.round(size)}
  </Text>
);

const SCALES: Partial<Record<PenKind, SizeScale>> = {
  ink: {
    label: 'Line width',
    sizes: { Fine: 1, Medium: 2, Thick: 4, Marker: 8 },
    Sample: LineSample,
  },
  text: {
    label: 'Text size',
    sizes: Object.fromEntries([8, 10, 12, 16, 24].map((size) => [`${size} points`, size])),
    Sample: PointSize,
  },
};

/** The colours, behind a button that swaps them for the sizes. */
export function PenOptions({ kind, pen, onChange }: PenOptionsProps) {
  const colors = useColors();
  const [isSizing, setIsSizing] = useState(false);
  const scale = SCALES[kind];

  if (scale && isSizing) {
    const choose = (sizePt: number) => {
      setIsSizing(false);
      onChange({ sizePt });
    };
    return <Sizes scale={scale} chosen={pen.sizePt} onChoose={choose} />;
  }
  return (
    <Tray>
      {scale && (
        <Touchable
          aria-label={scale.label}
          onPress={() => setIsSizing(true)}
          style={[styles.size, { borderColor: colors.border }]}
        >
          <scale.Sample size={pen.sizePt} />
          <Icon name="chevron-expand" size={14} color="secondText" />
        </Touchable>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        fadingEdgeLength={SPACE.huge}
        style={styles.inks}
      >
        <InkChoices
          inks={kind === 'highlight' ? HIGHLIGHTER_INKS : PEN_INKS}
          chosen={pen.color}
          onChoose={(color) => onChange({ color })}
        />
      </ScrollView>
    </Tray>
  );
}

function Sizes({
  scale,
  ...choice
}: {
  scale: SizeScale;
  chosen: number;
  onChoose(size: number): void;
}) {
  useSceneChange();
  return (
    <Tray style={styles.sizes}>
      <SizeChoices {...scale} {...choice} />
    </Tray>
  );
}

const styles = StyleSheet.create({
  size: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    width: 60,
    borderRightWidth: 1,
  },
  // On Android, a child that grows stretches its tray across the screen.
  inks: { flexGrow: 0, borderTopRightRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  sizes: { paddingHorizontal: 2 },
});
