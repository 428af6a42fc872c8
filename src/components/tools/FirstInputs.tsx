import { ScrollView, StyleSheet, View } from 'react-native';

import { type ChoiceTerms, useDocumentChoice } from '@/components/library/useDocumentChoice';
import { EmptyState } from '@/components/ui/EmptyState';
import { PinnedFoot } from '@/components/ui/PinnedFoot';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { SPACE } from '@/theme/metrics';

import type { Tool } from './toolList';

interface FirstInputsProps extends Pick<ChoiceTerms, 'otherSource' | 'onChoose'> {
  tool: Tool;
}

/** A tool that has no files yet: what it is for, over the library's files that it can take. */
export function FirstInputs({ tool, ...terms }: FirstInputsProps) {
  const { icon, accent, hint, types, takesSeveral: multiple } = tool;
  const { list, buttons, isLoaded, isEmpty } = useDocumentChoice({ ...terms, types, multiple });
  if (!isLoaded) return null;

  return (
    <>
      {isEmpty ? (
        <EmptyState icon={icon} accent={accent} hint={hint} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.purpose}>
            <TintedIcon name={icon} accent={accent} />
            <Text color="secondText" style={styles.hint}>
              {hint}
            </Text>
          </View>
          {list}
        </ScrollView>
      )}
      <PinnedFoot>{buttons}</PinnedFoot>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  purpose: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  hint: { flex: 1 },
});
