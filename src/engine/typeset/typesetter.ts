import type { Drawn } from '@/domain/drawing';
import type { Fonts } from '@/domain/ports/fonts';
import type { Task } from '@/domain/task';

import { createNotes, type Notes } from '../drawing/notes';
import { startsRightToLeft } from './bidi';
import { isDecorated } from './decorations';
import { createLooks, type Look } from './looks';
import { measurePlain } from './measure';
import { createParagraph, ENDLESS } from './paragraph';
import { drawnText, leftShareOf } from './placeLine';
import { measureText, UNCOMMON } from './runs';
import { shapeInlines } from './shapeAhead';
import type { Inline, LineMetrics, Paragraph, ParagraphOptions, Placing, TextStyle } from './types';

/** The one text layout. It is synchronous: a face is read at the moment of its first use. */
export interface Typesetter {
  /** It notes replaced fonts and missing characters by itself. */
  notes: Notes;
  /** Does the slow part of `paragraph` in slices, for text that `needsShaping`. */
  shapeAhead(inlines: readonly Inline[], task: Task): Promise<void>;
  paragraph<Tag>(inlines: readonly Inline<Tag>[], options: ParagraphOptions): Paragraph<Tag>;
  metricsOf(style: TextStyle): LineMetrics;
  /** Of one line in one style, end spaces included. Tabs and breaks count as spaces. */
  widthOf(text: string, style: TextStyle): number;
  /** One line in one style, which starts, is centred or ends at `xPt`. */
  label(text: string, style: TextStyle, placing: Placing): Drawn[];
}

const isPlain = (text: string, { style, isSymbolic }: Look) =>
  !style.caps && !isSymbolic && !UNCOMMON.test(text);

/** One for each open document or conversion. Faces are shared between them. */
export function createTypesetter(fonts: Fonts, notes: Notes = createNotes()): Typesetter {
  const lookOf = createLooks(fonts, notes);

  function measureLine(text: string, style: TextStyle, isRightToLeft: boolean) {
    const span = { text: text.replace(/\r\n|[\t-\r\u2028\u2029]/g, ' '), style };
    return measureText([span], isRightToLeft, lookOf, notes);
  }

  return {
    notes,
    shapeAhead: (inlines, task) => shapeInlines(fonts, inlines, lookOf, task),
    paragraph(inlines, options) {
      const measured = measureText(inlines, !!options.isRightToLeft, lookOf, notes);
      return createParagraph(measured, options, lookOf(options.emptyStyle));
    },
    metricsOf: (style) => lookOf(style).metrics,
    widthOf(text, style) {
      if (!text) return 0;
      const look = lookOf(style);
      if (isPlain(text, look)) {
        const { face, lettering } = look.penOf(look.faces[0]);
        return measurePlain(face, lettering, text, null, 0);
      }
      const { pens } = measureLine(text, style, startsRightToLeft(text));
      return pens[pens.length - 1];
    },
    label(text, style, { xPt, baselinePt, align = 'left' }) {
      if (!text) return [];
      const look = lookOf(style);
      if (isPlain(text, look) && !isDecorated(style)) {
        const { face, lettering } = look.penOf(look.faces[0]);
        const widthPt = measurePlain(face, lettering, text, null, 0);
        const leftPt = xPt - widthPt * leftShareOf(align, false);
        return [drawnText(text, look, lettering, leftPt, baselinePt, widthPt)];
      }
      const isRightToLeft = startsRightToLeft(text);
      const measured = measureLine(text, style, isRightToLeft);
      const paragraph = createParagraph(measured, { emptyStyle: style, isRightToLeft }, look);
      return paragraph.place(paragraph.lineAt(0, ENDLESS), { xPt, baselinePt, align }).items;
    },
  };
}
