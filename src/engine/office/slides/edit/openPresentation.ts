import type { Point } from '@/domain/drawing';
import { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { OpenPresentation, ShownSlide, SlideEdit } from '@/domain/slides';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';
import { countOf } from '@/utils/wording';

import { createTypesetter } from '../../../typeset/typesetter';
import { orElse } from '../../drawingMl/orElse';
import { openPackage } from '../../package/openPackage';
import type { Parts } from '../../package/parts';
import { child } from '../../xml/tree';
import { type Deck, readDeck } from '../deck';
import { drawSlide, type SlideText } from '../drawSlide';
import { withSlideAdded } from './addSlide';
import { textOfBody } from './bodyText';
import { withoutSlide } from './deleteSlide';
import { withSlideDuplicated } from './duplicateSlide';
import { textOwnersIn, withText } from './editText';
import { withDistinctIds, withSlideMoved } from './slideList';

const LABELS = new Map(
  Object.entries({
    title: 'Title',
    ctrTitle: 'Title',
    subTitle: 'Subtitle',
    ftr: 'Footer',
    dt: 'Date',
    sldNum: 'Slide number',
  }),
);

const labelOf = ({ owner, placeholderType = '' }: SlideText) =>
  owner.tag === 'tc' ? 'Table cell' : (LABELS.get(placeholderType) ?? 'Text');

/** It follows the slide's place, and typing over it would end that. */
const isBareNumber = ({ placeholderType, body }: SlideText) =>
  placeholderType === 'sldNum' && /^(‹.*›|\d*)$/.test(textOfBody(body).trim());

async function partsAfter(deck: Deck, edit: SlideEdit, task: Task): Promise<Parts> {
  const { parts, slides } = deck;
  const { slide } = edit;
  if (!slides[slide] || (edit.kind === 'move' && !slides[edit.to])) {
    throw new AppError('cannotEdit', `This presentation has ${countOf(slides.length, 'slide')}.`);
  }
  switch (edit.kind) {
    case 'text': {
      const changes = edit.changes.filter(({ start, end, text }) => end > start || text !== '');
      return changes.length > 0
        ? withText(parts, slides[slide].partName, edit.box, changes, task)
        : parts;
    }
    case 'move':
      return edit.to === slide ? parts : withSlideMoved(deck, slide, edit.to);
    case 'add':
      return withSlideAdded(deck, slide, task);
    case 'duplicate':
      return withSlideDuplicated(deck, slide, task);
    case 'delete':
      return withoutSlide(deck, slide, task);
  }
}

export async function openPresentation(
  { files, fonts }: Pick<EnginePorts, 'files' | 'fonts'>,
  path: StoredPath,
  openingTask: Task,
): Promise<OpenPresentation> {
  const opened = await readDeck(await openPackage(files, path, 'pptx', openingTask), openingTask);
  let deck = await readDeck({ ...opened, parts: withDistinctIds(opened) }, openingTask);
  const { widthPt, heightPt } = deck.size;
  const typesetter = createTypesetter(fonts);
  const shown = new WeakMap<object, ShownSlide>();
  const ownersOn = ({ parts, slides }: Deck, slide: number, task: Task) =>
    orElse([], async () => textOwnersIn(await parts.readXml(slides[slide].partName, task)));

  return {
    size: deck.size,
    slideIds: () => deck.slides.map(({ id }) => id),
    readTexts: async (slide, task) =>
      (await ownersOn(deck, slide, task)).map((owner) => textOfBody(child(owner, 'txBody'))),

    async show(slide, task) {
      // An edit may land while this is under way.
      const version = deck;
      const drawn = await drawSlide(version, slide, typesetter, task, { showsPrompts: true });
      const numbers = new Map(
        (await ownersOn(version, slide, task)).map((owner, at) => [owner, at]),
      );
      const boxes = drawn.texts.flatMap((one) => {
        const number = numbers.get(one.owner);
        if (number === undefined || isBareNumber(one)) return [];
        return {
          number,
          label: labelOf(one),
          text: textOfBody(one.body),
          isPrompt: one.prompt !== undefined,
          corners: one.corners.map(([x, y]): Point => [
            clamp(x || 0, 0, widthPt),
            clamp(y || 0, 0, heightPt),
          ]),
        };
      });
      const { page, title, isHidden } = drawn;
      if (!shown.has(drawn)) shown.set(drawn, { page, title, isHidden, boxes });
      return shown.get(drawn)!;
    },

    async prepare(edit, task) {
      const before = deck;
      const parts = await partsAfter(before, edit, task);
      if (parts === before.parts) return null;
      const after = await readDeck({ parts, mainPart: before.mainPart }, task);
      return { apply: async () => void (deck = after), revert: async () => void (deck = before) };
    },
    write: (target, task) => deck.parts.write(files, target, task),
  };
}
