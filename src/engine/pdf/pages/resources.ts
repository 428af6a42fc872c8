import { PDFDict, type PDFObject, PDFRawStream } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { decodeStream } from '../file/streamFilters';
import { LINE_FEED, toName } from '../file/tokens';
import { asDict, dictAt, dictsAt, nameAt, setAt, valueAt, valuesAt } from '../objects';
import { findUses, type Use } from './contentStream';

// These take the place of the device colour spaces without being named.
const IMPLIED_USES: Use[] = [
  'ColorSpace/DefaultGray',
  'ColorSpace/DefaultRGB',
  'ColorSpace/DefaultCMYK',
];
const BETWEEN_STREAMS = Uint8Array.of(LINE_FEED);

const valuesIn = (dict: PDFDict | undefined) =>
  Array.from(dict?.keys() ?? [], (name) => dict?.lookup(name));

/** The content of a page, a form XObject, a tiling pattern or a Type 3 font. */
function drawingOf(object: PDFObject | undefined) {
  if (object instanceof PDFRawStream) {
    const isData =
      nameAt(object.dict, 'Subtype') === 'Image' || valueAt(object.dict, 'ShadingType');
    return isData ? undefined : { holder: object.dict, streams: [object] };
  }
  if (!(object instanceof PDFDict)) return undefined;
  if (nameAt(object, 'Type') === 'Page')
    return { holder: object, streams: valuesAt(object, 'Contents') };
  const glyphs = dictAt(object, 'CharProcs');
  return glyphs && { holder: object, streams: valuesIn(glyphs) };
}

/** The resource itself, or the soft mask and font of a graphics state, also a pattern's. */
function drawnBy(resource: PDFObject | undefined) {
  const state = dictAt(asDict(resource), 'ExtGState') ?? asDict(resource);
  return [resource, valueAt(dictAt(state, 'SMask'), 'G'), valuesAt(state, 'Font')[0]];
}

/** The appearances that have no resources of their own, and so borrow the page's. */
const borrowingAppearances = (page: PDFDict) =>
  dictsAt(page, 'Annots')
    .flatMap((annotation) => valuesIn(dictAt(annotation, 'AP')))
    .flatMap((appearance) => (appearance instanceof PDFDict ? valuesIn(appearance) : appearance))
    .filter((stream) => stream instanceof PDFRawStream && !dictAt(stream.dict, 'Resources'));

/**
 * Gives a function that cuts an object's resource list down to what its content draws, and likewise
 * for all that this draws in turn. A list is often shared by all pages, and names all their pictures.
 */
export function createResourceTrimmer(task: Task) {
  const borrowedBy = new WeakMap<PDFDict, Use[]>();

  /** Gives what the object calls for but does not list, which readers look for in its caller. */
  async function trim(object: PDFObject | undefined): Promise<Use[]> {
    const drawing = drawingOf(object);
    if (!drawing) return [];
    const { holder, streams } = drawing;
    const known = borrowedBy.get(holder);
    if (known) return known;
    const borrowed: Use[] = [];
    borrowedBy.set(holder, borrowed);

    const parts: Uint8Array[] = [];
    for (const stream of streams) {
      if (stream instanceof PDFRawStream)
        parts.push(await decodeStream(stream, task), BETWEEN_STREAMS);
    }
    const uses = await findUses(joinBytes(parts), task);
    const addUses = (more: Use[]) => more.forEach((use) => uses.add(use));
    addUses(IMPLIED_USES);
    for (const appearance of borrowingAppearances(holder)) addUses(await trim(appearance));

    const { context } = holder;
    const listed = dictAt(holder, 'Resources');
    const kept = context.obj({ ProcSet: valueAt(listed, 'ProcSet') });
    for (const use of uses) {
      const [kind, name] = use.split('/');
      const resource = dictAt(listed, kind)?.get(toName(name));
      if (!resource) {
        borrowed.push(use);
        continue;
      }
      if (!dictAt(kept, kind)) setAt(kept, kind, context.obj({}));
      dictAt(kept, kind)?.set(toName(name), resource);
      for (const drawn of drawnBy(context.lookup(resource))) {
        if (drawn) addUses(await trim(drawn));
      }
    }
    if (listed) setAt(holder, 'Resources', kept);
    return borrowed;
  }

  return trim;
}
