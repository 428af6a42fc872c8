import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { useTextFile } from '@/hooks/textFile/useTextFile';
import { tintOf } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { LongText } from './LongText';
import { TextFileBar } from './TextFileBar';

export function TextFileView({ document }: { document: Pick<Document, 'path'> }) {
  const colors = useColors();
  const { part, error, goToPart, retry } = useTextFile(document.path);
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
    <View style={[styles.view, { backgroundColor: colors.page, borderColor: colors.border }]}>
      {warning ? (
        <View role="alert" style={styles.warning}>
          <Icon name="warning-outline" size={20} color="warning" />
          <Text variant="meta" style={styles.cause}>
            {warning}
          </Text>
        </View>
      ) : null}
      <LongText key={partIndex} text={text} footer={readOn} />
      <TextFileBar part={part} onGoTo={goToPart} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, borderTopWidth: 1 },
  warning: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xl,
    backgroundColor: tintOf('amber'),
  },
  cause: { flex: 1 },
});
