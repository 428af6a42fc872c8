import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { JobCard, JobProgress } from '@/domain/job';
import { useBusy } from '@/hooks/useBusy';
import { useJobProgress } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';

export function describeProgress({ status }: JobCard, progress: JobProgress | null): string {
  if (!progress) return status === 'queued' ? 'Waiting for its turn' : 'Starting';
  const { done, total, stage } = progress;
  // Work that cannot count its pages beforehand reports its share of one.
  if (total === 1 && done > 0 && done < 1) return `${Math.floor(done * 100)}% done`;
  return done < total
    ? `${stage ? `${stage}: page` : 'Page'} ${Math.floor(done) + 1} of ${total}`
    : 'Saving and checking';
}

export function ProgressCard({ card }: { card: JobCard }) {
  const { jobs } = useServices();
  const progress = useJobProgress(card.id);
  const [isCancelling, whileCancelling] = useBusy();
  return (
    <Card role="group" aria-label={`Working on ${card.title}`}>
      <CardHead
        picture={<TintedIcon name="hourglass-outline" accent="blue" size={44} />}
        title={card.title}
        detail={describeProgress(card, progress)}
      />
      <ProgressBar
        label={card.title}
        share={progress ? progress.done / Math.max(1, progress.total) : 0}
      />
      <Button
        label="Cancel"
        look="plain"
        isBusy={isCancelling}
        onPress={() => whileCancelling(() => jobs.cancel(card.id))}
      />
    </Card>
  );
}
