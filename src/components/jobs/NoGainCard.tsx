import { WHAT_CAN_BE_READ } from '@/components/ocr/scriptWording';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { JobCard, JobKind } from '@/domain/job';
import { NO_TEXT_FOUND } from '@/domain/ocr';

interface NoGainCardProps {
  card: JobCard;
  onDismiss?(): void;
}

const TITLES: Partial<Record<JobKind, string>> = {
  compress: 'It did not get smaller',
  ocr: NO_TEXT_FOUND,
};

/** The job worked but gained nothing, which is neither a green result nor a failure. */
export function NoGainCard({ card, onDismiss }: NoGainCardProps) {
  const title = TITLES[card.kind] ?? 'No words to add';
  return (
    <Card role="group" aria-label={title}>
      <CardHead
        picture={<TintedIcon name="information-circle-outline" accent="blue" size={44} />}
        title={title}
        detail={card.title}
        onDismiss={onDismiss}
      />
      <Text color="secondText">
        {card.kind === 'ocr' ? WHAT_CAN_BE_READ : card.notes.join(' ')}
      </Text>
    </Card>
  );
}
