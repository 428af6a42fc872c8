import { File } from 'expo-file-system';

import { fileOfFace, type Fonts } from '@/domain/ports/fonts';

/** `asset:` is expo-file-system's name for the folder that the WebView calls `android_asset`. */
export const fonts: Fonts = {
  load: async (face) => new File(`asset:///pdf-host/${fileOfFace(face)}`).bytes(),
};
