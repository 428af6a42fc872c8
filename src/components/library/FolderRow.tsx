import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { ListedFolder } from '@/domain/document';
import { countOf } from '@/utils/wording';

import { ItemRow } from './ItemRow';

interface FolderRowProps {
  folder: ListedFolder;
  actions?: ReactNode;
  onOpen(id: string): void;
}

export function FolderRow({ folder, actions, onOpen }: FolderRowProps) {
  return (
    <ItemRow
      name={folder.name}
      picture={<TintedIcon name="folder" accent="blue" size={56} />}
      actions={actions}
      onPress={() => onOpen(folder.id)}
    >
      <Text variant="meta" color="secondText">
        {folder.itemCount === 0 ? 'Empty' : countOf(folder.itemCount, 'item')}
      </Text>
    </ItemRow>
  );
}
