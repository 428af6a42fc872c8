import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { toAppError } from '@/domain/errors';
import type { JobCard } from '@/domain/job';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';

interface FailureCardProps {
  card: JobCard;
  onDismiss?(): void;
}

export function FailureCard({ card, onDismiss }: FailureCardProps) {
  const { jobs } = useServices();
  const [isRetrying, whileRetrying] = useBusy();
  const { message, reason } = toAppError(card.error);
  return (
    <Card role="group" aria-label={`${card.title} failed`}>
      <CardHead
        picture={<TintedIcon name="alert-circle-outline" accent="red" size={44} />}
        title={card.title}
        detail={message}
        onDismiss={onDismiss}
      />
      <Text color="secondText">{reason}</Text>
      <Button
        label="Retry"
        icon="refresh"
        look="tinted"
        isBusy={isRetrying}
        onPress={() => whileRetrying(() => jobs.retry(card.id))}
      />
    </Card>
  );
}
