import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Document, DocumentType } from '@/domain/document';
import { idsOf, isDocument, type LibraryItem } from '@/domain/listing';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { useImport } from '@/hooks/imports/useImport';
import { useListing } from '@/hooks/library/useListing';
import { useBackButton } from '@/hooks/useBackButton';
import { useBusy } from '@/hooks/useBusy';
import { useSceneChange } from '@/hooks/useSceneChange';
import { SPACE } from '@/theme/metrics';

import { Breadcrumb } from './Breadcrumb';
import { TYPE_LOOKS } from './documentLooks';
import { SheetList } from './SheetList';

interface DocumentChooserProps {
  title: string;
  types: DocumentType[];
  multiple?: boolean;
  /** In the order of choosing. Called after `onClose`. */
  onChoose(documents: Document[]): void;
  onClose(): void;
}

// The sheet's title and buttons, and the gap above it.
const SHEET_FRAME_HEIGHT = 220;

export function DocumentChooser({
  title,
  types,
  multiple = false,
  onChoose,
  onClose,
}: DocumentChooserProps) {
  const importFiles = useImport();
  const [isImporting, whileImporting] = useBusy();
  const [search, setSearch] = useState('');
  const [isByFolder, setIsByFolder] = useState(false);
  const [folderId, setFolderId] = useState<string | null>(null);
  const [chosen, setChosen] = useState<Document[]>([]);
  const isSearching = search.trim() !== '';
  const { listing, readMore } = useListing({
    folderId,
    isEverywhere: isSearching || !isByFolder,
    search,
    types,
  });
  // The search field must not move as the results under it come and go.
  const minHeight = useWindowDimensions().height - SHEET_FRAME_HEIGHT;
  const chosenIds = idsOf(chosen);
  const folder = isByFolder ? listing?.trail.at(-1) : undefined;
  useSceneChange(folderId);
  useBackButton(() => setFolderId(folder?.parentId ?? null), folder !== undefined && !isSearching);

  function finish(documents: Document[]) {
    onClose();
    onChoose(documents);
  }

  async function importAndChoose() {
    const added = await importFiles({ folderId: folder?.id ?? null, types, multiple });
    if (added.length > 0) finish([...chosen, ...added]);
  }

  function rowOf(item: LibraryItem) {
    if (!isDocument(item)) return { onPress: () => setFolderId(item.id) };
    const isDisabled = item.warning !== null;
    if (!multiple) return { isDisabled, onPress: () => finish([item]) };
    const place = chosenIds.indexOf(item.id) + 1;
    const others = () => chosen.filter(({ id }) => id !== item.id);
    return {
      isDisabled,
      chosen: place > 0 && place,
      onPress: () => setChosen(place > 0 ? others() : [...chosen, item]),
    };
  }

  const wanted = `No ${types.map((type) => TYPE_LOOKS[type].label).join(' or ')} files`;
  const footer = (
    <ButtonRow>
      <Button
        label="Import"
        icon="download-outline"
        look="tinted"
        isBusy={isImporting}
        onPress={() => whileImporting(importAndChoose)}
      />
      {multiple && (
        <Button
          label={chosen.length > 0 ? `Add ${chosen.length}` : 'Add'}
          isDisabled={chosen.length === 0}
          onPress={() => finish(chosen)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title={title} onClose={onClose} ignoresBackdrop={chosen.length > 0} footer={footer}>
      <View style={[styles.content, { minHeight }]}>
        <SearchField label="Search by name" maxLength={MAX_NAME_LENGTH} onChangeText={setSearch} />
        {!isSearching && (
          <View role="radiogroup" aria-label="Show" style={styles.ways}>
            <Chip label="Newest" isChosen={!isByFolder} onPress={() => setIsByFolder(false)} />
            <Chip label="By folder" isChosen={isByFolder} onPress={() => setIsByFolder(true)} />
          </View>
        )}
        {isByFolder && !isSearching && (
          <Breadcrumb trail={listing?.trail ?? []} onOpen={setFolderId} />
        )}
        <SheetList
          listing={listing}
          emptyHint={
            isSearching
              ? `${wanted} have that name.`
              : `${wanted} here yet. Import one from your phone.`
          }
          rowOf={rowOf}
          onMore={readMore}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  ways: { flexDirection: 'row', gap: SPACE.sm, marginVertical: -SPACE.xs },
});
