import { FACES, type Face } from '@/domain/ports/fonts';

import type { BarePdfium, Pointer } from '../pdfium';

/** PDFium cannot wait for a font, so one that is not at hand is passed over. */
export type FaceSource = (face: Face) => Uint8Array | undefined;

/** What to answer when PDFium asks for a font by this name. No face leaves it its own Latin one. */
export interface Substitution {
  name: string;
  face: Face | undefined;
}

// Windows' numbers for character sets, which PDFium gives where a font or a field declares one.
const SYMBOL_CHARSET = 2;
const FACE_BY_CHARSET: Partial<Record<number, Face>> = {
  128: 'Noto Sans SC',
  129: 'Noto Sans KR',
  134: 'Noto Sans SC',
  136: 'Noto Sans SC',
  161: 'Noto Sans',
  177: 'Noto Sans Hebrew',
  178: 'Noto Sans Arabic',
  204: 'Noto Sans',
};

const FONT_INFO_VERSION = 1;
const NOT_OFFERED = 0;
const WHOLE_FONT = 0;

/** PDFium asks without the spaces and the style that a name has in the file. */
const familyOf = (name: string) =>
  name.replace(/\s|[,-].*|(PS)?MT|Bold|Italic|Oblique|Regular/g, '').toLowerCase();

/** Offers the bundled faces to PDFium as the fonts of its system. */
export function installSubstitutes(pdfium: BarePdfium, bytesOf: FaceSource) {
  const runtime = pdfium.pdfium;
  let planned: Substitution[] = [];
  let requestCount = 0;

  function takePlanned(name: string) {
    const exact = planned.findIndex((entry) => entry.name === name);
    const index =
      exact >= 0 ? exact : planned.findIndex((entry) => familyOf(entry.name) === familyOf(name));
    return index >= 0 ? planned.splice(index, 1)[0].face : undefined;
  }

  function mapFont(...[, , , charset, , name]: number[]) {
    requestCount++;
    // Refused a symbol font, PDFium asks again for an ordinary one.
    if (charset === SYMBOL_CHARSET) return NOT_OFFERED;
    const face = takePlanned(runtime.UTF8ToString(name)) ?? FACE_BY_CHARSET[charset];
    return face && bytesOf(face) ? FACES.indexOf(face) + 1 : NOT_OFFERED;
  }

  function handOver(bytes: Uint8Array | undefined, target: Pointer, room: number) {
    if (bytes && target && bytes.length <= room) runtime.HEAPU8.set(bytes, target);
    return bytes?.length ?? 0;
  }

  const getFontData = (_: Pointer, font: number, table: number, target: Pointer, room: number) =>
    table === WHOLE_FONT ? handOver(bytesOf(FACES[font - 1]), target, room) : 0;
  // PDFium keeps one copy of a font for each name.
  const getFaceName = (_: Pointer, font: number, target: Pointer, room: number) =>
    handOver(new TextEncoder().encode(`${FACES[font - 1]}\0`), target, room);

  // In the order of FPDF_SYSFONTINFO.
  const fields = Object.values({
    version: FONT_INFO_VERSION,
    release: NOT_OFFERED,
    enumFonts: NOT_OFFERED,
    mapFont: runtime.addFunction(mapFont, 'iiiiiiii'),
    getFont: NOT_OFFERED,
    getFontData: runtime.addFunction(getFontData, 'iiiiii'),
    getFaceName: runtime.addFunction(getFaceName, 'iiiii'),
    getFontCharset: NOT_OFFERED,
    deleteFont: NOT_OFFERED,
  });
  const fontInfo = runtime.wasmExports.malloc(fields.length * 4);
  runtime.HEAPU32.set(fields, fontInfo / 4);
  pdfium.FPDF_SetSystemFontInfo(fontInfo);

  return {
    /** Rises whenever PDFium meets a font that is not embedded. */
    requestCount: () => requestCount,
    /** Each substitution answers one request during `load`; those of one name in their order. */
    withPlan<Result>(plan: Substitution[], load: () => Result): Result {
      planned = [...plan];
      try {
        return load();
      } finally {
        planned = [];
      }
    },
  };
}
