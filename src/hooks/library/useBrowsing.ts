import { useState } from 'react';

import { idsOf, type LibraryFilter } from '@/domain/listing';
import { useSettings } from '@/store/settings';

import { useBackButton } from '../useBackButton';
import { useSceneChange } from '../useSceneChange';
import { useServices } from '../useServices';
import { keyOf, useListing } from './useListing';
import { FIRST_PAGE_LENGTH } from './usePaged';
import { useSelection } from './useSelection';

export type Browsing = ReturnType<typeof useBrowsing>;

/** Where the user is in the library, what is listed there, and the way back out. */
export function useBrowsing(startFolderId: string | null, startsSearching: boolean) {
  const { library } = useServices();
  const sort = useSettings((settings) => settings.librarySort);
  const [folderId, setFolderId] = useState(startFolderId);
  // By list, the row of the folder that was entered from it, so that Back returns to that row.
  const [exits, setExits] = useState<{ key: string; index: number }[]>([]);
  const [filter, setFilter] = useState<LibraryFilter>('all');
  // Null while the search field is closed.
  const [search, setSearch] = useState(startsSearching ? '' : null);

  const query = { folderId, filter, sort, search: search ?? '', searchesText: true };
  const returnIndexOf = (key?: string) => exits.find((exit) => exit.key === key)?.index ?? 0;
  const { listing, readMore, readUpTo } = useListing(
    query,
    returnIndexOf(keyOf(query)) + FIRST_PAGE_LENGTH,
  );
  const selection = useSelection(listing?.items);
  const trail = listing?.trail ?? [];
  const folder = trail.at(-1);

  function openFolder(id: string | null) {
    const index = listing?.items.findIndex((item) => item.id === id) ?? -1;
    if (listing && index >= 0) {
      setExits(search ? [] : [...exits.slice(0, trail.length), { key: listing.key, index }]);
    }
    setFolderId(id);
    setSearch(null);
    selection.end();
  }

  async function selectAll() {
    const { items } = await library.browse(query);
    readUpTo(items.length);
    selection.begin(idsOf(items));
  }

  function wayBack() {
    if (selection.ids) return selection.end;
    if (search !== null) return () => setSearch(null);
    if (folder && folder.id !== startFolderId) return () => openFolder(folder.parentId);
    return filter === 'all' ? null : () => setFilter('all');
  }
  const stepBack = wayBack();
  useBackButton(() => stepBack?.(), stepBack !== null);
  useSceneChange(`${folderId} ${search === null} ${selection.ids === null}`);

  return {
    listing,
    readMore,
    trail,
    folderId: folder?.id ?? null,
    returnIndex: returnIndexOf(listing?.key),
    openFolder,
    filter,
    setFilter,
    search,
    setSearch,
    selection,
    selectAll,
    stepBack,
  };
}
