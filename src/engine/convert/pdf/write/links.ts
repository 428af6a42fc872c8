import {
  BookmarkEnd,
  BookmarkStart,
  BuilderElement,
  InternalHyperlink,
  type ParagraphChild,
  type TextRun,
  type XmlComponent,
} from 'docx';

import { withoutForbidden } from '../../../office/xml/escape';
import type { Relations } from '../../docxContent';

// Word keeps what follows the "#" apart from the address, if it is no longer than this.
const WITH_ANCHOR = /^([^#]+)#(.{1,255})$/;

// A paragraph takes more kinds of component than its type lists, as the library's own examples show.
const asChild = (component: XmlComponent) => component as ParagraphChild;

const bookmarkOfPage = (pageIndex: number) => `_Page${pageIndex + 1}`;

export const writePageBookmark = (pageIndex: number, id: number) =>
  [new BookmarkStart(bookmarkOfPage(pageIndex), id), new BookmarkEnd(id)].map(asChild);

/** Word calls a file damaged if an address in it holds a space or the like. */
const toAddress = (link: string) =>
  withoutForbidden(link)
    .trim()
    .replace(/[\s"<>\\^`{|}]/g, encodeURIComponent);

/** A number is the index of a page. */
export function writeLink(
  link: string | number,
  children: TextRun[],
  relations: Relations,
): ParagraphChild {
  if (typeof link === 'number')
    return new InternalHyperlink({ anchor: bookmarkOfPage(link), children });
  const address = toAddress(link);
  const [, target = address, anchor] = WITH_ANCHOR.exec(address) ?? [];
  const hyperlink = new BuilderElement({
    name: 'w:hyperlink',
    attributes: {
      history: { key: 'w:history', value: 1 },
      anchor: { key: 'w:anchor', value: anchor },
      id: { key: 'r:id', value: relations.toAddress(target) },
    },
    children,
  });
  return asChild(hyperlink);
}
