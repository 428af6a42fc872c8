import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { JobCard, JobProgress } from '@/domain/job';
import { useBusy } from '@/hooks/useBusy';
import { useJobProgress } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';

function describe({ status }: JobCard, progress: JobProgress | null): string {
  if (!progress) return status === 'queued' ? 'Waiting for its turn' : 'Starting';
  const { done, total } = progress;
  return done < total ? `Page ${Math.floor(done) + 1} of ${total}` : 'Saving and checking';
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
        detail={describe(card, progress)}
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
