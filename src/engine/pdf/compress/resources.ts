import { PDFDict, type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import { asDict, dictAt, nameAt, valueAt } from '../objects';

const CATEGORIES = ['XObject', 'Pattern', 'ExtGState', 'Font'];
/** Far deeper than documents nest their forms, and well within the stack. */
export const DEEPEST_NESTING = 64;

export const isStream = (value: PDFObject | undefined) => value instanceof PDFRawStream;

export const isPicture = ({ dict }: PDFRawStream) => nameAt(dict, 'Subtype') === 'Image';

export const valuesIn = (dict: PDFDict | undefined) =>
  Array.from(dict?.values() ?? [], (value) => dict?.context.lookup(value));

/** The lists of named resources through which a picture can be drawn. */
export const listsIn = (resources: PDFDict | undefined) =>
  CATEGORIES.flatMap((category) => dictAt(resources, category) ?? []);

/** A picture, form or pattern itself; a graphics state's soft mask; a Type 3 font's glyphs. */
export function drawingsOf(resource: PDFObject | undefined): PDFRawStream[] {
  if (!(resource instanceof PDFDict)) return [resource].filter(isStream);
  const mask = valueAt(dictAt(resource, 'SMask'), 'G');
  return [mask, ...valuesIn(dictAt(resource, 'CharProcs'))].filter(isStream);
}

/** The resource dictionaries that a resource brings along. */
export const innerResourcesOf = (resource: PDFObject | undefined) =>
  [asDict(resource), ...drawingsOf(resource).map(({ dict }) => dict)].flatMap(
    (holder) => dictAt(holder, 'Resources') ?? [],
  );

/** An annotation's appearances in all its states. */
export const appearancesOf = (annotation: PDFDict) =>
  valuesIn(dictAt(annotation, 'AP'))
    .flatMap((value) => [value, ...valuesIn(asDict(value))])
    .filter(isStream);

/** Tells, without reading any content, what could draw one of these pictures. In doubt it says yes. */
export function createPictureFinder(pictures: Set<PDFRawStream>) {
  const answers = new Map<PDFDict, boolean>();

  const isBehind = (resource: PDFObject | undefined, depth = 0): boolean =>
    (isStream(resource) && pictures.has(resource)) ||
    innerResourcesOf(resource).some((resources) => isAmong(resources, depth + 1));

  const isAmong = (resources: PDFDict | undefined, depth = 0): boolean =>
    listsIn(resources).some((list) => {
      if (!answers.has(list) && depth < DEEPEST_NESTING) {
        // A list that leads back to itself meets this answer.
        answers.set(list, true);
        answers.set(
          list,
          valuesIn(list).some((resource) => isBehind(resource, depth)),
        );
      }
      return answers.get(list) ?? true;
    });

  return { isBehind, isAmong };
}
