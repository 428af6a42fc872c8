import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSubfolders } from '@/hooks/library/useFolder';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { Breadcrumb } from './Breadcrumb';
import { FolderRow } from './FolderRow';
import { NameDialog } from './NameDialog';

interface FolderChooserProps {
  title: string;
  confirmLabel: string;
  initialFolderId: string | null;
  onChoose(folderId: string | null): void;
  onClose(): void;
}

export function FolderChooser({
  title,
  confirmLabel,
  initialFolderId,
  onChoose,
  onClose,
}: FolderChooserProps) {
  const { library } = useServices();
  const [folderId, setFolderId] = useState(initialFolderId);
  const [isNaming, setIsNaming] = useState(false);
  const subfolders = useSubfolders(folderId) ?? [];

  function choose(id: string | null) {
    onClose();
    onChoose(id);
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={confirmLabel} onPress={() => choose(folderId)} />}
      >
        <View style={styles.list}>
          <Breadcrumb folderId={folderId} onOpen={setFolderId} />
          <AddButton label="New folder" onPress={() => setIsNaming(true)} />
          {subfolders.map((folder) => (
            <FolderRow key={folder.id} folder={folder} onOpen={setFolderId} />
          ))}
        </View>
      </Sheet>
      {isNaming && (
        <NameDialog
          title="New folder"
          confirmLabel="Create"
          onConfirm={async (name) => choose((await library.createFolder(name, folderId)).id)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the sheet does not jump between a full folder and an empty one.
  list: { minHeight: 290, gap: SPACE.sm, marginTop: -SPACE.sm },
});
