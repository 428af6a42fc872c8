import { readFileSync } from 'node:fs';

import { createDice, type Dice } from '../../dev/bench/corners/scenes/dice';
import { isThorough } from '../../dev/corpus';
import { BUSY_WORKBOOK } from '../engine/office/sheet/busyWorkbook';
import { RICH_BODY, RICH_PARTS } from '../engine/office/word/edit/richDocument';
import { zipOf } from '../support/officeFiles';
import { partsIn, partText } from '../support/officePackages';
import { jpegObject, picturePdf } from '../support/picturePdfs';
import { cameraJpeg, halfTransparentPng } from '../support/pictures';
import { wordFile } from '../support/wordEditing';
import { handbook } from '../support/writtenPdfs';
import { damageBytes, type Damaged } from './mutations/bytes';
import { damageOffice } from './mutations/office';
import { damagePdf } from './mutations/pdf';

const sample = (name: string) =>
  new Uint8Array(readFileSync(new URL(`../../dev/samples/files/${name}`, import.meta.url)));

export const SAMPLES: Record<string, Uint8Array> = {
  'agreement.docx': sample('docx/agreement.docx'),
  'tracked.docx': wordFile(RICH_BODY, RICH_PARTS),
  'budget.xlsx': sample('xlsx/budget.xlsx'),
  'busy.xlsx': BUSY_WORKBOOK,
  'talk.pptx': sample('pptx/talk.pptx'),
  'invoice.pdf': sample('pdf/invoice.pdf'),
  'handbook.pdf': handbook('A'),
  'picture.pdf': picturePdf(jpegObject('', 64), { content: 'q 20 0 0 20 0 0 cm /P Do Q' }),
  // Evening out its page for the recogniser takes seconds.
  ...(isThorough && { 'scan.pdf': picturePdf(jpegObject('', 64)) }),
  'photo.jpg': cameraJpeg({ orientation: 6 }),
  'logo.png': halfTransparentPng(),
  'moving.txt': sample('text/moving.txt'),
};

function damagerOf(name: string): (bytes: Uint8Array, dice: Dice) => Damaged | Promise<Damaged> {
  if (name.endsWith('.pdf')) return damagePdf;
  return /\.(docx|xlsx|pptx)$/.test(name) ? damageOffice : damageBytes;
}

/** The same name and seed always give the same file. */
export const damaged = async (name: string, seed: number, bytes = SAMPLES[name]) =>
  damagerOf(name)(bytes, createDice(seed));

/** An Office sample with one part changed. Null removes it. */
export function withPart(
  name: string,
  part: string,
  change: (xml: string) => string | Uint8Array | null,
) {
  const { [part]: _, ...others } = partsIn(SAMPLES[name]);
  const content = change(partText(SAMPLES[name], part));
  return zipOf(content === null ? others : { ...others, [part]: content }, 0);
}
