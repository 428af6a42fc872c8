import type { Box, Drawn, Matrix } from '@/domain/drawing';
import { compose, IDENTITY, transformPoint } from '@/engine/drawing/matrix';
import { boundsOf, rectPath, transformPath } from '@/engine/drawing/paths';
import { newPackage } from '@/engine/office/package/newPackage';
import { type Deck, readDeck } from '@/engine/office/slides/deck';
import { drawSlide, type SlideOptions } from '@/engine/office/slides/drawSlide';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { deckParts, type Slide } from '../../dev/samples/office/talk/deckParts';
import { readFace } from '../../dev/standins/node/fonts';

export const tidy = (value: number) => Math.round(value * 100) / 100 + 0;

export const sidesOf = (box: Box) => [box.leftPt, box.topPt, box.widthPt, box.heightPt].map(tidy);

const leavesOf = (items: readonly Drawn[], matrix: Matrix): (Drawn & { onPage: Matrix })[] =>
  items.flatMap((item) =>
    item.kind === 'group'
      ? leavesOf(item.items, compose(item.matrix ?? IDENTITY, matrix))
      : { ...item, onPage: matrix },
  );

/** Items by kind, without their groups, and with their places on the page. */
export function survey(items: readonly Drawn[]) {
  const leaves = leavesOf(items, IDENTITY);
  return {
    words: leaves
      .filter((one) => one.kind === 'text')
      .map((one) => {
        const [x, y] = transformPoint(one.onPage, one.xPt, one.yPt).map(tidy);
        const [a, b, c, d] = one.onPage;
        const degrees = tidy((Math.atan2(b, a) * 180) / Math.PI);
        return { ...one, ...one.lettering, x, y, degrees, isMirrored: a * d < b * c };
      }),
    paths: leaves
      .filter((one) => one.kind === 'path')
      .map((one) => ({
        ...one,
        sides: sidesOf(boundsOf(transformPath(one.path, one.onPage))),
      })),
    pictures: leaves
      .filter((one) => one.kind === 'picture')
      .map((one) => ({
        ...one,
        sides: sidesOf(boundsOf(transformPath(rectPath(one.box), one.onPage))),
      })),
    links: leaves.filter((one) => one.kind === 'link').map(({ target }) => target),
  };
}

export async function deckOf(...slides: Slide[]): Promise<Deck> {
  const parts = await newPackage(deckParts(slides), createTask());
  return readDeck({ parts, mainPart: 'ppt/presentation.xml' }, createTask());
}

export const withoutFonts = (notes: string[]) => notes.filter((note) => !note.startsWith('Fonts'));

export const newTypesetter = () => createTypesetter({ read: readFace });

export async function surveySlide(deck: Deck, index = 0, options?: SlideOptions) {
  const typesetter = newTypesetter();
  const drawn = await drawSlide(deck, index, typesetter, createTask(), options);
  const [background, ...items] = drawn.page.items;
  return { ...drawn, ...survey(items), background, notes: withoutFonts(typesetter.notes.list()) };
}

/** On a slide that shows nothing else. */
export const drawAlone = async (objects: string[], related?: Slide['related']) =>
  surveySlide(await deckOf({ objects, related, attributes: 'showMasterSp="0"' }));
