import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LibraryFilter } from '@/domain/listing';
import { quoted } from '@/hooks/library/itemWording';
import type { ShownListing } from '@/hooks/library/useListing';
import { openCamera } from '@/hooks/navigation';
import { useIsKeyboardUp } from '@/hooks/useBottomClearance';

const PLURALS: Record<LibraryFilter, string> = {
  all: 'files or folders',
  favorites: 'favorites',
  pdf: 'PDFs',
  office: 'Office files',
  images: 'images',
  text: 'text files',
};

interface EmptyListingProps {
  listing: ShownListing;
  onImport(): void;
  onShowAll(): void;
}

export function EmptyListing({ listing, onImport, onShowAll }: EmptyListingProps) {
  const { filter = 'all', search = '' } = listing.query;
  const isKeyboardUp = useIsKeyboardUp();
  const isInFolder = listing.trail.length > 0;
  const noneOfKind = `No ${PLURALS[filter]} ${isInFolder ? 'in this folder' : 'yet'}`;
  const importButton = <Button label="Import files" icon="download-outline" onPress={onImport} />;

  if (search.trim() !== '') {
    return (
      <EmptyState
        icon="search"
        title="Nothing found"
        isUnderKeyboard={isKeyboardUp}
        hint={`No ${PLURALS[filter]} have ${quoted(search.trim())} in their name or text. The words of a scan are found once OCR has read them.`}
      >
        {filter !== 'all' && <Button label="Search all files" look="tinted" onPress={onShowAll} />}
      </EmptyState>
    );
  }
  if (filter === 'favorites') {
    return (
      <EmptyState
        icon="star-outline"
        accent="amber"
        title={noneOfKind}
        hint="Star a document to find it here."
      >
        <Button label="Show all files" look="tinted" onPress={onShowAll} />
      </EmptyState>
    );
  }
  if (filter !== 'all' || isInFolder) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={filter === 'all' ? 'This folder is empty' : noneOfKind}
        hint={
          isInFolder
            ? 'Import files, or move some here from another folder.'
            : 'Import some from your phone.'
        }
      >
        {importButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title="Your library is empty"
      hint="What you import or scan is kept here, on this phone only."
    >
      {importButton}
      <Button label="Scan" icon="scan" look="tinted" onPress={openCamera} />
    </EmptyState>
  );
}
