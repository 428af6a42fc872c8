import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo } from '../expo';
import { readNativeFolder, readNativePackages, type NativePackage } from './nativePackages';
import { readXml, type XmlElement } from './xml';

/** All that Gradle would be given for a release. */
export interface Release {
  /** The generated `android/app`. */
  appFolder: string;
  manifest: XmlElement;
  /** The generated project, named `android`, and then each linked package. */
  packages: NativePackage[];
}

const LEFT_OUT = /^(\.git|\.expo|android|build|dev|node_modules|out|test.*|playwright-report)$/;

/** The packages lie one folder up from the copy, which leaves it free to have more of its own. */
export function copyProject(folder: string): string {
  const project = path.join(folder, 'project');
  cpSync(ROOT, project, {
    recursive: true,
    filter: (file) => !LEFT_OUT.test(path.relative(ROOT, file)),
  });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  return project;
}

export async function prebuild(project: string): Promise<Release> {
  await runExpo('cli', project, ['prebuild', '--platform', 'android', '--no-install']);
  const appFolder = path.join(project, 'android/app');
  const generated = await readNativeFolder(path.dirname(appFolder));
  return {
    appFolder,
    manifest: readXml(path.join(appFolder, 'src/main/AndroidManifest.xml')),
    packages: [
      { name: 'android', version: 'generated', ...generated },
      ...(await readNativePackages(project)),
    ],
  };
}
