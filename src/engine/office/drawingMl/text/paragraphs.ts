import { clamp } from '@/utils/numbers';

import {
  attribute,
  child,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '../../xml/tree';
import { resolvedChildren } from '../alternateContent';
import type { DrawingContext } from '../context';
import type { Lineage } from '../inherit';
import { type MaybeElement } from '../units';
import { createNumbering } from './numbering';
import { type ParagraphFormat, withLevelFormat, withParagraphFormat } from './paragraphFormat';
import { readRunFormat, type RunFormat } from './runFormat';

const DEEPEST_LEVEL = 8;

export interface Run {
  text: string;
  format: RunFormat;
}

/** With all that it inherits. */
export interface TextParagraph {
  format: ParagraphFormat;
  runs: Run[];
  /** Of its end, which gives an empty line its height. */
  endFormat: RunFormat;
  /** Its number as shown, if it is numbered. */
  number?: string;
}

/** What a body's paragraphs inherit, the strongest first. */
export interface TextAncestry {
  nearLists: Lineage;
  /** From the shape's or the table's style. */
  styled: RunFormat;
  farLists: Lineage;
}

export const hasText = (body: MaybeElement) =>
  children(body, 'p').some((paragraph) =>
    resolvedChildren(paragraph).some(
      (one) =>
        one.tag === 'fld' || one.tag === 'm' || (one.tag === 'r' && textOf(child(one, 't')) !== ''),
    ),
  );

function textOfRun(run: XmlElement, { host, typesetter }: DrawingContext): string {
  switch (run.tag) {
    case 'r':
      return textOf(child(run, 't')).replace(/\r\n?|\v|_x000B_/g, '\n');
    case 'br':
      return '\n';
    case 'fld':
      return host.fieldText?.(attribute(run, 'type') ?? '') ?? textOf(child(run, 't'));
    case 'm':
      typesetter.notes.add('An equation has no stored picture, so it is set as plain text.');
      return textOf(run);
    default:
      return '';
  }
}

export function readParagraphs(body: XmlElement, ancestry: TextAncestry, context: DrawingContext) {
  const levels: ParagraphFormat[] = [];
  function formatOfLevel(level: number): ParagraphFormat {
    const outer = withLevelFormat({}, ancestry.farLists, level);
    const styled = { ...outer, run: { ...outer.run, ...ancestry.styled } };
    return withLevelFormat(styled, ancestry.nearLists, level);
  }
  const nextNumber = createNumbering();

  return children(body, 'p').map((paragraph): TextParagraph => {
    const properties = child(paragraph, 'pPr');
    const level = clamp(Math.round(numberAttribute(properties, 'lvl') ?? 0), 0, DEEPEST_LEVEL);
    const format = withParagraphFormat((levels[level] ??= formatOfLevel(level)), properties);
    const formatOf = (own: MaybeElement) => ({ ...format.run, ...(own && readRunFormat(own)) });

    const runs: Run[] = [];
    for (const one of resolvedChildren(paragraph)) {
      const text = textOfRun(one, context);
      if (text) runs.push({ text, format: formatOf(child(one, 'rPr')) });
    }
    const end = child(paragraph, 'endParaRPr');
    const endFormat = end || runs.length === 0 ? formatOf(end) : runs[runs.length - 1].format;
    return {
      format,
      runs,
      endFormat,
      number: runs.length > 0 ? nextNumber(level, format.bullet) : undefined,
    };
  });
}
