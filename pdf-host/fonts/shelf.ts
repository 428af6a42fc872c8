import type { Face } from '@/domain/ports/fonts';

export type FaceShelf = ReturnType<typeof createFaceShelf>;

/** Holds the faces that have been needed so far, and notes those that were asked for in vain. */
export function createFaceShelf(load: (face: Face) => Promise<Uint8Array>) {
  const loaded = new Map<Face, Uint8Array>();
  const wanted = new Set<Face>();

  return {
    bytesOf(face: Face) {
      if (!loaded.has(face)) wanted.add(face);
      return loaded.get(face);
    },
    /** False when none was wanted. */
    async loadWanted() {
      if (wanted.size === 0) return false;
      for (const face of wanted) loaded.set(face, await load(face));
      wanted.clear();
      return true;
    },
  };
}
