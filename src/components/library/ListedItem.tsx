import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { isDocument, type LibraryItem, type LibraryView } from '@/domain/listing';

import { MenuButton, StarButton } from './ItemButtons';
import type { ItemProps } from './ItemFrame';
import { ItemRow } from './ItemRow';
import { ItemTile } from './ItemTile';

export type ItemEvent = 'onPress' | 'onLongPress' | 'onMenu';

interface ListedItemProps extends Pick<ItemProps, 'item' | 'place' | 'search' | 'chosen'> {
  view: LibraryView;
  send(event: ItemEvent, item: LibraryItem): void;
}

function RowOrTile({ view, send, ...shown }: ListedItemProps) {
  const { item } = shown;
  const props = {
    ...shown,
    onPress: () => send('onPress', item),
    onLongPress: () => send('onLongPress', item),
  };
  const menu = <MenuButton name={item.name} onPress={() => send('onMenu', item)} />;
  if (view === 'grid') return <ItemTile {...props} hasDate actions={menu} />;

  const actions = (
    <>
      {isDocument(item) && <StarButton document={item} />}
      {menu}
    </>
  );
  return <ItemRow {...props} actions={actions} />;
}

/** Each read of the list makes new objects, but a new thumbnail or star should redraw only its own row. */
export const ListedItem = memo(
  RowOrTile,
  ({ item: was, ...before }, { item: is, ...after }) => shallow(was, is) && shallow(before, after),
);
