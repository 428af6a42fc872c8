import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Face, Fonts } from '@/domain/ports/fonts';

import { packagedFileOf } from '../../../pdf-host/fonts/packagedFaces';

const { resolve } = createRequire(import.meta.url);

export const readFace = (face: Face) => new Uint8Array(readFileSync(resolve(packagedFileOf(face))));

export const packagedFonts: Fonts = { read: readFace };
