import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { usePageChoice } from '@/hooks/tools/usePageChoice';
import { useToolForm } from '@/hooks/tools/useToolForm';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { countOf } from '@/utils/wording';

import { PageGrid } from './PageGrid';
import { RangeField } from './RangeField';
import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

const WAYS = [
  { value: false, label: 'Page ranges' },
  { value: true, label: 'Every page' },
];

export function Split() {
  const form = useToolForm(TOOLS.split);
  const source = form.documents.at(0);
  const pageCount = source?.pageCount ?? 0;
  const choice = usePageChoice(pageCount);
  const [wantsOneFile, setWantsOneFile] = useState(false);
  const { isEveryPage } = choice;
  const ranges = choice.ranges ?? [];
  const canJoin = !isEveryPage && ranges.length > 1;
  const isOneFile = canJoin && wantsOneFile;

  return (
    <ToolScreen
      tool={TOOLS.split}
      form={form}
      options={ranges.length > 0 ? { kind: 'split', ranges, isOneFile } : null}
    >
      {source && pageCount > 0 && (
        <>
          <ChoiceTiles
            label="Split by"
            tiles={WAYS}
            chosen={isEveryPage}
            onChoose={choice.setIsEveryPage}
          />
          {!isEveryPage && <RangeField choice={choice} />}
          <View style={styles.outcome}>
            <Text color="secondText" aria-live="polite">
              {ranges.length > 0
                ? `Makes ${countOf(isOneFile ? 1 : ranges.length, 'file')}`
                : 'Or tap the pages that you want'}
            </Text>
            {canJoin && (
              <Toggle label="As one file" isOn={wantsOneFile} onChange={setWantsOneFile} />
            )}
          </View>
          <PageGrid
            key={source.path}
            path={source.path}
            pageCount={pageCount}
            ranges={ranges}
            tagOf={(rangeIndex) => `File ${isOneFile ? 1 : rangeIndex + 1}`}
            onToggle={choice.toggle}
          />
        </>
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACE.md,
  },
});
