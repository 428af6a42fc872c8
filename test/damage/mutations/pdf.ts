import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  PDFRawStream,
  type PDFRef,
  PDFString,
} from '@cantoo/pdf-lib';

import type { Dice } from '../../../dev/bench/corners/scenes/dice';
import { bytesOf, syntaxIn } from '../../support/writtenPdfs';
import { damageBytes, type Damaged } from './bytes';

const NUMBERS = [0, -1, 1, 0.00001, 70_000, -70_000, 2 ** 31, 99_999_999_999];

interface Entry {
  label: string;
  owner: PDFRef;
  set(value: PDFObject): void;
}

function entriesIn(object: PDFObject, owner: PDFRef, label: string): Entry[] {
  const holder = object instanceof PDFRawStream ? object.dict : object;
  const entry = (step: string, value: PDFObject, set: Entry['set']) => [
    { label: label + step, owner, set },
    ...entriesIn(value, owner, label + step),
  ];
  if (holder instanceof PDFDict) {
    return holder
      .entries()
      .flatMap(([key, old]) => entry(String(key), old, (value) => holder.set(key, value)));
  }
  if (!(holder instanceof PDFArray)) return [];
  // A font's hundreds of widths would crowd out all else.
  const first = holder.asArray().slice(0, 4);
  return first.flatMap((old, at) => entry(`[${at}]`, old, (value) => holder.set(at, value)));
}

export async function damagePdf(original: Uint8Array, dice: Dice): Promise<Damaged> {
  const { pick, chance } = dice;
  if (chance(0.25)) return damageBytes(original, dice);
  const document = await PDFDocument.load(original, { updateMetadata: false });
  const { context } = document;
  const objects = context.enumerateIndirectObjects();
  const entries = objects.flatMap(([ref, object]) => entriesIn(object, ref, String(ref)));

  function strikeEntry() {
    const { label, owner, set } = pick(entries);
    const odd = [context.obj(null), context.obj([]), context.obj({}), PDFString.of('x')];
    const value = pick([context.obj(pick(NUMBERS)), pick([owner, pick(objects)[0]]), pick(odd)]);
    set(value);
    return `${label} = ${value}`;
  }

  function strikeObject() {
    const [ref, object] = pick(objects);
    if (!(object instanceof PDFRawStream)) {
      context.assign(ref, pick([ref, context.obj(null), context.obj([ref])]));
    } else if (object.dict.keys().some((key) => !/^\/(Length|Filter)$/.test(String(key)))) {
      context.assign(ref, PDFRawStream.of(object.dict, damageBytes(object.contents, dice).bytes));
    } else {
      const operators = syntaxIn(decodePDFRawStream(object).decode()).replace(
        /(?<=\s)-?[\d.]+(?=\s)/g,
        (old) => (chance(0.05) ? String(pick(NUMBERS)) : old),
      );
      object.dict.delete(PDFName.of('Filter'));
      context.assign(ref, PDFRawStream.of(object.dict, bytesOf(operators)));
    }
    return `${ref} struck`;
  }

  const how = Array.from({ length: pick([1, 3, 8]) }, () =>
    chance(0.8) ? strikeEntry() : strikeObject(),
  );
  const options = { useObjectStreams: false, addDefaultPage: false, updateFieldAppearances: false };
  return { bytes: await document.save(options), how: how.join(', ') };
}
