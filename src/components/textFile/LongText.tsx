import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { findInBlocks, textBlocks } from '@/hooks/textFile/textBlocks';
import { tintOf } from '@/theme/colors';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { TYPE } from '@/theme/type';

interface LongTextProps {
  text: string;
  /** Its first match is marked, and scrolled to. */
  sought?: string;
  /** Follows the last line. */
  footer?: ReactElement | false;
}

const TOAST_CLEARANCE = TOUCH_TARGET + SPACE.xxl;
const LINE_HEIGHT = 25;
const LINES_OVER_MATCH = 5;

// The next row starts a line by itself. A space holds the height of an empty last line.
const shown = (block: string) => block.replace(/\n$/, '').replace(/(^|\n)$/, '$1 ');

/** Selectable text, of which only what is near the screen is laid out. */
export function LongText({ text, sought, footer }: LongTextProps) {
  const list = useRef<FlashListRef<string>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const blocks = useMemo(() => textBlocks(text), [text]);
  const found = useMemo(() => (sought ? findInBlocks(blocks, sought) : null), [blocks, sought]);

  function scrollTo(index: number, depth: number) {
    setHasScrolled(true);
    void list.current?.scrollToIndex({ index, viewOffset: depth - LINES_OVER_MATCH * LINE_HEIGHT });
  }

  const renderBlock = ({ item, index }: { item: string; index: number }) => (
    <Text selectable variant="input" style={[styles.column, styles.text]}>
      {index === found?.index ? (
        <>
          {found.before}
          <Text testID="current-match" variant="input" style={[styles.text, styles.match]}>
            {found.match}
          </Text>
          {shown(found.after)}
        </>
      ) : (
        shown(item)
      )}
    </Text>
  );

  return (
    <>
      {/* A span has no layout of its own, so an unseen copy of the text up to it is measured. */}
      {found && isLaidOut && !hasScrolled && (
        <Text
          aria-hidden
          variant="input"
          style={[styles.column, styles.text, styles.ruler]}
          onLayout={({ nativeEvent }) => scrollTo(found.index, nativeEvent.layout.height)}
        >
          {found.before + found.match}
        </Text>
      )}
      <FlashList
        ref={list}
        data={blocks}
        renderItem={renderBlock}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.lg, paddingBottom: TOAST_CLEARANCE },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingHorizontal: SPACE.xl },
  text: { lineHeight: LINE_HEIGHT },
  match: { fontFamily: TYPE.strong.fontFamily, backgroundColor: tintOf('amber') },
  ruler: { position: 'absolute', opacity: 0 },
  footer: { paddingTop: SPACE.xl },
});
