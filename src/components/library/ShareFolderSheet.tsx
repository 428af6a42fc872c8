import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Folder } from '@/domain/document';
import { useDocumentsIn } from '@/hooks/library/useFolder';
import { useBusy } from '@/hooks/useBusy';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme/metrics';

import { DocumentRow } from './DocumentRow';

interface ShareFolderSheetProps {
  folder: Folder;
  onClose(): void;
}

/** The system's share sheet takes one file, so a folder goes file by file or as one ZIP. */
export function ShareFolderSheet({ folder, onClose }: ShareFolderSheetProps) {
  const { sharing } = useServices();
  const { documents = [], hasMore, readMore } = useDocumentsIn(folder.id);
  const [isZipping, whileZipping] = useBusy();
  const shareAll = () =>
    whileZipping(() =>
      sharing.shareAsZip(folder.name, { documentIds: [], folderIds: [folder.id] }),
    );

  return (
    <Sheet
      title="Share"
      subtitle={folder.name}
      onClose={onClose}
      footer={
        <Button label="All as ZIP" icon="archive-outline" isBusy={isZipping} onPress={shareAll} />
      }
    >
      <View style={styles.list}>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {hasMore && <Button label="Show more" look="text" onPress={readMore} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
