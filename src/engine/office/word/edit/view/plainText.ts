import { symbolsToUnicode } from '../../../../fonts/symbols';
import type { XmlElement } from '../../../xml/tree';
import { readBlocks } from '../../blocks';
import type { WordContext } from '../../context';
import { nameOfField } from '../../fields';
import type { Block, Inline } from '../../model';

function textOfInline(inline: Inline): string {
  if (inline.format.isHidden || inline.change?.kind === 'deleted') return '';
  if (inline.kind === 'tab') return ' ';
  if (inline.kind !== 'text') return inline.kind === 'break' ? '\n' : '';
  // The editor has no pages, so a stored page number would be wrong.
  if (inline.field && /^(NUM|SECTION)?PAGES?$/.test(nameOfField(inline.field))) return '#';
  return symbolsToUnicode(inline.format.font, inline.text);
}

function linesOf(block: Block): string[] {
  if (block.kind === 'paragraph') return [block.inlines.map(textOfInline).join('')];
  if (block.kind !== 'table') return [];
  return block.rows.map(({ cells }) =>
    cells.flatMap(({ blocks }) => blocks.flatMap(linesOf)).join(' '),
  );
}

/** The words of a note, a comment, a header or a text box. */
export const plainTextOf = (story: XmlElement | undefined, context: WordContext) =>
  (story ? readBlocks(story, context) : [])
    .flatMap(linesOf)
    .map((line) => line.replace(/ +/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
