import { MAKE_SEARCHABLE } from '@/components/tools/toolList';
import { ToolScreen } from '@/components/tools/ToolScreen';
import { Text } from '@/components/ui/Text';
import { useToolForm } from '@/hooks/tools/useToolForm';
import { useSettings } from '@/store/settings';

import { ScriptChoice } from './ScriptChoice';

export function MakeSearchable() {
  const form = useToolForm(MAKE_SEARCHABLE, ' searchable');
  const script = useSettings(({ ocrScript }) => ocrScript);
  return (
    <ToolScreen tool={MAKE_SEARCHABLE} form={form} options={{ kind: 'searchable', script }}>
      <Text color="secondText">{MAKE_SEARCHABLE.hint}</Text>
      <ScriptChoice />
    </ToolScreen>
  );
}
