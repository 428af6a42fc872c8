import { fileOfFace, type Fonts } from '@/domain/ports/fonts';

export const servedFonts: Fonts = {
  async load(face) {
    const response = await fetch(`/generated/pdf-host/${fileOfFace(face)}`);
    if (!response.ok) throw new Error(`Could not load ${face}: ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
