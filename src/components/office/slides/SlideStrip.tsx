import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { ReorderStrip } from '@/components/ui/ReorderStrip';
import { STRIP_ITEM_BORDER, StripItem, type StripPlace } from '@/components/ui/StripItem';
import type { Editing } from '@/hooks/office/editing';
import { useShownSlide, type useSlides } from '@/hooks/office/slides/useSlides';
import { OPACITY, RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { fitInside, type Size } from '@/utils/fit';

const LARGEST = { width: 104, height: 60 };

interface SlideThumbnailProps extends StripPlace {
  editing: Editing<'pptx'>;
  id: string;
  size: Size;
}

function SlideThumbnail({ editing, id, size, ...place }: SlideThumbnailProps) {
  const colors = useColors();
  const slide = useShownSlide(editing, id);
  const label = [`Slide ${place.index + 1}`, slide?.title, slide?.isHidden && 'hidden']
    .filter(Boolean)
    .join(', ');
  return (
    <StripItem label={label} {...place}>
      <View
        style={[
          styles.picture,
          size,
          { backgroundColor: colors.inset },
          slide?.isHidden && styles.hidden,
        ]}
      >
        {slide && <DrawingView page={slide.page} width={size.width} />}
      </View>
    </StripItem>
  );
}

interface SlideStripProps {
  editing: Editing<'pptx'>;
  deck: ReturnType<typeof useSlides>;
}

export function SlideStrip({ editing, deck }: SlideStripProps) {
  const { slides, select, move } = deck;
  const size = fitInside(editing.file.size.widthPt / editing.file.size.heightPt, LARGEST);
  return (
    <View role="tablist" aria-label="Slides">
      <ReorderStrip
        items={slides}
        itemSize={{
          width: size.width + 2 * STRIP_ITEM_BORDER,
          height: size.height + 2 * STRIP_ITEM_BORDER,
        }}
        currentIndex={deck.index}
        onMove={move}
        onSlowPress={select}
        renderItem={(slide, index) => (
          <SlideThumbnail
            editing={editing}
            id={slide.id}
            size={size}
            index={index}
            count={slides.length}
            isCurrent={slide.id === slides[deck.index].id}
            onSelect={() => select(index)}
            onMove={(to) => move(slide, to)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: RADIUS.thumbnail },
  hidden: { opacity: OPACITY.disabled },
});
