import { useState } from 'react';

import { toolsFor } from '@/components/tools/toolList';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { idsOf, isDocument, type LibraryItem, parentOf } from '@/domain/listing';
import { subjectOf } from '@/hooks/library/itemWording';
import { useItemActions } from '@/hooks/library/useItemActions';
import { useShareDocument } from '@/hooks/marks/useShareDocument';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';

import { headingOf } from './documentLooks';
import { FolderChooser } from './FolderChooser';
import { NameDialog } from './NameDialog';
import { ShareItemsSheet } from './ShareItemsSheet';

interface Asking {
  what: 'menu' | 'share' | 'move' | 'rename';
  items: LibraryItem[];
}

type Commands = Record<'share' | 'move' | 'star' | 'rename' | 'remove' | 'more', MenuItemProps>;

/** What can be done with one item or several, and the sheet or dialog that is asking about it. */
export function useItemCommands(onDone: () => void) {
  const { library } = useServices();
  const actions = useItemActions();
  const shareDocument = useShareDocument();
  const [asking, setAsking] = useState<Asking | null>(null);
  const onClose = () => setAsking(null);
  const finish = (work: Promise<unknown>) => attempt(work.then(onDone));

  function commandsFor(items: LibraryItem[]): Commands {
    const ask = (what: Asking['what']) => () => setAsking({ what, items });
    const documents = items.filter(isDocument);
    const isOneDocument = items.length === 1 && documents.length === 1;
    const areStarred = documents.length > 0 && documents.every(({ isFavorite }) => isFavorite);
    return {
      share: {
        label: 'Share',
        icon: 'share-social-outline',
        onPress: isOneDocument ? () => attempt(shareDocument(documents[0])) : ask('share'),
      },
      move: { label: 'Move', icon: 'folder-open-outline', onPress: ask('move') },
      star: {
        label: areStarred ? 'Unstar' : 'Star',
        icon: areStarred ? 'star' : 'star-outline',
        onPress: () => finish(library.setFavorite(idsOf(documents), !areStarred)),
      },
      rename: { label: 'Rename', icon: 'create-outline', onPress: ask('rename') },
      remove: {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => finish(actions.remove(items)),
      },
      more: { label: 'More', icon: 'ellipsis-horizontal', onPress: ask('menu') },
    };
  }

  function menuOf(items: LibraryItem[]) {
    const { share, move, star, rename, remove } = commandsFor(items);
    const tools = (items.every(isDocument) ? toolsFor(items) : []).map(({ label, icon, open }) => ({
      label,
      icon,
      onPress() {
        onDone();
        open();
      },
    }));
    return {
      commands: [
        share,
        ...(items.length === 1 ? [rename] : []),
        move,
        ...(items.some(isDocument) ? [star] : []),
      ],
      groups: [tools, [remove]],
    };
  }

  function render({ what, items }: Asking) {
    const [first] = items;
    switch (what) {
      case 'menu':
        return <MenuSheet {...headingOf(items)} {...menuOf(items)} onClose={onClose} />;
      case 'share':
        return <ShareItemsSheet items={items} onClose={onClose} />;
      case 'move':
        return (
          <FolderChooser
            title={`Move ${subjectOf(items)}`}
            confirmLabel="Move here"
            initialFolderId={parentOf(first)}
            moved={items}
            onChoose={(folderId) => finish(actions.move(items, folderId))}
            onClose={onClose}
          />
        );
      case 'rename':
        return (
          <NameDialog
            title="Rename"
            confirmLabel="Rename"
            initialName={first.name}
            onConfirm={(name) => actions.rename(first, name).then(onDone)}
            onClose={onClose}
          />
        );
    }
  }

  return { commandsFor, overlay: asking && render(asking) };
}
