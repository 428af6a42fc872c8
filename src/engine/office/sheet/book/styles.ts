import { getFormatFromId } from 'numfmt';

import {
  attribute,
  child,
  children,
  descendants,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../xml/tree';
import type { Book } from './book';
import { remember } from './remember';

export const GENERAL = 'General';
// Excel keeps the ids below this for the formats that it has built in.
export const FIRST_OWN_FORMAT = 164;

export const formatCodesOf = remember(
  (styles: XmlElement) =>
    new Map(
      children(child(styles, 'numFmts'), 'numFmt').map((one) => [
        numberAttribute(one, 'numFmtId') ?? 0,
        attribute(one, 'formatCode') || GENERAL,
      ]),
    ),
);

/** Some programs wrap a style in a choice of two, the plainer one last. */
export const cellStylesOf = remember((styles: XmlElement) =>
  children(child(styles, 'cellXfs')).map((one) => descendants(one, 'xf').pop() ?? one),
);

const formatsOf = remember((_styles: XmlElement): string[] => []);

export function formatOf({ styles }: Book, style: number): string {
  if (!styles) return GENERAL;
  const formats = formatsOf(styles);
  if (formats[style]) return formats[style];
  const id = numberAttribute(cellStylesOf(styles)[style], 'numFmtId') ?? 0;
  const code = formatCodesOf(styles).get(id) ?? (id < FIRST_OWN_FORMAT && getFormatFromId(id));
  return (formats[style] = !code || /^general$/i.test(code) ? GENERAL : code);
}

/** It counts only while the sheet is protected. */
export const isLocked = ({ styles }: Book, style: number) =>
  flagAttribute(child(styles && cellStylesOf(styles)[style], 'protection'), 'locked') ?? true;
