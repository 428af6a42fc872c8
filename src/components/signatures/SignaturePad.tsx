import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { InkChoices } from '@/components/ui/InkChoices';
import { Overlay } from '@/components/ui/Overlay';
import { LineSample, SizeChoices } from '@/components/ui/SizeChoices';
import type { Ink, Signature, Stroke } from '@/domain/marks';
import { refit } from '@/hooks/signatures/refit';
import { useBusy } from '@/hooks/useBusy';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { ask } from '@/store/notices';
import { ON_PAPER, SIGNATURE_INKS } from '@/theme/inks';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { PadSurface } from './PadSurface';

interface SignaturePadProps {
  onSaved?(signature: Signature): void;
  onClose(): void;
}

const WIDTHS = { Fine: 2, Medium: 4, Thick: 6 };
const BLANK: Ink = { strokes: [], color: SIGNATURE_INKS.Black, widthPt: WIDTHS.Medium };

const DISCARD = {
  title: 'Discard this signature?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function SignaturePad({ onSaved, onClose }: SignaturePadProps) {
  const colors = useColors();
  const { left, right, bottom } = useSafeAreaInsets();
  const { signatures } = useServices();
  const [ink, setInk] = useState(BLANK);
  const [size, measure] = useLayoutSize();
  const [isSaving, whileSaving] = useBusy();
  const isBlank = ink.strokes.length === 0;

  const update = (change: Partial<Ink>) => setInk((old) => ({ ...old, ...change }));
  const addStroke = useCallback(
    (stroke: Stroke) => setInk((old) => ({ ...old, strokes: [...old.strokes, stroke] })),
    [],
  );

  function onLayout(event: LayoutChangeEvent) {
    const { layout } = event.nativeEvent;
    measure(event);
    setInk((old) => refit(old, layout));
  }

  async function close() {
    if (isBlank || (await ask(DISCARD))) onClose();
  }

  const save = () =>
    whileSaving(async () => {
      const signature = await signatures.save(ink);
      onClose();
      onSaved?.(signature);
    });

  const clearance = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  return (
    <Overlay place="bottom" onClose={close} ignoresBackdrop={!isBlank}>
      <View
        role="dialog"
        aria-label="New signature"
        aria-modal
        style={[styles.sheet, clearance, { backgroundColor: colors.card }]}
      >
        <Header align="left" way="close" title="New signature" onLeave={close}>
          <Button label="Save" isInBar isDisabled={isBlank || isSaving} onPress={save} />
        </Header>
        <View style={[styles.pad, { backgroundColor: colors.paper }]}>
          <View onLayout={onLayout} style={styles.surface}>
            {size && <PadSurface ink={ink} size={size} onStroke={addStroke} />}
          </View>
        </View>
        <View style={styles.controls}>
          <InkChoices
            inks={SIGNATURE_INKS}
            chosen={ink.color}
            onChoose={(color) => update({ color })}
          />
          <View style={styles.nibAndEraser}>
            <SizeChoices
              label="Line width"
              sizes={WIDTHS}
              Sample={LineSample}
              chosen={ink.widthPt}
              onChoose={(widthPt) => update({ widthPt })}
            />
            <IconButton
              icon="arrow-undo-outline"
              label="Undo stroke"
              disabled={isBlank}
              onPress={() => update({ strokes: ink.strokes.slice(0, -1) })}
              style={styles.undo}
            />
            <IconButton
              icon="trash-outline"
              label="Clear"
              disabled={isBlank}
              onPress={() => update({ strokes: [] })}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 900,
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  pad: {
    flexShrink: 1,
    height: 340,
    marginHorizontal: SPACE.lg,
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
    borderColor: ON_PAPER.rule,
  },
  surface: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  nibAndEraser: { flexDirection: 'row', flexGrow: 1 },
  undo: { marginLeft: 'auto' },
});
