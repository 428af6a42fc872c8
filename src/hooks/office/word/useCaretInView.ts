import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput, View } from 'react-native';

import type { WordBlock } from '@/domain/word';

import type { Placement } from './caret';
import { textOfSpans } from './shownText';
import type { Writing } from './writing';

// The list has laid a new paragraph out by then.
const SETTLE_MS = 60;
// The caret's line is estimated, and may be one off.
const CLEARANCE = 44;

/** The fields that are mounted, by key. */
export const FieldsContext = createContext(new Map<number, TextInput>());

/** Scrolls to the caret when the editor moves it or the keyboard rises. The field does so for typing. */
export function useCaretInView({ file, store, caret }: Writing, listHeight = 0) {
  const listRef = useRef<FlashListRef<WordBlock>>(null);
  const frameRef = useRef<View>(null);
  const [fields] = useState(() => new Map<number, TextInput>());

  const reveal = useEffectEvent(async (placement: Placement) => {
    const { key, end } = placement;
    const field = fields.get(key);
    if (!field) {
      const blockKey = file.blockKeyOf(key);
      const index = store.getState().blocks.findIndex((block) => block.key === blockKey);
      if (index >= 0) await listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
      if (fields.has(key)) store.setState({ placement: { ...placement, ...caret.selection() } });
      return;
    }
    const share = end / (textOfSpans(caret.spansOf(key)).length || 1);
    frameRef.current?.measureInWindow((_x, top, _width, height) =>
      field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const y = fieldTop + share * fieldHeight - top;
        const clearance = Math.min(CLEARANCE, height / 2);
        const beyond = Math.min(0, y - clearance) + Math.max(0, y + clearance - height);
        const list = listRef.current;
        if (!list || beyond === 0) return;
        list.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + beyond) });
      }),
    );
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe(({ placement }, before) => {
      if (!placement || placement === before.placement) return;
      clearTimeout(timer);
      timer = setTimeout(() => void reveal(placement), SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store]);

  const lastHeight = useRef(0);
  useEffect(() => {
    const now = caret.selection();
    const isCovered = listHeight < lastHeight.current && now && fields.get(now.key)?.isFocused();
    if (isCovered) void reveal({ ...now, takesFocus: true });
    lastHeight.current = listHeight;
  }, [caret, fields, listHeight]);

  return { listRef, frameRef, fields };
}
