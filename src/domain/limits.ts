const MEGABYTE = 1_000_000;

export const LIMITS = {
  toolInputBytes: 200 * MEGABYTE,
  picturePixels: 250_000_000,
  scanPages: 500,
} as const;
