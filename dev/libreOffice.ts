import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

export const hasLibreOffice = () => !spawnSync('soffice', ['--version']).error;

/**
 * Converts files in one run, since starting it takes longer than most files do. Their names must
 * differ. Gives the path of each result, which is absent where LibreOffice could not open the file.
 */
export async function convertInLibreOffice(paths: string[], format: string, outFolder: string) {
  // With a shared profile, a second run hands its files to the first and returns at once.
  const profile = mkdtempSync(join(tmpdir(), 'deckle-libreoffice-'));
  const options = [`-env:UserInstallation=${pathToFileURL(profile)}`, '--headless'];
  try {
    const args = [...options, '--convert-to', format, '--outdir', outFolder, ...paths];
    const run = () => promisify(execFile)('soffice', args, { maxBuffer: 1 << 26 });
    // It now and then dies on files that it otherwise converts. A fault in a file fails both runs.
    if (paths.length > 0) await run().catch(run);
  } finally {
    rmSync(profile, { recursive: true, force: true });
  }
  return paths.map((path) => join(outFolder, `${parse(path).name}.${format.split(':')[0]}`));
}
