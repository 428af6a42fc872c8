import {
  attribute,
  child,
  children,
  descend,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import type { DrawingContext } from '../context';
import { findFill, referencedFill } from '../fill';
import { orElse } from '../orElse';
import type { RunFormat } from '../text/runFormat';
import { referencedFont } from '../text/textArea';
import type { MaybeElement } from '../units';
import { builtInStyle } from './builtInStyles';
import type { Cell, Grid, Region } from './grid';

/** A part of a table style, such as `firstRow`, with the cells that it covers. */
export interface StylePart extends Region {
  element: XmlElement;
  /** The higher one wins. */
  rank: number;
}

/** Of a `tblPr`. */
export async function findTableStyle(properties: MaybeElement, { host }: DrawingContext) {
  const id = textOf(child(properties, 'tableStyleId')).trim();
  if (!id) return child(properties, 'tableStyle');
  const defined = children(
    await orElse(undefined, async () => host.readTableStyles?.()),
    'tblStyle',
  );
  return defined.find((style) => attribute(style, 'styleId') === id) ?? builtInStyle(id);
}

/** Gives the parts of a style that cover a cell, the weakest first. */
export function stylePartsFor(style: MaybeElement, properties: MaybeElement, grid: Grid) {
  const [hasHead, hasFoot, hasFirst, hasLast, bandsRows, bandsColumns] = [
    'firstRow',
    'lastRow',
    'firstCol',
    'lastCol',
    'bandRow',
    'bandCol',
  ].map((name) => !!flagAttribute(properties, name));
  const whole = { top: 0, left: 0, bottom: grid.heightsPt.length, right: grid.widthsPt.length };

  return (cell: Cell): StylePart[] => {
    const { top, left, bottom, right } = cell;
    const [row, column] = [
      { ...whole, top, bottom },
      { ...whole, left, right },
    ];
    const [isHead, isFoot] = [hasHead && top === 0, hasFoot && bottom === whole.bottom];
    const [isFirst, isLast] = [hasFirst && left === 0, hasLast && right === whole.right];
    const candidates: [name: string, applies: boolean, region: Region][] = [
      ['wholeTbl', true, whole],
      [(top - Number(hasHead)) % 2 ? 'band2H' : 'band1H', bandsRows && !isHead && !isFoot, row],
      [
        (left - Number(hasFirst)) % 2 ? 'band2V' : 'band1V',
        bandsColumns && !isFirst && !isLast,
        column,
      ],
      ['lastCol', isLast, column],
      ['firstCol', isFirst, column],
      ['lastRow', isFoot, row],
      ['seCell', isFoot && isLast, cell],
      ['swCell', isFoot && isFirst, cell],
      ['firstRow', isHead, row],
      ['neCell', isHead && isLast, cell],
      ['nwCell', isHead && isFirst, cell],
    ];
    return candidates.flatMap(([name, applies, region], rank) => {
      const element = applies && child(style, name);
      return element ? { ...region, element, rank } : [];
    });
  };
}

/** Of a `tcStyle` or a `tblBg`. */
export function styleFill(holder: MaybeElement, context: DrawingContext) {
  const element = findFill(child(holder, 'fill'));
  return element ? { element, context } : referencedFill(child(holder, 'fillRef'), context);
}

export function styleText(parts: StylePart[]): RunFormat {
  const format: RunFormat = {};
  for (const { element } of parts) {
    const text = child(element, 'tcTxStyle');
    if (!text) continue;
    const { b = 'def', i = 'def' } = text.attributes;
    const latin = descend(text, 'font', 'latin') ?? referencedFont(child(text, 'fontRef')).latin;
    if (b !== 'def') format.isBold = b === 'on';
    if (i !== 'def') format.isItalic = i === 'on';
    if (attribute(latin, 'typeface')) format.latin = latin;
    if (text.children.some(({ tag }) => tag.endsWith('Clr'))) format.fill = text;
  }
  return format;
}
