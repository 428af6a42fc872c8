import type { PDFDict, PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import type { PageSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { decodeStream } from '../file/streamFilters';
import { LINE_FEED } from '../file/tokens';
import { asDict, dictAt, dictsAt, numberAt, valuesAt } from '../objects';
import { leaveAlone } from './leaveAlone';
import { findResourceUses, type ResourceUse } from './resourceUses';
import {
  appearancesOf,
  createPictureFinder,
  DEEPEST_NESTING,
  drawingsOf,
  innerResourcesOf,
  isPicture,
  isStream,
  listsIn,
  valuesIn,
} from './resources';
import {
  ownStretchOf,
  type Stretch,
  stretchOfAppearance,
  UNKNOWN_STRETCH,
  within,
} from './stretch';

/** The longest that each side of a picture is drawn, or NaN where that cannot be known. */
export interface Placing extends PageSize {
  firstPageIndex: number;
}

// Forms that draw each other at ever new sizes would take without end.
const MOST_VISITS_TO_A_FORM = 200;

/** Innermost first. Readers look further out for a name that a form does not list itself. */
type Scope = PDFDict[];

function scopeIn(holder: PDFDict | undefined, outer: Scope): Scope {
  const own = dictAt(holder, 'Resources');
  return own && own !== outer[0] ? [own, ...outer] : outer;
}

const areAlike = (one: unknown[], other: unknown[]) =>
  one.length === other.length && one.every((item, index) => Object.is(item, other[index]));

/** Follows what each page draws, to find how large these pictures are drawn and which never are. */
export async function surveyPages(pages: PDFDict[], pictures: Set<PDFRawStream>, task: Task) {
  const finder = createPictureFinder(pictures);
  const placings = new Map<PDFRawStream, Placing>();
  const drawn = new Set<PDFObject | undefined>();
  const usesByForm = new Map<PDFRawStream, ResourceUse[] | null>();
  const [listsRead, listsGivenUp] = [new Set<PDFDict>(), new Set<PDFDict>()];
  const visitsOnPage = new Map<PDFRawStream, unknown[][]>();
  let pageIndex = 0;

  function place(picture: PDFRawStream, [a, b, c, d]: Stretch) {
    const known = placings.get(picture) ?? { widthPt: 0, heightPt: 0, firstPageIndex: pageIndex };
    known.widthPt = Math.max(known.widthPt, Math.hypot(a, b));
    known.heightPt = Math.max(known.heightPt, Math.hypot(c, d));
    placings.set(picture, known);
  }

  /** Takes all that is within reach as drawn, at an unknown size. */
  function giveUp(scope: Scope) {
    const reach = new Set(scope);
    for (const resources of reach) {
      for (const list of listsIn(resources).filter((one) => !listsGivenUp.has(one))) {
        listsGivenUp.add(list);
        for (const resource of valuesIn(list)) {
          drawn.add(resource);
          if (isStream(resource) && pictures.has(resource)) place(resource, UNKNOWN_STRETCH);
          for (const inner of innerResourcesOf(resource)) reach.add(inner);
        }
      }
    }
  }

  async function readUses(streams: PDFRawStream[]) {
    const parts: Uint8Array[] = [];
    for (const stream of streams)
      parts.push(await decodeStream(stream, task), Uint8Array.of(LINE_FEED));
    return findResourceUses(joinBytes(parts), task);
  }

  async function visit(drawing: PDFRawStream, outer: Stretch, outerScope: Scope, depth: number) {
    drawn.add(drawing);
    if (pictures.has(drawing)) place(drawing, outer);
    if (isPicture(drawing) || usesByForm.get(drawing)?.length === 0) return;

    const stretch = within(ownStretchOf(drawing.dict), outer);
    const scope = scopeIn(drawing.dict, outerScope);
    const now = [...stretch, ...scope];
    const visits = visitsOnPage.get(drawing) ?? [];
    if (visits.some((earlier) => areAlike(earlier, now))) return;
    if (visits.length > MOST_VISITS_TO_A_FORM || depth > DEEPEST_NESTING) return giveUp(scope);
    visitsOnPage.set(drawing, [...visits, now]);
    if (!usesByForm.has(drawing))
      usesByForm.set(drawing, await readUses([drawing]).catch(leaveAlone));
    await follow(usesByForm.get(drawing) ?? null, stretch, scope, depth + 1);
  }

  /** The size of a glyph follows from the text's state, which is not tracked. */
  async function visitGlyphs(scope: Scope, depth: number) {
    for (const font of valuesIn(dictAt(scope[0], 'Font')).map(asDict)) {
      const fontScope = scopeIn(font, scope);
      if (!dictAt(font, 'CharProcs') || !finder.isAmong(fontScope[0])) continue;
      for (const glyph of drawingsOf(font)) await visit(glyph, UNKNOWN_STRETCH, fontScope, depth);
    }
  }

  async function follow(uses: ResourceUse[] | null, stretch: Stretch, scope: Scope, depth: number) {
    if (!uses) return giveUp(scope);
    await task.checkpoint();
    const list = dictAt(scope[0], 'XObject');
    if (list) listsRead.add(list);
    await visitGlyphs(scope, depth);
    for (const use of uses) {
      const resource = scope
        .map((resources) => dictAt(resources, use.category)?.lookup(use.name))
        .find(Boolean);
      for (const drawing of drawingsOf(resource))
        await visit(drawing, within(use.stretch, stretch), scope, depth);
    }
  }

  for (const page of pictures.size > 0 ? pages : []) {
    await task.checkpoint();
    const scope = scopeIn(page, []);
    const hasPictures = finder.isAmong(scope[0]);
    const unit = numberAt(page, 'UserUnit') || 1;
    const stretch = [unit, 0, 0, unit];
    if (hasPictures) {
      const uses = await readUses(valuesAt(page, 'Contents').filter(isStream)).catch(leaveAlone);
      await follow(uses, stretch, scope, 0);
    }
    for (const annotation of dictsAt(page, 'Annots')) {
      for (const appearance of appearancesOf(annotation)) {
        if (!hasPictures && !finder.isBehind(appearance)) continue;
        await visit(
          appearance,
          within(stretchOfAppearance(appearance.dict, annotation), stretch),
          scope,
          0,
        );
      }
    }
    visitsOnPage.clear();
    pageIndex++;
  }

  /** Takes the pictures that nothing draws, and the forms that hold them, off the pages' lists. */
  function dropUndrawn() {
    for (const list of listsRead) {
      for (const name of list.keys()) {
        const resource = list.lookup(name);
        if (!drawn.has(resource) && finder.isBehind(resource)) list.delete(name);
      }
    }
  }

  return { placings, dropUndrawn };
}
