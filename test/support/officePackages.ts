import { XMLValidator } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { posix } from 'node:path';

// These read a package without the engine's own code, so that they can judge it.

const FORBIDDEN_IN_XML = /[^\t\n\r -\ufffd]|&#(x0*[0-8bcef]|0*([0-8]|1[124-9]));/i;

export const partsIn = (zip: Uint8Array) =>
  unzipSync(zip, { filter: ({ name }) => !name.endsWith('/') });

export const partText = (zip: Uint8Array, name: string) => strFromU8(partsIn(zip)[name]);

/** The names of the parts that were added, removed or changed. */
export function changedParts(before: Uint8Array, after: Uint8Array): string[] {
  const [old, now] = [before, after].map(partsIn);
  return [...new Set([...Object.keys(old), ...Object.keys(now)])]
    .filter((name) => !old[name] || !now[name] || Buffer.compare(old[name], now[name]) !== 0)
    .sort();
}

const valuesOf = (xml: string, name: string) =>
  [...xml.matchAll(new RegExp(`\\s${name}="([^"]+)"`, 'g'))].map((found) => found[1]);

/** What would make Office offer a repair: bad XML, and anything named that is not there. */
export function packageFaults(zip: Uint8Array): string[] {
  const parts = partsIn(zip);
  const textOf = (name: string) => (parts[name] ? strFromU8(parts[name]) : '');
  const types = textOf('[Content_Types].xml');
  const listed = valuesOf(types, 'PartName').map((name) => name.slice(1));
  const extensions = valuesOf(types, 'Extension').map((one) => `.${one.toLowerCase()}`);
  const faults = listed.filter((name) => !parts[name]).map((name) => `${name} is only listed`);

  for (const name of Object.keys(parts)) {
    const isTyped =
      listed.includes(name) || extensions.some((one) => name.toLowerCase().endsWith(one));
    if (!isTyped && name !== '[Content_Types].xml') faults.push(`${name} has no content type`);
    if (!/\.(xml|rels)$/.test(name)) continue;
    const xml = textOf(name);
    if (XMLValidator.validate(xml) !== true || FORBIDDEN_IN_XML.test(xml)) {
      faults.push(`${name} is not well-formed`);
    }
    for (const tag of xml.match(/<Relationship (?![^>]*"External")[^>]*>/g) ?? []) {
      const target = posix.resolve('/', name, '../..', valuesOf(tag, 'Target')[0] ?? '').slice(1);
      if (!parts[target]) faults.push(`${name} points at ${target}`);
    }
    const ids = valuesOf(textOf(name.replace(/[^/]*$/, '_rels/$&.rels')), 'Id');
    for (const id of valuesOf(xml, 'r:(?:id|embed|link|dm|lo|qs|cs)')) {
      if (!ids.includes(id)) faults.push(`${name} uses ${id}`);
    }
  }
  return faults;
}
