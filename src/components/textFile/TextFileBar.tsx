import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GoToPageDialog } from '@/components/viewer/GoToPageDialog';
import type { ShownPart } from '@/hooks/textFile/useTextFile';
import { usePorts } from '@/hooks/usePorts';
import { attempt, showToast } from '@/store/notices';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { countOf } from '@/utils/wording';

interface TextFileBarProps {
  part: ShownPart;
  onGoTo(partIndex: number): void;
}

const lineCountOf = (text: string) => text.split('\n').length - (text.endsWith('\n') ? 1 : 0);

export function TextFileBar({ part, onGoTo }: TextFileBarProps) {
  const colors = useColors();
  const { clipboard } = usePorts();
  const copy = (done: string) =>
    attempt(clipboard.copy(part.text).then(() => showToast({ text: done })));

  return (
    <View style={[styles.bar, { backgroundColor: colors.panel, borderColor: colors.border }]}>
      {part.partCount > 1 ? (
        <>
          <Pager part={part} onGoTo={onGoTo} />
          <IconButton
            icon="copy-outline"
            label="Copy this part"
            color="onPrimaryTint"
            fill="primaryTint"
            onPress={() => copy(`Part ${part.partIndex + 1} copied`)}
          />
        </>
      ) : (
        <>
          <Text variant="label" color="secondText" style={styles.length}>
            {countOf(lineCountOf(part.text), 'line')}
          </Text>
          <Button
            label="Copy all"
            icon="copy-outline"
            look="tinted"
            onPress={() => copy('Copied')}
          />
        </>
      )}
    </View>
  );
}

interface PagerProps extends Pick<TextFileBarProps, 'onGoTo'> {
  part: Pick<ShownPart, 'partIndex' | 'partCount'>;
}

export function Pager({ part: { partIndex, partCount }, onGoTo }: PagerProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous part"
        disabled={partIndex === 0}
        onPress={() => onGoTo(partIndex - 1)}
      />
      <Touchable style={styles.place} onPress={() => setIsAsking(true)}>
        <Text variant="strong" color="primary" isCentered>
          {`Part ${partIndex + 1} of ${partCount}`}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next part"
        disabled={partIndex + 1 === partCount}
        onPress={() => onGoTo(partIndex + 1)}
      />
      {isAsking && (
        <GoToPageDialog
          unit="Part"
          pageCount={partCount}
          onGo={onGoTo}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
  },
  length: { flex: 1, paddingLeft: SPACE.xs },
  place: { flex: 1, justifyContent: 'center' },
});
