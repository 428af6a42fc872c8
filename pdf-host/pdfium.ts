import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { installSubstitutes, type FaceSource } from './fonts/substitutes';

/** An address in PDFium's memory. Zero stands for failure. */
export type Pointer = number;

/** The memory views are replaced whenever the memory grows, so never keep one across a call. */
export type BarePdfium = WrappedPdfiumModule & {
  pdfium: {
    HEAPU8: Uint8Array;
    HEAPU32: Uint32Array;
    HEAPF32: Float32Array;
    HEAPF64: Float64Array;
    /** Many times quicker than the package's wrappers. They take no strings, and give 0 for false. */
    wasmExports: Pick<WrappedPdfiumModule, Extract<keyof WrappedPdfiumModule, `FPDF${string}`>>;
  };
};

export type Pdfium = BarePdfium & {
  substitutes: ReturnType<typeof installSubstitutes>;
  /** Room for a call's results. Read them before the next call. */
  scratch: Pointer;
};

// Holds a font's name, which the format limits to 127 bytes.
export const SCRATCH_BYTES = 256;

export async function startPdfium(wasmBinary: ArrayBuffer, faces: FaceSource): Promise<Pdfium> {
  // Without `locateFile` the loader reads `import.meta`, which a classic script lacks.
  const pdfium = (await init({ wasmBinary, locateFile: (name: string) => name })) as BarePdfium;
  pdfium.PDFiumExt_Init();
  return {
    ...pdfium,
    substitutes: installSubstitutes(pdfium, faces),
    scratch: pdfium.pdfium.wasmExports.malloc(SCRATCH_BYTES),
  };
}
