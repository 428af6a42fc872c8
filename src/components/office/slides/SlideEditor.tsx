import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Stepper } from '@/components/ui/Stepper';
import type { SlideTextBox } from '@/domain/slides';
import type { EditorProps } from '@/hooks/office/editing';
import { isTyping } from '@/hooks/office/slides/boxTyping';
import { useShownSlide, useSlides } from '@/hooks/office/slides/useSlides';
import { useBusy } from '@/hooks/useBusy';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { showToast } from '@/store/notices';
import { shieldFromSecondTap } from '@/store/tapShield';
import { SPACE } from '@/theme/metrics';
import { fitInside } from '@/utils/fit';
import { createTask } from '@/utils/task';

import { EditorBar } from '../EditorBar';
import { BoxField } from './BoxField';
import { BoxList } from './BoxList';
import { SlideStage, STAGE_MARGIN } from './SlideStage';
import { SlideStrip } from './SlideStrip';

// Of the height, or of the width on a phone that lies on its side.
const STAGE_SHARE = { upright: 0.45, sideways: 0.55 };

function Slides({ editing, foundLine }: EditorProps<'pptx'>) {
  const deck = useSlides(editing, foundLine?.pageIndex ?? 0);
  const { slides, index } = deck;
  const slide = useShownSlide(editing, slides[index].id);
  const [chosen, setChosen] = useState<SlideTextBox | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const [, whileEditing] = useBusy();
  const [room, onLayout] = useLayoutSize();
  const screen = useWindowDimensions();
  const isSideways = screen.width > screen.height;

  // The field holds its own text, which any other change leaves behind.
  useEffect(() => editing.onChange((change) => isTyping(change) || setChosen(null)), [editing]);

  const choose = (box: SlideTextBox) =>
    whileEditing(async () => {
      if (box.number === chosen?.number) return;
      await editing.whenLanded();
      // The slide on the screen may not show the last keys yet.
      const texts = await editing.file.readTexts(index, createTask());
      setChosen({ ...box, text: texts[box.number] ?? '' });
    });
  const act = (kind: 'add' | 'duplicate' | 'delete') => () =>
    whileEditing(async () => {
      shieldFromSecondTap();
      await deck.change(kind);
      if (kind === 'delete') showToast({ text: `Slide ${index + 1} deleted` });
    });
  const moves = (
    [
      { label: 'To the start', icon: 'play-skip-back-outline', to: 0 },
      { label: 'One earlier', icon: 'arrow-back', to: index - 1 },
      { label: 'One later', icon: 'arrow-forward', to: index + 1 },
      { label: 'To the end', icon: 'play-skip-forward-outline', to: slides.length - 1 },
    ] as const
  )
    .filter(({ to }) => to !== index && to in slides)
    .map(({ to, ...item }) => ({
      ...item,
      onPress: () => whileEditing(() => deck.move(slides[index], to)),
    }));

  const { widthPt, heightPt } = editing.file.size;
  const size =
    room &&
    fitInside(widthPt / heightPt, {
      width: room.width * (isSideways ? STAGE_SHARE.sideways : 1) - 2 * STAGE_MARGIN,
      height: room.height * (isSideways ? 1 : STAGE_SHARE.upright) - 2 * STAGE_MARGIN,
    });

  return (
    <>
      <View onLayout={onLayout} style={[styles.fill, isSideways && styles.sideways]}>
        {size && (
          <SlideStage
            slide={slide}
            label={`Slide ${index + 1}`}
            size={size}
            chosen={chosen}
            onChoose={choose}
          />
        )}
        {chosen ? (
          <BoxField
            key={chosen.number}
            editing={editing}
            slide={index}
            box={chosen}
            onDone={() => setChosen(null)}
          />
        ) : (
          <View style={styles.panel}>
            <SlideStrip editing={editing} deck={deck} />
            <View style={styles.stepper}>
              <Stepper noun="Slide" index={index} count={slides.length} onSelect={deck.select} />
            </View>
            {slide && <BoxList key={slides[index].id} boxes={slide.boxes} onChoose={choose} />}
          </View>
        )}
      </View>
      <EditorBar editing={editing}>
        <BarButton
          icon="add-circle-outline"
          label="Add"
          aria-label="Add slide"
          onPress={act('add')}
        />
        <BarButton icon="copy-outline" label="Duplicate" onPress={act('duplicate')} />
        <BarButton
          icon="swap-horizontal-outline"
          label="Move"
          disabled={moves.length === 0}
          onPress={() => setIsMoving(true)}
        />
        <BarButton icon="trash-outline" label="Delete" onPress={act('delete')} />
      </EditorBar>
      {isMoving && (
        <MenuSheet
          title={`Move slide ${index + 1}`}
          groups={[moves]}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

export function SlideEditor(props: EditorProps<'pptx'>) {
  if (props.editing.file.slideIds().length > 0) return <Slides {...props} />;
  return (
    <EmptyState
      icon="easel-outline"
      title="No slides"
      hint="This presentation is empty. The Library can make a new one."
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  panel: { flex: 1, paddingTop: SPACE.md },
  stepper: { alignSelf: 'center' },
});
