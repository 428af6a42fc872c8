import { useEffect, useState } from 'react';

import type { ShownSlide } from '@/domain/slides';
import { showError } from '@/store/notices';
import { createTask } from '@/utils/task';

import type { Editing, EditingState } from '../editing';
import { isTyping } from './boxTyping';

interface Slide {
  id: string;
}

/** The slide that a change leaves the user looking at. */
function slideAfter({ way, edit }: NonNullable<EditingState<'pptx'>['lastChange']>): number {
  if (way === 'undo') return edit.slide;
  if (edit.kind === 'move') return edit.to;
  return edit.slide + Number(edit.kind === 'add' || edit.kind === 'duplicate');
}

const slidesOf = ({ file }: Editing<'pptx'>) => file.slideIds().map((id) => ({ id }));

/** The deck's slides and the current one, which follows each edit, Undo and Redo. */
export function useSlides(editing: Editing<'pptx'>) {
  const [{ slides, index }, setDeck] = useState(() => ({ slides: slidesOf(editing), index: 0 }));

  useEffect(
    () =>
      editing.store.subscribe(({ lastChange }, before) => {
        if (!lastChange || lastChange === before.lastChange) return;
        if (isTyping(lastChange)) return;
        const now = slidesOf(editing);
        setDeck({ slides: now, index: Math.min(slideAfter(lastChange), now.length - 1) });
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
      setDeck((deck) => (deck.slides[chosen] ? { ...deck, index: chosen } : deck)),
    move: async (slide: Slide, to: number) =>
      editing.edit({ kind: 'move', slide: await placeOf(slide), to }),
    change: async (kind: 'add' | 'duplicate' | 'delete') =>
      editing.edit({ kind, slide: await placeOf(slides[index]) }),
  };
}

/** A slide as it stands. Null until it has been drawn. */
export function useShownSlide({ file, store }: Editing<'pptx'>, id: string): ShownSlide | null {
  const [shown, setShown] = useState<{ id: string; slide: ShownSlide } | null>(null);

  useEffect(() => {
    let latest: object | null = null;
    function draw() {
      const index = file.slideIds().indexOf(id);
      const own = (latest = {});
      if (index < 0) return;
      file
        .show(index, createTask({ isCancelled: () => latest !== own }))
        .then(
          (slide) =>
            latest === own && setShown((old) => (old?.slide === slide ? old : { id, slide })),
          showError,
        );
    }
    draw();
    const stop = store.subscribe(({ revision }, before) => revision !== before.revision && draw());
    return () => {
      latest = null;
      stop();
    };
  }, [file, store, id]);

  return shown?.id === id ? shown.slide : null;
}
