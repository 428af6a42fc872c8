import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { JobCard } from '@/domain/job';

interface NoGainCardProps {
  card: JobCard;
  onDismiss?(): void;
}

/** Compress worked but gained nothing, which is neither a green result nor a failure. */
export function NoGainCard({ card, onDismiss }: NoGainCardProps) {
  return (
    <Card role="group" aria-label="It did not get smaller">
      <CardHead
        picture={<TintedIcon name="information-circle-outline" accent="blue" size={44} />}
        title="It did not get smaller"
        detail={card.title}
        onDismiss={onDismiss}
      />
      <Text color="secondText">{card.notes.join(' ')}</Text>
    </Card>
  );
}
