import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { headingOf } from '@/components/library/documentLooks';
import { LIST_FOOT } from '@/components/library/ItemList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { ToastBar } from '@/components/ui/ToastBar';
import { isDocument, type LibraryItem } from '@/domain/listing';
import { useRecycler } from '@/hooks/recycler/useRecycler';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';

import { RecycledRow } from './RecycledRow';

export function Recycler() {
  const retentionDays = useSettings((settings) => settings.retentionDays);
  const { recycled, readMore, restore, deleteForever, empty, isEmptying } = useRecycler();
  const [opened, setOpened] = useState<LibraryItem | null>(null);

  return (
    <Screen>
      <Header title="Recycler" />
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
          <>
            <View style={styles.strip}>
              <Text variant="meta" color="secondText" style={styles.fill}>
                Items are erased after {retentionDays} days.
              </Text>
              <Button
                label="Empty recycler"
                look="plain"
                isBusy={isEmptying}
                onPress={empty}
                style={styles.empty}
              />
            </View>
            <FlashList
              data={recycled.items}
              keyExtractor={({ id }) => id}
              getItemType={(item) => (isDocument(item) ? 'document' : 'folder')}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={readMore}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <RecycledRow
                    item={item}
                    onPress={setOpened}
                    onRestore={restore}
                    onDeleteForever={deleteForever}
                  />
                </View>
              )}
            />
          </>
        )}
        <ToastBar />
      </View>
      {opened && (
        <MenuSheet
          {...headingOf([opened])}
          groups={[
            [{ label: 'Restore', icon: 'arrow-undo-outline', onPress: () => restore(opened) }],
            [
              {
                label: 'Delete forever',
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => deleteForever(opened),
              },
            ],
          ]}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  empty: { maxWidth: '60%' },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: LIST_FOOT },
  item: { paddingBottom: SPACE.sm },
});
