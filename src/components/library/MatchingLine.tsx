import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Document, DocumentType } from '@/domain/document';
import { useFoundLine } from '@/hooks/library/useFoundLine';
import { tintOf } from '@/theme/colors';
import { TYPE } from '@/theme/type';

const UNITS: Partial<Record<DocumentType, string>> = { pdf: 'Page', pptx: 'Slide' };

/** The line for which a search lists a document, where its name is not the reason. */
export function MatchingLine({ document, search }: { document: Document; search: string }) {
  const line = useFoundLine(document, search);
  if (!line) return null;
  const unit = document.pageCount !== 1 && UNITS[document.type];
  return (
    <Text variant="meta" color="secondText" numberOfLines={3}>
      {unit ? `${unit} ${line.pageIndex + 1}: ` : ''}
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
