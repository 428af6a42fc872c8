import { chosenBranch } from '../drawingMl/alternateContent';
import { child, type XmlElement } from '../xml/tree';
import type { WordContext } from './context';
import type { OpenField } from './fields';
import { readInlines } from './inlines';
import type { Block, Paragraph } from './model';
import type { TextProperties } from './styles';
import { readTable } from './table';
import { changeIn, contentOf } from './wrappers';

export interface Surroundings {
  /** Hand the same array to each piece of a story in turn, as a field can span several. */
  fields?: OpenField[];
  /** A cell's `text`, for what is inside a table. */
  cell?: TextProperties;
}

export function readParagraph(
  source: XmlElement,
  context: WordContext,
  { fields = [], cell }: Surroundings = {},
): Paragraph {
  const properties = child(source, 'pPr');
  const mark = child(properties, 'rPr');
  const { styleId, format, baseFormat } = context.formats.ofParagraph(properties, cell);
  return {
    kind: 'paragraph',
    source,
    styleId,
    format,
    baseFormat,
    markFormat: context.formats.ofRun(mark, baseFormat),
    markChange: changeIn(mark),
    inlines: readInlines(source, baseFormat, context, fields),
    sectionEnd: child(properties, 'sectPr'),
  };
}

/**
 * The paragraphs and tables of anything that holds them: a content control, a cell, a header, a
 * note or a text box. A paragraph or a table gives itself.
 */
export function blockElementsOf(source: XmlElement): XmlElement[] {
  const { tag } = source;
  if (tag === 'p' || tag === 'tbl' || tag === 'altChunk') return [source];
  return contentOf(tag === 'AlternateContent' ? chosenBranch(source) : source).flatMap(
    blockElementsOf,
  );
}

export function readBlocks(
  holder: XmlElement,
  context: WordContext,
  { fields = [], cell }: Surroundings = {},
): Block[] {
  return blockElementsOf(holder).map((source) => {
    if (source.tag === 'p') return readParagraph(source, context, { fields, cell });
    if (source.tag !== 'tbl') return { kind: 'foreign', source };
    return readTable(source, context, (inner, text) =>
      readBlocks(inner, context, { fields, cell: text }),
    );
  });
}
