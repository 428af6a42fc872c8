import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { Folder, ListedFolder } from '@/domain/document';
import { useDocumentsIn, useSubfolders } from '@/hooks/library/useFolder';
import { openCamera, openDocument } from '@/hooks/navigation';
import { SPACE } from '@/theme/metrics';

import { DocumentRow } from './DocumentRow';
import { FolderRow } from './FolderRow';
import { ShareFolderSheet } from './ShareFolderSheet';

interface FolderContentsProps {
  folderId: string | null;
  onOpenFolder(id: string): void;
}

export function FolderContents({ folderId, onOpenFolder }: FolderContentsProps) {
  const subfolders = useSubfolders(folderId);
  const { documents, readMore } = useDocumentsIn(folderId);
  const [shared, setShared] = useState<Folder | null>(null);
  if (!subfolders || !documents) return null;

  if (subfolders.length + documents.length === 0) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={folderId ? 'This folder is empty' : 'Your library is empty'}
        hint="What you scan is kept here, on this phone only."
      >
        <Button label="Scan" icon="scan" onPress={openCamera} />
      </EmptyState>
    );
  }

  const renderFolder = (folder: ListedFolder) => (
    <FolderRow
      folder={folder}
      onOpen={onOpenFolder}
      actions={
        folder.itemCount > 0 && (
          <IconButton
            icon="share-social-outline"
            label={`Share ${folder.name}`}
            color="secondText"
            onPress={() => setShared(folder)}
          />
        )
      }
    />
  );

  return (
    <>
      <FlashList
        data={[...subfolders, ...documents]}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('type' in item ? 'document' : 'folder')}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={readMore}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'type' in item ? (
              <DocumentRow document={item} onOpen={openDocument} />
            ) : (
              renderFolder(item)
            )}
          </View>
        )}
      />
      {shared && <ShareFolderSheet folder={shared} onClose={() => setShared(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.wide },
  item: { paddingBottom: SPACE.sm },
});
