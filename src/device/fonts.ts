import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';

import { type Face, fileOfFace, type Fonts, nameOfFace } from '@/domain/ports/fonts';

/** `asset:` is Expo's name for the folder that the WebView calls `android_asset`. */
const uriOf = (face: Face) => `asset:///pdf-host/${fileOfFace(face)}`;

export const fonts: Fonts = {
  read: (face) => new File(uriOf(face)).bytesSync(),
  install(face) {
    // Unless it is marked as at hand, expo-asset would take this address for one to download.
    const atHand = { localUri: uriOf(face), downloaded: true };
    return loadAsync(nameOfFace(face), Object.assign(Asset.fromURI(uriOf(face)), atHand));
  },
};
