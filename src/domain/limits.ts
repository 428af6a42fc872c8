export const MEGABYTE = 1_000_000;

export const LIMITS = {
  importBytes: 500 * MEGABYTE,
  toolInputBytes: 200 * MEGABYTE,
  toolInputPages: 5_000,
  officeUnpackedBytes: 500 * MEGABYTE,
  xmlDepth: 256,
  workbookCells: 2_000_000,
  picturePixels: 250_000_000,
  scanPages: 500,
} as const;
