import { create } from 'zustand';

import type { Document } from '@/domain/document';
import type { Services } from '@/services/openServices';

import { follow } from './follow';

interface LibraryState {
  /** Null until they are first read. */
  recents: Document[] | null;
  /** How often another screen has asked the Library to open its search. */
  searchRequests: number;
}

export const useLibrary = create<LibraryState>(() => ({ recents: null, searchRequests: 0 }));

export const followLibrary = ({ changes, library }: Services) =>
  follow(changes, 'library', library.recents, (recents) => useLibrary.setState({ recents }));
