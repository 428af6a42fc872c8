import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ABOVE_TAB_BAR, ToastBar } from '@/components/ui/ToastBar';
import { isDocument, type LibraryItem } from '@/domain/listing';
import { useImport } from '@/hooks/imports/useImport';
import { useBrowsing } from '@/hooks/library/useBrowsing';
import { openDocument } from '@/hooks/navigation';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';

import { Breadcrumb } from './Breadcrumb';
import { EmptyListing } from './EmptyListing';
import { FilterChips } from './FilterChips';
import { ItemList } from './ItemList';
import { LibraryBar } from './LibraryBar';
import { ListOptions } from './ListOptions';
import { CommandRow } from '@/components/ui/CommandRow';
import { useItemCommands } from './useItemCommands';

interface LibraryBrowserProps {
  /** A folder opened from a result, with the way back to that result. Without it, this is the tab. */
  startFolderId?: string;
  startsSearching?: boolean;
}

// From here on the chips and the breadcrumb share a line, which a phone on its side needs.
const WIDE = 560;

export function LibraryBrowser({ startFolderId, startsSearching = false }: LibraryBrowserProps) {
  const importFiles = useImport();
  const view = useSettings((settings) => settings.libraryView);
  const isWide = useWindowDimensions().width >= WIDE;
  const isTab = startFolderId === undefined;
  const browsing = useBrowsing(startFolderId ?? null, startsSearching);
  const { listing, trail, folderId, filter, search, selection } = browsing;
  const { commandsFor, overlay } = useItemCommands(selection.end);
  const showAll = () => browsing.setFilter('all');
  const isLibraryEmpty =
    listing?.items.length === 0 && listing.placeOf === null && trail.length === 0;

  async function importHere() {
    // A filter could hide what has just arrived.
    if ((await importFiles({ folderId })).length > 0) showAll();
  }

  function press(item: LibraryItem) {
    Keyboard.dismiss();
    if (selection.ids) selection.toggle(item.id);
    else if (isDocument(item)) openDocument(item.id, search?.trim());
    else browsing.openFolder(item.id);
  }

  function renderSelectionBar(items: LibraryItem[]) {
    const { share, move, star, remove, more } = commandsFor(items);
    return (
      <CommandRow
        label="With the selection"
        commands={[share, move, star, remove, more]}
        canRun={(command) => (command === star ? items.some(isDocument) : items.length > 0)}
      />
    );
  }

  return (
    <Screen isTab={isTab}>
      <LibraryBar browsing={browsing} isTab={isTab} onImport={importHere} />
      {listing && !isLibraryEmpty && (
        <View style={isWide && styles.sideBySide}>
          <View style={isWide && styles.chips}>
            {selection.ids ? (
              renderSelectionBar(selection.items)
            ) : (
              <FilterChips chosen={filter} onChoose={browsing.setFilter} />
            )}
          </View>
          <View style={[styles.place, isWide && styles.fill]}>
            <View style={styles.fill}>
              {search?.trim() ? (
                <Text variant="strong">In all folders</Text>
              ) : (
                <Breadcrumb trail={trail} onOpen={browsing.openFolder} />
              )}
            </View>
            {!selection.ids && <ListOptions />}
          </View>
        </View>
      )}
      <View style={styles.fill}>
        {listing?.items.length === 0 && (
          <EmptyListing listing={listing} onImport={importHere} onShowAll={showAll} />
        )}
        {listing && listing.items.length > 0 && (
          <ItemList
            key={listing.key}
            listing={listing}
            search={listing.query.search}
            view={view}
            startIndex={browsing.returnIndex}
            chosenIds={selection.ids}
            onPress={press}
            onLongPress={selection.hold}
            onMenu={(item) => commandsFor([item]).more.onPress()}
            onEndReached={browsing.readMore}
          />
        )}
        <ToastBar bottom={isTab ? ABOVE_TAB_BAR : undefined} />
      </View>
      {overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center' },
  chips: { flex: 1.5 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACE.xl,
    paddingRight: 14,
  },
});
