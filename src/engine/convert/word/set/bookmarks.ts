import { blockElementsOf } from '../../../office/word/blocks';
import { contentOf } from '../../../office/word/wrappers';
import type { XmlElement } from '../../../office/xml/tree';

const HOLDER = /^(tc|sdt|sdtContent|customXml|txbxContent)$/;

/** Word ignores the case of a bookmark's name. */
export const keyOfBookmark = (name: string) => name.toLowerCase();

/** An element's paragraphs and tables, with the bookmarks that start between them. */
export function blocksAndBookmarksOf(source: XmlElement): XmlElement[] {
  if (source.tag === 'bookmarkStart') return [source];
  return HOLDER.test(source.tag)
    ? contentOf(source).flatMap(blocksAndBookmarksOf)
    : blockElementsOf(source);
}
