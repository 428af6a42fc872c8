import { useCallback } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import type { Document, Folder } from '@/domain/document';
import { idsOf, isDocument, type LibraryItem } from '@/domain/listing';
import { usePaged } from '@/hooks/library/usePaged';
import { useZipSharing } from '@/hooks/library/useZipSharing';
import { useShareDocument } from '@/hooks/marks/useShareDocument';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';
import { countOf } from '@/utils/wording';

import { SheetList } from './SheetList';

interface ShareItemsSheetProps {
  items: (Document | Folder)[];
  onClose(): void;
}

/** The system's share sheet takes one file, so several go file by file or as one ZIP. */
export function ShareItemsSheet({ items, onClose }: ShareItemsSheetProps) {
  const { library } = useServices();
  const shareDocument = useShareDocument();
  const [isSharing, whileSharing] = useBusy();
  const { isZipping, progress, shareAsZip } = useZipSharing(items);
  const ids = idsOf(items).join();
  const read = useCallback(
    (limit: number) => library.listDocumentsUnder(ids.split(','), limit),
    [library, ids],
  );
  const { answer: listing, readMore } = usePaged(read);

  function rowOf(item: LibraryItem) {
    const isDisabled = isSharing || isZipping;
    const onPress = () => isDocument(item) && whileSharing(() => shareDocument(item));
    const actions = (
      <IconButton
        icon="share-social-outline"
        label={`Share ${item.name}`}
        color="primary"
        disabled={isDisabled}
        onPress={onPress}
      />
    );
    return { isDisabled, onPress, actions };
  }

  const footer = (
    <>
      {isZipping && <ProgressBar label="Making the ZIP" share={progress} />}
      <Button
        label="All as ZIP"
        icon="archive-outline"
        isBusy={isZipping}
        isDisabled={isSharing || !listing?.items.length}
        onPress={shareAsZip}
      />
    </>
  );

  return (
    <Sheet
      title="Share"
      subtitle={items.length === 1 ? items[0].name : countOf(items.length, 'item')}
      ignoresBackdrop={isZipping}
      onClose={onClose}
      footer={footer}
    >
      <SheetList
        listing={listing}
        emptyHint="There are no files in here to share."
        rowOf={rowOf}
        onMore={readMore}
      />
    </Sheet>
  );
}
