import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const PICTURES = /(?<!\.truth)\.(jpe?g|png)$/i;

/** Labels such as corners.json and NAME.truth.png lie beside the files, and are not listed. */
const NAMES_BY_KIND = {
  photos: PICTURES,
  lighting: PICTURES,
  images: PICTURES,
  pdf: /\.pdf$/i,
  docx: /\.docx$/i,
  xlsx: /\.xlsx$/i,
  pptx: /\.pptx$/i,
};

export type CorpusKind = keyof typeof NAMES_BY_KIND;

export const isOwnSamples = !process.env.DECKLE_CORPUS;

/** Tests that are slow in LibreOffice take a part of the corpus, unless this asks for all of it. */
export const isThorough = Boolean(process.env.DECKLE_THOROUGH);

const root = resolve(
  process.env.DECKLE_CORPUS || fileURLToPath(new URL('samples/files', import.meta.url)),
);

/** The path of one file of a kind, which may not exist. */
export const corpusPath = (kind: CorpusKind, name: string) => join(root, kind, name);

/** Paths in name order. Empty when the corpus has none of this kind. */
export function corpusFiles(kind: CorpusKind): string[] {
  const folder = join(root, kind);
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .filter((name) => NAMES_BY_KIND[kind].test(name))
    .sort()
    .map((name) => join(folder, name));
}
