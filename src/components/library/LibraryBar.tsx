import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SearchField } from '@/components/ui/SearchField';
import { TabTitle } from '@/components/ui/TabTitle';
import { Text } from '@/components/ui/Text';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { ROOT_NAME } from '@/hooks/library/itemWording';
import type { Browsing } from '@/hooks/library/useBrowsing';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { NameDialog } from './NameDialog';

interface LibraryBarProps {
  browsing: Browsing;
  isTab: boolean;
  onImport(): void;
}

/** The top of the screen: its title, or the search field, or the count of a selection. */
export function LibraryBar(props: LibraryBarProps) {
  const { selection, selectAll, search, setSearch } = props.browsing;
  const [isSelectingAll, whileSelectingAll] = useBusy();
  if (selection.ids) {
    return (
      <View style={styles.bar}>
        <IconButton icon="close" label="End selection" fill="panel" onPress={selection.end} />
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          numberOfLines={1}
          style={styles.middle}
        >
          {selection.items.length} selected
        </Text>
        <Button
          label="Select all"
          look="text"
          isBusy={isSelectingAll}
          onPress={() => whileSelectingAll(selectAll)}
          style={styles.tight}
        />
      </View>
    );
  }
  if (search === null) return <TitleBar {...props} />;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-back"
        label="Close search"
        fill="panel"
        onPress={() => setSearch(null)}
      />
      <View style={styles.middle}>
        <SearchField
          label="Search by name"
          initialText={search}
          autoFocus={search === ''}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setSearch}
        />
      </View>
    </View>
  );
}

function TitleBar({ browsing, isTab, onImport }: LibraryBarProps) {
  const { library } = useServices();
  const { listing, trail, folderId, selection, setSearch, setFilter } = browsing;
  const [overlay, setOverlay] = useState<'menu' | 'newFolder' | null>(null);
  const close = () => setOverlay(null);
  const place = trail.at(-1)?.name ?? ROOT_NAME;

  async function createFolder(name: string) {
    await library.createFolder(name, folderId);
    // A filter at the top lists no folders.
    setFilter('all');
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
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 64,
    paddingLeft: 14,
    paddingRight: SPACE.lg,
  },
  middle: { flex: 1 },
  tight: { paddingHorizontal: SPACE.xs },
});
