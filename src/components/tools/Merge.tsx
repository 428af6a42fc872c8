import { Text } from '@/components/ui/Text';
import { useToolForm } from '@/hooks/tools/useToolForm';
import { countOf } from '@/utils/wording';

import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

export function Merge() {
  const form = useToolForm(TOOLS.merge, ' merged');
  const hasEnough = form.documents.length >= 2;
  const pageCount = form.documents.reduce((sum, document) => sum + (document.pageCount ?? 0), 0);
  return (
    <ToolScreen tool={TOOLS.merge} form={form} options={hasEnough ? { kind: 'merge' } : null}>
      <Text color="secondText" isCentered>
        {hasEnough
          ? `${countOf(pageCount, 'page')}, in this order. Drag a grip to change it.`
          : 'Add at least one more PDF.'}
      </Text>
    </ToolScreen>
  );
}
