import type { Engine } from '@/domain/engine';
import { SCAN_FORMATS, type ScanOutput, type ScanPage } from '@/domain/scan';

type PreparedBytes = (page: ScanPage, output: ScanOutput) => number | undefined;

/**
 * Exact for the pages that are prepared. For the others, the engine's blind guess is corrected by
 * how far it was off for the most alike work that is done.
 */
export function estimateScan(
  engine: Engine,
  preparedBytes: PreparedBytes,
  pages: ScanPage[],
  output: ScanOutput,
): number {
  function correction(some: ScanPage[], their: ScanOutput): number | undefined {
    let actualBytes = 0;
    let guessedBytes = 0;
    for (const page of some) {
      const bytes = preparedBytes(page, their);
      if (bytes === undefined) continue;
      actualBytes += bytes;
      guessedBytes += engine.estimateScanPage(page, their);
    }
    return guessedBytes > 0 ? actualBytes / guessedBytes : undefined;
  }

  const { format } = output;
  const otherSize: ScanOutput = { format, size: output.size === 'full' ? 'email' : 'full' };
  // One figure for both sizes, so that the smaller is never guessed to be the larger.
  const ofScan = [format, ...SCAN_FORMATS]
    .flatMap((one) =>
      (['full', 'email'] as const).map((size) => correction(pages, { format: one, size })),
    )
    .find((found) => found !== undefined);

  const bytesOf = (page: ScanPage) =>
    preparedBytes(page, output) ??
    engine.estimateScanPage(page, output) * (correction([page], otherSize) ?? ofScan ?? 1);
  return Math.round(pages.reduce((sum, page) => sum + bytesOf(page), 0));
}
