import { AppError } from '@/domain/errors';
import type { PageSize } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';

import { orElse } from '../drawingMl/orElse';
import { pointsAttribute } from '../drawingMl/units';
import type { OfficePackage } from '../package/openPackage';
import { readRelationships } from '../package/relationships';
import { damagedError } from '../xml/syntax';
import { attribute, child, children, foreignAttribute, type XmlElement } from '../xml/tree';

export interface SlideEntry {
  id: string;
  relationshipId: string;
  partName: string;
}

export interface Deck extends OfficePackage {
  presentation: XmlElement;
  size: PageSize;
  /** In the order of the show, hidden ones included. */
  slides: readonly SlideEntry[];
}

// PowerPoint's own limits: 1 and 56 inches.
const [SHORTEST_SIDE_PT, LONGEST_SIDE_PT] = [72, 4032];
const HIDDEN = /<(?:[\w.-]+:)?sld\s(?:[^>]*\s)?show\s*=\s*["'](?:0|false)["']/;

export function slideSizeOf(presentation: XmlElement): PageSize {
  const sideOf = (name: string, usualPt: number) =>
    clamp(
      pointsAttribute(child(presentation, 'sldSz'), name) || usualPt,
      SHORTEST_SIDE_PT,
      LONGEST_SIDE_PT,
    );
  return { widthPt: sideOf('cx', 720), heightPt: sideOf('cy', 540) };
}

/** Parses no slide. */
export async function readDeck({ parts, mainPart }: OfficePackage, task: Task): Promise<Deck> {
  const presentation = await parts.readXml(mainPart, task);
  if (presentation.tag !== 'presentation') throw damagedError();
  const relationships = await readRelationships(parts, mainPart, task);
  const slides = children(child(presentation, 'sldIdLst'), 'sldId').map((entry) => {
    const relationshipId = foreignAttribute(entry, 'id') ?? '';
    const { kind, target = '' } = relationships.get(relationshipId) ?? {};
    const partName = kind === 'slide' && target !== mainPart ? target : '';
    return { id: attribute(entry, 'id') ?? '', relationshipId, partName };
  });
  if (slides.length > LIMITS.toolInputPages) {
    throw new AppError(
      'overLimit',
      `A presentation can have up to ${LIMITS.toolInputPages} slides.`,
    );
  }
  return { parts, mainPart, presentation, size: slideSizeOf(presentation), slides };
}

/** Judges a slide's XML without parsing it. */
export const saysHidden = (xml: string) => HIDDEN.test(xml);

export const isSlideHidden = (deck: Deck, index: number, task: Task) =>
  orElse(false, async () =>
    saysHidden(await deck.parts.readText(deck.slides[index].partName, task)),
  );
