import { router } from 'expo-router';
import { useState } from 'react';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { TabTitle } from '@/components/ui/TabTitle';
import { OFFICE_TYPES, type OfficeType } from '@/domain/office';
import { ROOT_NAME } from '@/hooks/library/itemWording';
import type { Browsing } from '@/hooks/library/useBrowsing';
import { openDocument } from '@/hooks/navigation';
import { useServices } from '@/hooks/useServices';

import { TYPE_LOOKS } from './documentLooks';
import { SearchHeader, SelectionHeader } from './ModeHeaders';
import { NameDialog } from './NameDialog';

interface LibraryBarProps {
  browsing: Browsing;
  isTab: boolean;
  onImport(): void;
}

const BLANKS: Record<OfficeType, { label: string; name: string }> = {
  docx: { label: 'New Word document', name: 'Document' },
  xlsx: { label: 'New Excel workbook', name: 'Workbook' },
  pptx: { label: 'New presentation', name: 'Presentation' },
};

/** The top of the screen: its title, or the search field, or the count of a selection. */
export function LibraryBar(props: LibraryBarProps) {
  const { selection, selectAll, search, setSearch } = props.browsing;
  if (selection.ids) {
    return (
      <SelectionHeader
        count={selection.items.length}
        onSelectAll={selectAll}
        onEnd={selection.end}
      />
    );
  }
  if (search === null) return <TitleBar {...props} />;
  return <SearchHeader search={search} onChange={setSearch} onEnd={() => setSearch(null)} />;
}

function TitleBar({ browsing, isTab, onImport }: LibraryBarProps) {
  const { library, office } = useServices();
  const { listing, trail, folderId, selection, setSearch, setFilter } = browsing;
  const [overlay, setOverlay] = useState<'menu' | 'newFolder' | null>(null);
  const [blankType, setBlankType] = useState<OfficeType | null>(null);
  const close = () => setOverlay(null);
  const place = trail.at(-1)?.name ?? ROOT_NAME;

  async function createFolder(name: string) {
    await library.createFolder(name, folderId);
    // A filter at the top lists no folders.
    setFilter('all');
  }

  async function createBlank(type: OfficeType, name: string) {
    const { id } = await office.createBlank(type, name, folderId);
    setFilter('all');
    openDocument(id);
  }

  const select: MenuItemProps = {
    label: 'Select',
    icon: 'checkmark-circle-outline',
    onPress: selection.begin,
  };
  const menu: MenuItemProps[][] = [
    [
      { label: 'Import', icon: 'download-outline', onPress: onImport },
      { label: 'New folder', icon: 'folder-outline', onPress: () => setOverlay('newFolder') },
      ...(listing?.items.length ? [select] : []),
    ],
    OFFICE_TYPES.map((type) => ({
      label: BLANKS[type].label,
      icon: TYPE_LOOKS[type].icon,
      onPress: () => setBlankType(type),
    })),
    [{ label: 'Recycler', icon: 'trash-outline', onPress: () => router.navigate('/recycler') }],
  ];
  const more = (
    <IconButton icon="ellipsis-vertical" label="More" onPress={() => setOverlay('menu')} />
  );

  return (
    <>
      {isTab ? (
        <TabTitle title="Library">
          <IconButton icon="search" label="Search" onPress={() => setSearch('')} />
          <IconButton icon="download-outline" label="Import" onPress={onImport} />
          {more}
        </TabTitle>
      ) : (
        <Header title={listing ? place : ''} onLeave={browsing.stepBack ?? undefined}>
          {more}
        </Header>
      )}
      {overlay === 'menu' && <MenuSheet title={place} groups={menu} onClose={close} />}
      {overlay === 'newFolder' && (
        <NameDialog
          title="New folder"
          confirmLabel="Create"
          onConfirm={createFolder}
          onClose={close}
        />
      )}
      {blankType && (
        <NameDialog
          title={BLANKS[blankType].label}
          confirmLabel="Create"
          initialName={BLANKS[blankType].name}
          onConfirm={(name) => createBlank(blankType, name)}
          onClose={() => setBlankType(null)}
        />
      )}
    </>
  );
}
