import { useEffect, useState } from 'react';

import type { ShownSlide } from '@/domain/slides';
import { showError } from '@/store/notices';
import { startWork } from '@/utils/startWork';

import type { Change, Editing } from '../editing';
import { isTyping } from './boxTyping';

interface Slide {
  id: string;
}

/** The slide that a change leaves the user looking at. */
function slideAfter({ way, edit }: Change<'pptx'>): number {
  if (way === 'undo') return edit.slide;
  if (edit.kind === 'move') return edit.to;
  return edit.slide + Number(edit.kind === 'add' || edit.kind === 'duplicate');
}

const slidesOf = ({ file }: Editing<'pptx'>) => file.slideIds().map((id) => ({ id }));

/** The deck's slides and the current one, which follows each edit, Undo and Redo. */
export function useSlides(editing: Editing<'pptx'>, firstIndex: number) {
  const [deck, setDeck] = useState<{ slides: Slide[]; index?: number }>(() => ({
    slides: slidesOf(editing),
  }));
  const { slides, index = Math.min(firstIndex, slides.length - 1) } = deck;

  useEffect(
    () =>
      editing.onChange((change) => {
        if (isTyping(change)) return;
        const now = slidesOf(editing);
        setDeck({ slides: now, index: Math.min(slideAfter(change), now.length - 1) });
      }),
    [editing],
  );

  /** An edit that is still landing may move it. */
  const placeOf = ({ id }: Slide) =>
    editing.whenLanded().then(() => editing.file.slideIds().indexOf(id));

  return {
    slides,
    index,
    select: (chosen: number) =>
      setDeck((now) => (now.slides[chosen] ? { ...now, index: chosen } : now)),
    move: async (slide: Slide, to: number) =>
      void (await editing.edit({ kind: 'move', slide: await placeOf(slide), to })),
    change: async (kind: 'add' | 'duplicate' | 'delete') =>
      editing.edit({ kind, slide: await placeOf(slides[index]) }),
  };
}

/** A slide as it stands. Null until it has been drawn. */
export function useShownSlide({ file, onChange }: Editing<'pptx'>, id: string): ShownSlide | null {
  const [shown, setShown] = useState<{ id: string; slide: ShownSlide } | null>(null);

  useEffect(() => {
    function draw() {
      const index = file.slideIds().indexOf(id);
      const show = (slide: ShownSlide) =>
        setShown((old) => (old?.slide === slide && old.id === id ? old : { id, slide }));
      return index < 0 ? null : startWork((task) => file.show(index, task), show, showError);
    }
    let cancel = draw();
    const stop = onChange(() => {
      cancel?.();
      cancel = draw();
    });
    return () => {
      cancel?.();
      stop();
    };
  }, [file, onChange, id]);

  return shown?.id === id ? shown.slide : null;
}
