import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ToastBar } from '@/components/ui/ToastBar';
import type { Document } from '@/domain/document';
import { useOpeningLine } from '@/hooks/library/useFoundLine';
import { useTextFile } from '@/hooks/textFile/useTextFile';
import { tintOf } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

import { LongText } from './LongText';
import { TextFileBar } from './TextFileBar';

export function TextFileView({ document }: { document: Document }) {
  const line = useOpeningLine(document);
  const { part, error, goToPart, retry } = useTextFile(document.path, line?.pageIndex ?? 0);
  if (error) {
    return (
      <ErrorState error={error}>
        {error.code !== 'missing' && <Button label="Try again" onPress={retry} />}
      </ErrorState>
    );
  }
  if (!part) return <Spinner label="Opening" />;

  const { text, warning, partIndex, partCount } = part;
  const readOn = partIndex + 1 < partCount && (
    <Button
      label={`Continue with part ${partIndex + 2}`}
      look="tinted"
      onPress={() => goToPart(partIndex + 1)}
    />
  );
  return (
    <View style={styles.fill}>
      {warning ? (
        <View role="alert" style={styles.warning}>
          <Icon name="warning-outline" size={20} color="warning" />
          <Text variant="meta" style={styles.fill}>
            {warning}
          </Text>
        </View>
      ) : null}
      <View style={styles.fill}>
        <LongText
          key={partIndex}
          text={text}
          sought={line?.pageIndex === partIndex ? line.query : undefined}
          footer={readOn}
        />
        <ToastBar />
      </View>
      <TextFileBar part={part} onGoTo={goToPart} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  warning: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xl,
    backgroundColor: tintOf('amber'),
  },
});
