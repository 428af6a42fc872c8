import { basename } from 'node:path';

// The Android plugin loads this file without the `@/` alias.
import { fileOfFace, type Face } from '../../src/domain/ports/fonts';

/** The name by which Node resolves a face's file in its npm package. */
export function packagedFileOf(face: Face) {
  const packageName = `@expo-google-fonts/${face.toLowerCase().replaceAll(' ', '-')}`;
  return `${packageName}/400Regular/${basename(fileOfFace(face))}`;
}
