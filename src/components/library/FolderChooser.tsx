import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { idsOf, type LibraryItem, parentOf } from '@/domain/listing';
import { useListing } from '@/hooks/library/useListing';
import { useBackButton } from '@/hooks/useBackButton';
import { useSceneChange } from '@/hooks/useSceneChange';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { Breadcrumb } from './Breadcrumb';
import { NameDialog } from './NameDialog';
import { SheetList } from './SheetList';

interface FolderChooserProps {
  title: string;
  confirmLabel: string;
  initialFolderId: string | null;
  /** What is being moved. It can go neither into itself nor to where it already is. */
  moved?: LibraryItem[];
  onChoose(folderId: string | null): void;
  onClose(): void;
}

export function FolderChooser(props: FolderChooserProps) {
  const { title, confirmLabel, initialFolderId, moved, onChoose, onClose } = props;
  const { library } = useServices();
  const [folderId, setFolderId] = useState(initialFolderId);
  const [isNaming, setIsNaming] = useState(false);
  const { listing, readMore } = useListing({ folderId, types: [] });
  const movedIds = new Set(idsOf(moved ?? []));
  const isAlreadyHere = moved?.every((item) => parentOf(item) === folderId);
  const folder = listing?.trail.at(-1);
  useSceneChange(folderId);
  useBackButton(
    () => setFolderId(folder?.parentId ?? null),
    folder !== undefined && folderId !== initialFolderId,
  );

  function choose(id: string | null) {
    onClose();
    onChoose(id);
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            label={confirmLabel}
            isDisabled={isAlreadyHere}
            onPress={() => choose(folderId)}
          />
        }
      >
        <View style={styles.list}>
          <Breadcrumb trail={listing?.trail ?? []} onOpen={setFolderId} />
          <AddButton label="New folder" onPress={() => setIsNaming(true)} />
          <SheetList
            listing={listing}
            emptyHint="No folders in here."
            rowOf={({ id }) => ({ isDisabled: movedIds.has(id), onPress: () => setFolderId(id) })}
            onMore={readMore}
          />
        </View>
      </Sheet>
      {isNaming && (
        <NameDialog
          title="New folder"
          confirmLabel={moved ? 'Create and move' : 'Create'}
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
