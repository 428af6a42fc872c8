import { Button } from '@/components/ui/Button';
import type { JobCard } from '@/domain/job';
import { openReading } from '@/hooks/navigation';

import { GreenCard } from './GreenCard';

/** OCR's result is text and no file. Its screen takes the card away. */
export function ReadingCard({ card, onDismiss }: { card: JobCard; onDismiss?(): void }) {
  return (
    <GreenCard
      name={card.title}
      detail="Its text has been read"
      notes={card.notes}
      onDismiss={onDismiss}
    >
      <Button label="Open" look="onGreen" onPress={() => openReading(card.inputIds[0])} />
    </GreenCard>
  );
}
