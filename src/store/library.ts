import { create } from 'zustand';

import type { Document } from '@/domain/document';
import type { Services } from '@/services/openServices';

import { follow } from './follow';

interface LibraryState {
  /** Null until they are first read. */
  recents: Document[] | null;
}

export const useLibrary = create<LibraryState>(() => ({ recents: null }));

export const followLibrary = ({ changes, library }: Services) =>
  follow(changes, 'library', library.recents, (recents) => useLibrary.setState({ recents }));
