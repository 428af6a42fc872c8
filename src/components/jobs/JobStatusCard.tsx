import type { JobCard } from '@/domain/job';
import { NO_TEXT_FOUND } from '@/domain/ocr';
import { useSceneChange } from '@/hooks/useSceneChange';

import { FailureCard } from './FailureCard';
import { NoGainCard } from './NoGainCard';
import { ProgressCard } from './ProgressCard';
import { ReadingCard } from './ReadingCard';
import { ResultCard } from './ResultCard';

interface JobStatusCardProps {
  card: JobCard;
  onDismiss?(): void;
}

export function JobStatusCard({ card, onDismiss }: JobStatusCardProps) {
  useSceneChange(card.status);
  if (card.status === 'done' && card.kind === 'ocr' && !card.notes.includes(NO_TEXT_FOUND)) {
    return <ReadingCard card={card} onDismiss={onDismiss} />;
  }
  if (card.status === 'done' && card.outputIds.length === 0) {
    return <NoGainCard card={card} onDismiss={onDismiss} />;
  }
  if (card.status === 'done') return <ResultCard card={card} onDismiss={onDismiss} />;
  if (card.status === 'failed') return <FailureCard card={card} onDismiss={onDismiss} />;
  return <ProgressCard card={card} />;
}
