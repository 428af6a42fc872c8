import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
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

export interface ChoiceTerms {
  types: DocumentType[];
  multiple?: boolean;
  /** A button for a second way to add files. */
  otherSource?: ReactNode;
  /** In the order of choosing. */
  onChoose(documents: Document[]): void;
}

/** The library's documents of some types to choose from, as parts for a sheet or a screen. */
export function useDocumentChoice({ types, multiple = false, otherSource, onChoose }: ChoiceTerms) {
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
  const chosenIds = idsOf(chosen);
  const folder = isByFolder ? listing?.trail.at(-1) : undefined;
  useSceneChange(folderId);
  useBackButton(() => setFolderId(folder?.parentId ?? null), folder !== undefined && !isSearching);

  async function importAndChoose() {
    const added = await importFiles({ folderId: folder?.id ?? null, types, multiple });
    if (added.length > 0) onChoose([...chosen, ...added]);
  }

  function rowOf(item: LibraryItem) {
    if (!isDocument(item)) return { onPress: () => setFolderId(item.id) };
    const isDisabled = item.warning !== null;
    if (!multiple) return { isDisabled, onPress: () => onChoose([item]) };
    const place = chosenIds.indexOf(item.id) + 1;
    const others = () => chosen.filter(({ id }) => id !== item.id);
    return {
      isDisabled,
      chosen: place > 0 && place,
      onPress: () => setChosen(place > 0 ? others() : [...chosen, item]),
    };
  }

  const wanted = `No ${types.map((type) => TYPE_LOOKS[type].label).join(' or ')} files`;
  const isEmpty =
    listing?.items.length === 0 && !isByFolder && search === '' && listing.query.search === '';
  const buttons = (
    <ButtonRow>
      <Button
        label="Import"
        icon="download-outline"
        look={isEmpty ? 'primary' : 'tinted'}
        isBusy={isImporting}
        onPress={() => whileImporting(importAndChoose)}
      />
      {chosen.length === 0 && otherSource}
      {multiple && (chosen.length > 0 || !(isEmpty || otherSource)) && (
        <Button
          label={chosen.length > 0 ? `Add ${chosen.length}` : 'Add'}
          isDisabled={chosen.length === 0}
          onPress={() => onChoose(chosen)}
        />
      )}
    </ButtonRow>
  );

  const list = (
    <View style={styles.list}>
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
  );

  return { list, buttons, isLoaded: listing !== undefined, isEmpty, hasChosen: chosen.length > 0 };
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  ways: { flexDirection: 'row', gap: SPACE.sm, marginVertical: -SPACE.xs },
});
