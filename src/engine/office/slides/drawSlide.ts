import type { DrawnPage } from '@/domain/drawing';
import type { Task } from '@/domain/task';

import { labelledBox } from '../../drawing/labelledBox';
import type { Typesetter } from '../../typeset/typesetter';
import type { DrawingContext, DrawingHost, TextPlace } from '../drawingMl/context';
import { drawShapeTree } from '../drawingMl/drawObject';
import { perElement } from '../drawingMl/inherit';
import { orElse } from '../drawingMl/orElse';
import { hasText } from '../drawingMl/text/paragraphs';
import { readRelated } from '../package/relationships';
import {
  children,
  descend,
  descendants,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../xml/tree';
import { drawBackground, drawDecorations } from './backdrop';
import type { Deck } from './deck';
import { type Layer, objectsOf, paletteOf, readDesign, readLayer } from './layers';
import { slideLinkOf } from './links';
import {
  bodyOfPrompt,
  inheritanceOf,
  isTitle,
  placeholderTypeOf,
  plainTextOf,
  promptOf,
} from './placeholders';

export interface SlideText extends TextPlace {
  placeholderType?: string;
  /** What an empty placeholder asks for. */
  prompt?: string;
}

export interface DrawnSlide {
  page: DrawnPage;
  /** Of the slide itself, from the back to the front. */
  texts: SlideText[];
  title: string;
  isHidden: boolean;
  /** Its page is then one labelled box. */
  isDamaged?: boolean;
}

export interface SlideOptions {
  /** Draws each empty placeholder's prompt, as an editor does. */
  showsPrompts?: boolean;
}

const picturesIn = perElement((root: XmlElement) => new Set(descendants(root, 'blip')));

async function drawLayers(
  slide: Layer,
  deck: Deck,
  index: number,
  typesetter: Typesetter,
  task: Task,
  { showsPrompts }: SlideOptions,
) {
  const { parts, mainPart, presentation, size } = deck;
  const { root, partName, relationships } = slide;
  const design = await readDesign(slide, deck, task);
  if (!design.master) typesetter.notes.leftOut('slide designs that cannot be read');
  const texts: SlideText[] = [];
  let showsNumber = false;

  const promptFor = (shape: XmlElement) =>
    promptOf(shape, inheritanceOf(shape, design, presentation));
  const host: DrawingHost = {
    inheritanceOf: (object) => inheritanceOf(object, design, presentation),
    partOf: (blip) => design.layers.find((layer) => picturesIn(layer.root).has(blip)),
    innerLink: (click, within) => slideLinkOf(click, within, deck, index),
    readTableStyles: () => readRelated(parts, mainPart, 'tableStyles', task),
    fieldText(type) {
      if (type !== 'slidenum') return undefined;
      showsNumber = true;
      return String(index + (numberAttribute(presentation, 'firstSlideNum') ?? 1));
    },
    promptFor(shape) {
      const prompt = showsPrompts && promptFor(shape);
      return prompt ? bodyOfPrompt(prompt) : undefined;
    },
    onText(place) {
      const placeholderType = placeholderTypeOf(place.owner);
      const isUnused = placeholderType && !hasText(place.body);
      const prompt = isUnused ? promptFor(place.owner) : undefined;
      if (!isUnused || prompt) texts.push({ ...place, placeholderType, prompt });
    },
  };
  const palette = await paletteOf(slide, design, parts, task);
  const context: DrawingContext = {
    ...palette,
    typesetter,
    parts,
    partName,
    relationships,
    task,
    host,
  };

  const layers = [slide, ...design.layers];
  const controls = descendants(descend(root, 'cSld', 'controls'), 'pic');
  host.background = await drawBackground(layers, size, context);
  const items = host.background.concat(
    await drawDecorations(layers, context),
    await drawShapeTree([...objectsOf(root), ...controls], context),
  );
  const title = plainTextOf(children(texts.find(({ owner }) => isTitle(owner))?.body, 'p'));
  const isHidden = flagAttribute(root, 'show') === false;
  return { drawn: { page: { ...size, items }, texts, title, isHidden }, showsNumber };
}

function damagedSlide({ size }: Deck, typesetter: Typesetter): DrawnSlide {
  typesetter.notes.leftOut('slides that cannot be read');
  const items = [
    labelledBox(typesetter, { leftPt: 0, topPt: 0, ...size }, 'This slide is damaged'),
  ];
  return { page: { ...size, items }, texts: [], title: '', isHidden: false, isDamaged: true };
}

interface Known {
  drawn: DrawnSlide;
  typesetter: Typesetter;
  /** Given where the slide shows its number. */
  index?: number;
}

// A copy of a slide can share its element, but not its charts.
const drawingsOf = perElement((_: XmlElement) => new Map<string, Known>());

/** A slide that has not changed gives the same object, from any version of the deck. */
export async function drawSlide(
  deck: Deck,
  index: number,
  typesetter: Typesetter,
  task: Task,
  options: SlideOptions = {},
): Promise<DrawnSlide> {
  const { partName } = deck.slides[index];
  const slide = await orElse(undefined, () => readLayer(deck.parts, partName, task));
  if (!slide) return damagedSlide(deck, typesetter);
  const key = `${partName} ${!!options.showsPrompts}`;
  const known = drawingsOf(slide.root).get(key);
  if (known?.typesetter === typesetter && (known.index ?? index) === index) return known.drawn;

  const { drawn, showsNumber } = await drawLayers(slide, deck, index, typesetter, task, options);
  drawingsOf(slide.root).set(key, { drawn, typesetter, index: showsNumber ? index : undefined });
  return drawn;
}
