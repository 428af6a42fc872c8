// Bundled into each page of the tour, where its exports are the global `tour`.
import { rigThePage } from './stagehand';

export { contrastFaults, meaningFaults } from './audit/axe';
export { targetFaults } from './audit/targets';
export { textFaults } from './audit/text';
export { setDisk, setPosing, whenStill } from './stagehand';

declare global {
  const tour: typeof import('./inPage');
}

// A new tab starts on a blank page, which has no file system.
if (isSecureContext) rigThePage();
