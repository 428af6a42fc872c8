import { PDFHexString, type PDFObject } from '@cantoo/pdf-lib';

import type { DrawnAnchor, DrawnLink, Matrix } from '@/domain/drawing';

import type { Slot } from '../../pdf/file/syntax';
import type { PdfWriter } from '../../pdf/file/writePdf';
import { fresh } from '../../pdf/objects';
import { transformPoint } from '../matrix';
import { boundsOf, rectPath, transformPath } from '../paths';
import type { Mark } from './content';
import { operand } from './operands';

// Any other address names a file on the author's computer, or a script.
const OUTSIDE_ADDRESS = /^(https?|ftp|mailto|tel|sms):/i;

type Destination = (Slot | string | number | null)[];

interface Heading {
  level: number;
  slot: Slot;
  entries: Record<string, PDFObject | undefined>;
  kids: Heading[];
}

function rectangleOf({ box }: DrawnLink, matrix: Matrix) {
  const { leftPt, topPt, widthPt, heightPt } = boundsOf(transformPath(rectPath(box), matrix));
  return [leftPt, topPt, leftPt + widthPt, topPt + heightPt].map((value) => operand(value));
}

/** An address in a PDF is ASCII. */
function addressOf(url: string) {
  const escaped = Array.from(new TextEncoder().encode(url), (byte) =>
    byte > 0x20 && byte < 0x7f
      ? String.fromCharCode(byte)
      : `%${byte.toString(16).padStart(2, '0').toUpperCase()}`,
  );
  return PDFHexString.fromBytes(new TextEncoder().encode(escaped.join('')));
}

/** Links and bookmarks. A link may lead to a later page, so they are written last. */
export function createNavigation(writer: PdfWriter) {
  const destinations = new Map<string, Destination>();
  const headings: (NonNullable<DrawnAnchor['heading']> & { destination: Destination })[] = [];
  const lists: { slot: Slot; links: { Rect: number[]; target: DrawnLink['target'] }[] }[] = [];

  function annotationOf({ Rect, target }: (typeof lists)[number]['links'][number]) {
    const link = { Type: 'Annot', Subtype: 'Link', Rect, Border: [0, 0, 0] };
    if ('anchor' in target) {
      const Dest = destinations.get(target.anchor);
      return Dest ? [writer.add(fresh.obj({ ...link, Dest }))] : [];
    }
    const url = target.url.trim();
    if (!OUTSIDE_ADDRESS.test(url)) return [];
    return [writer.add(fresh.obj({ ...link, A: { S: 'URI', URI: addressOf(url) } }))];
  }

  async function writeOutline() {
    const root: Heading = { level: -Infinity, slot: writer.reserve(), entries: {}, kids: [] };
    const [all, ancestors] = [[root], [root]];
    for (const { title, level, destination } of headings) {
      while (ancestors[ancestors.length - 1].level >= level) ancestors.pop();
      const parent = ancestors[ancestors.length - 1];
      const previous = parent.kids.at(-1);
      const entries = {
        Title: PDFHexString.fromText(title.replace(/\s+/g, ' ').trim()),
        Dest: fresh.obj(destination),
        Parent: parent.slot,
        Prev: previous?.slot,
      };
      const heading = { level, slot: writer.reserve(), entries, kids: [] };
      if (previous) previous.entries.Next = heading.slot;
      for (const list of [parent.kids, all, ancestors]) list.push(heading);
    }
    for (const { slot, entries, kids } of all) {
      // Only the top level starts open.
      const Count = (slot === root.slot ? kids.length : -kids.length) || undefined;
      const ends = { First: kids.at(0)?.slot, Last: kids.at(-1)?.slot };
      writer.put(slot, fresh.obj({ ...entries, ...ends, Count }));
      if (writer.isDue()) await writer.drain();
    }
    return root.slot;
  }

  return {
    /** Gives the page's list of annotations, if it has links. */
    addPage(page: Slot, marks: Mark[]): Slot | undefined {
      const links = [];
      for (const { item, matrix } of marks) {
        if (item.kind === 'link') {
          links.push({ Rect: rectangleOf(item, matrix), target: item.target });
          continue;
        }
        const [x, y] = transformPoint(matrix, item.xPt, item.yPt);
        const destination = [page, 'XYZ', operand(x), operand(y), null];
        // A header that repeats brings its anchors again.
        if (destinations.has(item.name)) continue;
        if (item.name) destinations.set(item.name, destination);
        if (item.heading?.title.trim()) headings.push({ ...item.heading, destination });
      }
      if (links.length === 0) return undefined;
      const slot = writer.reserve();
      lists.push({ slot, links });
      return slot;
    },
    /** Gives the outline, if there are headings. */
    async finish(): Promise<Slot | undefined> {
      for (const { slot, links } of lists) {
        writer.put(slot, fresh.obj(links.flatMap(annotationOf)));
        if (writer.isDue()) await writer.drain();
      }
      return headings.length > 0 ? writeOutline() : undefined;
    },
  };
}
