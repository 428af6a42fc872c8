import { useIsFocused } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { JobCard } from '@/domain/job';
import { goHome } from '@/hooks/navigation';
import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';

import { JobStatusCard } from './JobStatusCard';

interface JobSheetProps {
  card: JobCard;
  backLabel: string;
  /** Returns to the screen under the sheet, to run it another way. */
  onBack(): void;
  onDone(): void;
}

/** A job's progress and then its result, over the screen that started it. */
export function JobSheet({ card, backLabel, onBack, onDone }: JobSheetProps) {
  const { jobs } = useServices();
  const isTypeLarge = useIsTypeLarge();
  // The result waits under the viewer, so that Back returns to it.
  if (!useIsFocused()) return null;

  if (card.status === 'queued' || card.status === 'running') {
    return (
      <Sheet
        title="Working"
        subtitle="The result will also be on Home."
        onClose={goHome}
        ignoresBackdrop
      >
        <JobStatusCard card={card} />
      </Sheet>
    );
  }

  const isDone = card.status === 'done';
  const hasOutput = card.outputIds.length > 0;
  // Open leads to the Library, where the result can be deleted.
  const isDeleted = hasOutput && card.documents.length === 0;
  const doneTitle = isDeleted ? 'The result was deleted' : 'Saved to your library';
  const leaveBy = (way: () => void) => () => {
    // Only a green card waits on Home: this one has been read.
    if (!(isDone && hasOutput)) attempt(jobs.dismiss(card.id));
    way();
  };
  // At large type these scroll with the card, or they would hide its own buttons.
  const ways = (
    <ButtonRow>
      <Button label={backLabel} look="plain" onPress={leaveBy(onBack)} />
      {isDone && <Button label="Done" look="tinted" onPress={leaveBy(onDone)} />}
    </ButtonRow>
  );
  return (
    <Sheet
      title={!isDone ? 'Not saved' : hasOutput ? doneTitle : 'Nothing to save'}
      onClose={leaveBy(isDone ? onDone : onBack)}
      ignoresBackdrop
      footer={isTypeLarge ? undefined : ways}
    >
      {isDeleted ? (
        <Text color="secondText">Restore it from the Recycler, or make it again.</Text>
      ) : (
        <JobStatusCard card={card} />
      )}
      {isTypeLarge && ways}
    </Sheet>
  );
}
