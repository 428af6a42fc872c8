import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** An address in PDFium's memory. Zero stands for failure. */
export type Pointer = number;

/** The memory views are replaced whenever the memory grows, so never keep one across a call. */
export type Pdfium = WrappedPdfiumModule & {
  pdfium: { HEAPU8: Uint8Array; HEAPU32: Uint32Array; HEAPF32: Float32Array };
};

export async function startPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  // Without `locateFile` the loader reads `import.meta`, which a classic script lacks.
  const pdfium = (await init({ wasmBinary, locateFile: (name: string) => name })) as Pdfium;
  pdfium.PDFiumExt_Init();
  return pdfium;
}
