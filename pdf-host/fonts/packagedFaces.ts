// The Android plugin loads this file without the `@/` alias.
import { type Face, nameOfFace, styleOfFace } from '../../src/domain/ports/fonts';

/** The name by which Node resolves a face's file in its npm package. */
export function packagedFileOf(face: Face) {
  const family = styleOfFace(face).family.toLowerCase().replaceAll(' ', '-');
  const name = nameOfFace(face);
  return `@expo-google-fonts/${family}/${name.slice(name.indexOf('_') + 1)}/${name}.ttf`;
}
