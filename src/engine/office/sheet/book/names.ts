import {
  attribute,
  child,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { Book } from './book';
import { remember } from './remember';

export interface DefinedName {
  name: string;
  text: string;
}

const keyOf = (name: string, sheet: number | undefined) => `${sheet ?? ''}!${name.toLowerCase()}`;

const namesOf = remember((workbook: XmlElement) => {
  const names = new Map<string, DefinedName>();
  for (const one of children(child(workbook, 'definedNames'), 'definedName')) {
    const name = attribute(one, 'name') ?? '';
    names.set(keyOf(name, numberAttribute(one, 'localSheetId')), { name, text: textOf(one) });
  }
  return names;
});

/** A sheet's own name comes before the workbook's. */
export function findName(book: Book, name: string, sheet: number | undefined) {
  const names = namesOf(book.xml);
  if (names.size === 0) return undefined;
  return names.get(keyOf(name, sheet)) ?? names.get(keyOf(name, undefined));
}

export const findSheet = (book: Book, name: string) =>
  book.source.sheetIndexes.get(name.toLowerCase());
