import type { Folder } from '@/domain/document';

import { ShareItemsSheet } from './ShareItemsSheet';

export function ShareFolderSheet({ folder, onClose }: { folder: Folder; onClose(): void }) {
  return <ShareItemsSheet items={[folder]} onClose={onClose} />;
}
