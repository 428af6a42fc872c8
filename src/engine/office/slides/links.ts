import type { LinkTarget } from '@/domain/drawing';

import { type DrawingContext, relationshipOf } from '../drawingMl/context';
import { keyOf } from '../package/partNames';
import { attribute, type XmlElement } from '../xml/tree';
import type { Deck } from './deck';

export const anchorOfSlide = (partName: string) => keyOf(partName);

/** The slide that a `hlinkClick` leads to, by name or as the next, last and so on. */
export function slideLinkOf(
  click: XmlElement,
  context: DrawingContext,
  { slides }: Deck,
  index: number,
): LinkTarget | undefined {
  const related = relationshipOf(click, 'id', context);
  if (related?.kind === 'slide') return { anchor: anchorOfSlide(related.target) };
  const jumps = new Map(
    Object.entries({
      firstslide: 0,
      previousslide: index - 1,
      nextslide: index + 1,
      lastslide: slides.length - 1,
    }),
  );
  const [, jump] = (attribute(click, 'action') ?? '').split('?jump=');
  const target = slides[jumps.get(jump) ?? -1];
  return target && { anchor: anchorOfSlide(target.partName) };
}
