import type { Document } from '@/domain/document';

import { ItemTile } from './ItemTile';

interface DocumentTileProps {
  document: Document;
  onOpen(id: string): void;
}

export function DocumentTile({ document, onOpen }: DocumentTileProps) {
  return <ItemTile item={document} onPress={() => onOpen(document.id)} />;
}
