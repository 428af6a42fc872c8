import { useState } from 'react';

import { lengthOf, TYPE_LOOKS } from '@/components/library/documentLooks';
import { ShareItemsSheet } from '@/components/library/ShareItemsSheet';
import { Button } from '@/components/ui/Button';
import type { Document } from '@/domain/document';
import type { JobCard } from '@/domain/job';
import { openDocument, openFolder } from '@/hooks/navigation';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { countOf, formatSize, joinFacts } from '@/utils/wording';

import { GreenCard } from './GreenCard';
import { SizeChange } from './SizeChange';

interface ResultCardProps {
  card: JobCard;
  onDismiss?(): void;
}

function describe(documents: Document[]): string {
  const { label } = TYPE_LOOKS[documents[0].type];
  if (documents.length === 1) return joinFacts(label, lengthOf(documents[0]));
  const sizeBytes = documents.reduce((sum, document) => sum + document.sizeBytes, 0);
  return joinFacts(countOf(documents.length, `${label} file`), formatSize(sizeBytes));
}

export function ResultCard({ card, onDismiss }: ResultCardProps) {
  const { jobs, sharing } = useServices();
  const [isSharing, whileSharing] = useBusy();
  const [isListing, setIsListing] = useState(false);
  const { documents, folder, notes, sizeBeforeBytes } = card;
  const first = documents.at(0);
  if (!first) return null;

  const { name } = folder ?? first;
  const open = () => {
    attempt(jobs.dismiss(card.id));
    if (folder) openFolder(folder.id);
    else openDocument(first.id);
  };
  const share = () =>
    folder ? setIsListing(true) : whileSharing(() => sharing.shareDocument(first.id));

  const figures = sizeBeforeBytes !== null && (
    <SizeChange beforeBytes={sizeBeforeBytes} afterBytes={first.sizeBytes} />
  );
  return (
    <>
      <GreenCard
        name={name}
        detail={describe(documents)}
        figures={figures}
        notes={notes}
        onDismiss={onDismiss}
      >
        <Button
          label="Share"
          icon="share-social-outline"
          look="veiled"
          isBusy={isSharing}
          onPress={share}
        />
        <Button label="Open" look="onGreen" onPress={open} />
      </GreenCard>
      {isListing && folder && (
        <ShareItemsSheet items={[folder]} onClose={() => setIsListing(false)} />
      )}
    </>
  );
}
