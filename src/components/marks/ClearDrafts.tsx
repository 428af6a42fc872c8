import { Row } from '@/components/ui/Row';
import { useClearDrafts } from '@/hooks/marks/useClearDrafts';

export function ClearDrafts() {
  const { summary, clear } = useClearDrafts();
  return (
    <Row
      icon="arrow-undo-outline"
      accent="violet"
      label="Clear drafts"
      detail={summary}
      onPress={clear}
    />
  );
}
