import { dependencies } from '../../../package.json';
import reviewed from '../native/reviewed.json';
import type { Bundle } from './releaseBundle';

const PACKAGE_FOLDER = /^\/node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)\//;

/** The folders under node_modules that reach a release, as the text of licences/shipped.json. */
export function shippedPackages({ sources }: Bundle): string {
  const folders = new Set([
    ...sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[1] ?? []),
    // `android` is the app's own project.
    ...Object.keys(reviewed).filter((name) => name !== 'android'),
    // PDFium and the fallback fonts are copied in, and not imported.
    ...Object.keys(dependencies),
  ]);
  return `${JSON.stringify([...folders].sort(), null, 2)}\n`;
}
