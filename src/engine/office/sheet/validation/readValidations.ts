import { holdsCell } from '@/domain/cellNames';
import type { CellAddress } from '@/domain/sheet';

import {
  attribute,
  child,
  descendants,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { Sheet } from '../book/book';
import { rangesOfRule } from '../book/layout';
import { remember } from '../book/remember';
import { fromExcelText } from '../book/strings';
import { copiedPieces, joinPieces, splitFormula } from '../formula/pieces';
import { spanOf } from '../formula/references';

/** A data validation, as it holds for one cell. */
export interface Validation {
  type: string;
  operator: string;
  formulas: string[];
  /** Its author may offer a list and still take anything. */
  isEnforced: boolean;
  /** The author's words, or empty. */
  prompt: string;
  complaint: string;
}

const rulesOf = remember((xml: XmlElement) =>
  descendants(xml, 'dataValidation').map((rule) => ({ rule, ranges: rangesOfRule(rule) })),
);

export function validationAt({ xml }: Sheet, { row, column }: CellAddress): Validation | undefined {
  const found = rulesOf(xml).find(({ ranges }) =>
    ranges.some((one) => holdsCell(one, row, column)),
  );
  if (!found) return undefined;
  const { rule, ranges } = found;
  const { top, left } = spanOf(ranges);
  const wordsOf = (name: string) => fromExcelText(attribute(rule, name) ?? '').trim();
  return {
    type: attribute(rule, 'type') ?? 'none',
    operator: attribute(rule, 'operator') ?? 'between',
    formulas: ['formula1', 'formula2']
      .map((tag) => textOf(child(rule, tag)).trim().replace(/^=/, ''))
      .filter(Boolean)
      .map((text) => joinPieces(copiedPieces(splitFormula(text), row - top, column - left))),
    isEnforced: flagAttribute(rule, 'showErrorMessage') ?? false,
    prompt: flagAttribute(rule, 'showInputMessage') ? wordsOf('prompt') : '',
    complaint: wordsOf('error'),
  };
}
