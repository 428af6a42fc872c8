import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import type { DrawnPage } from '@/domain/drawing';
import type { ShownObject } from '@/domain/word';
import { LIGHT } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { startWork } from '@/utils/startWork';

import { Aside, BreakLine } from './Aside';
import { drawnWidthOf } from './measures';

interface ObjectViewProps {
  object: ShownObject;
  room: number;
  /** Absent where the document does not allow it. */
  onDelete?(): void;
}

const [TALLEST, TALLEST_ORNAMENT] = [480, 40];

function Drawing({ object, room }: ObjectViewProps) {
  const { label, text, isOrnament } = object;
  // Each change to its paragraph gives a new object that draws the same.
  const [{ draw, ...expected }] = useState(object.drawing!);
  const [page, setPage] = useState<DrawnPage | 'failed'>();
  useEffect(() => startWork(draw, setPage, () => setPage('failed')), [draw]);

  if (page === 'failed' || page?.items.length === 0) return <Aside label={label} text={text} />;
  const { widthPt, heightPt } = page ?? expected;
  const width = drawnWidthOf(widthPt, heightPt, room, isOrnament ? TALLEST_ORNAMENT : TALLEST);
  if (page) return <DrawingView page={page} width={width} isTransparent />;
  const height = (width * Math.max(1, heightPt)) / Math.max(1, widthPt);
  return <View aria-busy style={{ width, height, backgroundColor: LIGHT.inset }} />;
}

export function ObjectView({ object, room, onDelete }: ObjectViewProps) {
  const { label, text, drawing, isBreak } = object;
  const [isOpen, setIsOpen] = useState(false);
  const deleting = {
    icon: 'trash-outline',
    label: `Delete ${label.toLowerCase()}`,
    isDestructive: true,
  } as const;
  return (
    <>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={() => setIsOpen(true)}
        style={drawing ? styles.drawing : styles.wide}
      >
        {drawing && <Drawing object={object} room={room} />}
        {!drawing && (isBreak ? <BreakLine label={label} /> : <Aside label={label} text={text} />)}
      </Touchable>
      {isOpen && (
        <MenuSheet
          title={label}
          subtitle="It cannot be edited here. Saving keeps it as it is."
          groups={onDelete ? [[{ ...deleting, onPress: onDelete }]] : []}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACE.xs,
  },
  wide: { width: '100%', justifyContent: 'center' },
});
