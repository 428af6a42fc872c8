import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTrail } from '@/hooks/library/useFolder';
import { openFolder } from '@/hooks/navigation';

import { FolderContents } from './FolderContents';

/** A folder opened from a result, with the way back to that result. */
export function OpenedFolder({ id }: { id: string }) {
  const folder = useTrail(id).at(-1);
  return (
    <Screen>
      <Header title={folder?.name ?? ''} />
      <FolderContents folderId={id} onOpenFolder={openFolder} />
    </Screen>
  );
}
