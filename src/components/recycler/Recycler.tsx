import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { headingOf } from '@/components/library/documentLooks';
import { LIST_FOOT } from '@/components/library/ItemList';
import { SelectionHeader } from '@/components/library/ModeHeaders';
import { CommandRow } from '@/components/ui/CommandRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ToastBar } from '@/components/ui/ToastBar';
import { isDocument, type LibraryItem } from '@/domain/listing';
import { useRecycler } from '@/hooks/recycler/useRecycler';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';
import { countOf, formatSize, joinFacts } from '@/utils/wording';

import { RecycledRow } from './RecycledRow';

export function Recycler() {
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const { recycled, selection, restore, deleteForever, ...recycler } = useRecycler();
  const [opened, setOpened] = useState<LibraryItem | null>(null);

  const commandsFor = (items: LibraryItem[]): MenuItemProps[] => [
    { label: 'Restore', icon: 'arrow-undo-outline', onPress: () => restore(items) },
    {
      label: 'Delete forever',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteForever(items),
    },
  ];

  const renderRow = (item: LibraryItem) => (
    <View style={styles.item}>
      <RecycledRow
        item={item}
        chosen={selection.ids?.has(item.id)}
        onPress={() => (selection.ids ? selection.toggle(item.id) : setOpened(item))}
        onLongPress={() => selection.hold(item)}
        onRestore={() => restore([item])}
        onDeleteForever={() => deleteForever([item])}
      />
    </View>
  );

  return (
    <Screen>
      {selection.ids ? (
        <SelectionHeader
          count={selection.items.length}
          onSelectAll={recycler.selectAll}
          onEnd={selection.end}
        />
      ) : (
        <Header title="Recycler" />
      )}
      <View style={styles.fill}>
        {!recycled && <Spinner label="Opening the recycler" />}
        {recycled?.items.length === 0 && (
          <EmptyState
            icon="trash-outline"
            title="The recycler is empty"
            hint={`What you delete waits here for ${retentionDays} days, in case you want it back.`}
          />
        )}
        {recycled && recycled.items.length > 0 && (
          <View style={styles.content}>
            {selection.ids ? (
              <CommandRow
                label="With the selection"
                commands={commandsFor(selection.items)}
                canRun={() => selection.items.length > 0}
              />
            ) : (
              <View style={styles.strip}>
                <View style={styles.fill}>
                  <Text variant="strong">
                    {recycled.documentCount > 0
                      ? joinFacts(
                          countOf(recycled.documentCount, 'file'),
                          formatSize(recycled.sizeBytes),
                        )
                      : countOf(recycled.folderCount, 'folder')}
                  </Text>
                  <Text variant="meta" color="secondText">
                    Kept for {retentionDays} days
                  </Text>
                </View>
                <Button
                  label="Empty recycler"
                  look="plain"
                  isBusy={recycler.isEmptying}
                  onPress={recycler.empty}
                  style={styles.empty}
                />
              </View>
            )}
            <FlashList
              data={recycled.items}
              keyExtractor={({ id }) => id}
              getItemType={(item) => (isDocument(item) ? 'document' : 'folder')}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={recycler.readMore}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => renderRow(item)}
            />
          </View>
        )}
        <ToastBar />
      </View>
      {opened && (
        <MenuSheet
          {...headingOf([opened])}
          groups={commandsFor([opened]).map((command) => [command])}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, gap: SPACE.md },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.lg,
  },
  empty: { maxWidth: '60%' },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: LIST_FOOT },
  item: { paddingBottom: SPACE.sm },
});
