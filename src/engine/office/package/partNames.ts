export const CONTENT_TYPES_PART = '[Content_Types].xml';
/** The name by which the package's own relationships are asked for. */
export const PACKAGE_ROOT = '';

/** Names are the same whatever their case or slashes, and whether or not a space is written %20. */
export const keyOf = (name: string) =>
  name
    .replace(/\\/g, '/')
    .replace(/^\//, '')
    .replace(/%([2-7][0-9a-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/[\u0080-\ud7ff]+/g, encodeURIComponent)
    .toLowerCase();

const foldersOf = (name: string) => name.split('/').slice(0, -1);

export const relationshipsPartOf = (name: string) => name.replace(/[^/]*$/, '_rels/$&.rels');

/** The part that a relationship of `source` points at. */
export function resolveTarget(source: string, target: string): string {
  const steps = /^[/\\]/.test(target) ? [] : foldersOf(source);
  for (const step of target.split(/[/\\]/)) {
    if (step === '..') steps.pop();
    else if (step !== '' && step !== '.') steps.push(step);
  }
  return steps.join('/');
}

/** How a relationship of `source` names a part. */
export function relativeTarget(source: string, name: string): string {
  const [from, to] = [foldersOf(source), name.split('/')];
  let shared = 0;
  while (shared < from.length && from[shared] === to[shared]) shared++;
  return '../'.repeat(from.length - shared) + to.slice(shared).join('/');
}
