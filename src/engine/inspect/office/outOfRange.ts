/** A broken offset shows as a read past the end. Any other failure is not the file's. */
export function nullIfOutOfRange(error: unknown): null {
  if (error instanceof RangeError) return null;
  throw error;
}
