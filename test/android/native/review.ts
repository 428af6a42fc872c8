import type { Release } from './prebuild';
import reviewedJson from './reviewed.json';

const REVIEWED: Record<string, { version: string; maven: string[] } | undefined> = reviewedJson;
const LIST = 'test/android/native/reviewed.json';

export function unreviewedCode({ packages }: Release): string[] {
  const changed = packages.flatMap(({ name, version, maven }) => {
    const known = REVIEWED[name];
    if (known?.version === version && known.maven.join() === maven.join()) return [];
    const added = maven.filter((coordinate) => !known?.maven.includes(coordinate));
    return [
      `${name} ${version} is not reviewed. New from Maven: ${added.join(', ') || 'nothing'}. ` +
        'Look in its source, and in what those libraries publish, for permissions, exported ' +
        'components, uploads and copies of files (docs/privacy.md says how). ' +
        `Then put this in ${LIST}: "${name}": ${JSON.stringify({ version, maven })}`,
    ];
  });
  const gone = Object.keys(REVIEWED).filter((name) => !packages.some((item) => item.name === name));
  return [
    ...changed,
    ...gone.map((name) => `${name} is no longer linked. Take it out of ${LIST}.`),
  ];
}
