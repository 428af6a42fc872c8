import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export function IntakeProgress({ done, total }: { done: number; total: number }) {
  return (
    <Card>
      <Text variant="rowTitle">{`Adding photo ${Math.min(done + 1, total)} of ${total}`}</Text>
      <ProgressBar label="Adding photos" share={done / total} />
    </Card>
  );
}
