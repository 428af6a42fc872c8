import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chromium.exe', 'chrome.exe'];

// macOS and Windows keep their browsers off the PATH.
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found = process.env.DECKLE_CHROMIUM || [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set DECKLE_CHROMIUM.');
  return found;
}
