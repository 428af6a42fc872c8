import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { pressOnGrid } from '@/hooks/office/sheet/keys';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import type { Bookmark } from '@/hooks/office/sheet/useGridViewpoint';
import { takingKeys } from '@/hooks/office/shortcuts';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ChartSheet } from './ChartSheet';
import { Grid } from './Grid';

/** The open tab. It has the keys of a hardware keyboard whenever the formula bar does not. */
export function SheetStage({ desk }: { desk: SheetDesk }) {
  const { sheet, view, failure, typing, choice } = useStore(desk.store);
  const [stage, onLayout] = useLayoutSize();
  const [bookmarks] = useState(() => new Map<number, Bookmark>());
  const { kind, name } = desk.file.tabs[sheet];
  const frame = useRef<View>(null);
  const isTyping = typing !== null;
  useEffect(() => {
    if (!isTyping) frame.current?.focus();
  }, [isTyping, sheet, choice]);

  // Spread in, as React Native's types lack these events, which Android does not send yet.
  const pointerAndKeys = {
    // A click on a cell must not take the focus from the formula bar.
    onMouseDown: (event: MouseEvent) => isTyping && event.preventDefault(),
    onKeyDown: takingKeys((press) => kind === 'grid' && pressOnGrid(desk, press)),
  };

  function content() {
    if (kind === 'other') {
      const hint =
        'Deckle does not show macro and dialog sheets. This one stays in the file as it is.';
      return <EmptyState icon="code-slash-outline" hint={hint} />;
    }
    if (failure) {
      return (
        <ErrorState error={failure}>
          <Button label="Try again" onPress={desk.load} />
        </ErrorState>
      );
    }
    if (!view || !stage) return <Spinner label="Reading the sheet" />;
    if (kind === 'chart')
      return <ChartSheet key={sheet} name={name} view={view} stage={stage} onFailure={desk.fail} />;
    return (
      <Grid key={sheet} desk={desk} sheet={sheet} view={view} stage={stage} bookmarks={bookmarks} />
    );
  }

  return (
    <View ref={frame} tabIndex={-1} style={styles.frame} onLayout={onLayout} {...pointerAndKeys}>
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chosen cell shows the focus.
  frame: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
