import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { useFoundLine } from '@/hooks/library/useFoundLine';
import { tintOf } from '@/theme/colors';
import { TYPE } from '@/theme/type';

/** The line for which a search lists a document, where its name is not the reason. */
export function MatchingLine({ document, search }: { document: Document; search: string }) {
  const line = useFoundLine(document, search);
  if (!line) return null;
  const hasPages = document.type === 'pdf' && document.pageCount !== 1;
  return (
    <Text variant="meta" color="secondText" numberOfLines={3}>
      {hasPages ? `Page ${line.pageIndex + 1}: ` : ''}
      {line.before}
      <Text variant="meta" style={styles.match}>
        {line.match}
      </Text>
      {line.after}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: TYPE.strong.fontFamily, backgroundColor: tintOf('amber') },
});
