import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chromium.exe', 'chrome.exe'];

// macOS and Windows keep their browsers off the PATH.
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const UNUSED_FEATURES = [
  // Each window would load the address bar's menus, in a process of their own.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // Playwright turns these off too, but Chromium reads only the last list that it is given.
  ...['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['OptimizationHints', 'PreconnectToSearch', 'HttpsUpgrades', 'PaintHolding'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
];

export const LEAN_SWITCHES = [
  // Without a graphics chip, compositing through emulated OpenGL takes most of a core.
  '--disable-gpu-compositing',
  `--disable-features=${UNUSED_FEATURES.join()}`,
];

export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found = process.env.DECKLE_CHROMIUM || [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set DECKLE_CHROMIUM.');
  return found;
}
