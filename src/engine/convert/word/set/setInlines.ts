import type { Drawn } from '@/domain/drawing';

import { joinPaths, linePath, rectPath } from '../../../drawing/paths';
import type { Field, Inline, Paragraph } from '../../../office/word/model';
import { readObjects } from '../../../office/word/objects';
import { attribute } from '../../../office/xml/tree';
import type { InlineObject, Inline as SetInline } from '../../../typeset/types';
import type { Break, Float, Mark } from '../content';
import { setEquations } from '../equation/setEquations';
import { learnShapeTypes } from '../vml/shape';
import { drawWordObject } from './drawWordObject';
import { isPageField, textOfPageField } from './pageFields';
import { spansOf } from './spans';
import type { Story } from './story';

/** A paragraph's content up to a page or column break. */
export interface Passage {
  inlines: SetInline<Mark>[];
  floats: Float[];
  endsWith?: Break;
}

export const TRACKED_CHANGES_NOTE =
  'This document has tracked changes. Insertions are underlined and deletions are struck through.';

const CHANGE: Mark = { kind: 'change' };
const LOOSE_SPACE = /^[ \t\r\n]+|[ \t\r\n]+$/g;

/** As Word reads a `w:t`: line ends are spaces, and those at its ends count only if it says so. */
function shownText({ text, source }: Inline & { kind: 'text' }): string {
  const isLoose = source.tag === 't' && attribute(source, 'xml:space') !== 'preserve';
  const trimmed = isLoose && text !== text.trim() ? text.replace(LOOSE_SPACE, '') : text;
  return trimmed.includes('\n') || trimmed.includes('\r')
    ? trimmed.replace(/\r\n?|\n/g, ' ')
    : trimmed;
}

function checkBox(sizePt: number, color: string, isChecked: boolean): InlineObject<Mark> {
  const [nearPt, farPt] = [sizePt * 0.1, sizePt * 1.05];
  const square = rectPath({
    leftPt: nearPt,
    topPt: nearPt,
    widthPt: farPt - nearPt,
    heightPt: farPt - nearPt,
  });
  const cross = isChecked
    ? [linePath(nearPt, nearPt, farPt, farPt), linePath(farPt, nearPt, nearPt, farPt)]
    : [];
  const items: Drawn[] = [
    { kind: 'path', path: joinPaths([square, ...cross]), stroke: { color, widthPt: 0.6 } },
  ];
  return { widthPt: farPt + nearPt, heightPt: farPt + nearPt / 2, descentPt: sizePt * 0.2, items };
}

export async function setInlines(paragraph: Paragraph, story: Story): Promise<Passage[]> {
  let passage: Passage = { inlines: [], floats: [] };
  const passages = [passage];
  let lastField: Field | undefined;
  const add = (text: string, inline: Inline, tag?: Mark) =>
    passage.inlines.push(...spansOf(text, inline, story, tag));

  function addText(inline: Inline & { kind: 'text' }) {
    const {
      field,
      format: { border },
    } = inline;
    if (!field || !isPageField(field)) {
      add(shownText(inline), inline, border?.widthPt ? { kind: 'boxed', border } : undefined);
    } else if (field !== lastField) {
      const { text, tag } = story.paged((page) =>
        page ? textOfPageField(field, page) : inline.text,
      );
      add(text, inline, tag);
    }
    lastField = field;
  }

  async function addObjects(inline: Inline) {
    const { startIndentPt, endIndentPt } = paragraph.format;
    const linePt = story.section.columns[0].widthPt - startIndentPt - endIndentPt;
    learnShapeTypes(inline.source, story);
    for (const stated of readObjects(inline.source)) {
      const object = stated.lineShare ? { ...stated, widthPt: stated.lineShare * linePt } : stated;
      const { floating, staysInCell, widthPt, heightPt, overhangPt } = object;
      const { top, left, bottom, right } = overhangPt;
      const corner = floating ? { leftPt: 0, topPt: 0 } : { leftPt: left, topPt: top };
      const items = await drawWordObject(
        object,
        { ...corner, widthPt, heightPt },
        story,
        inline.change,
      );
      if (floating) {
        const float = { floating, staysInCell, widthPt, heightPt, overhangPt, items: () => items };
        passage.floats.push(float);
        add('', inline, { kind: 'float', float });
      } else {
        const descentPt = -inline.format.raisePt;
        passage.inlines.push({
          widthPt: left + widthPt + right,
          heightPt: top + heightPt + bottom,
          descentPt,
          items,
        });
      }
    }
  }

  for (const inline of paragraph.inlines) {
    if (inline.format.isHidden) continue;
    if (inline.change) {
      add('', inline, CHANGE);
      story.drawing.typesetter.notes.add(TRACKED_CHANGES_NOTE);
    }
    switch (inline.kind) {
      case 'text':
        addText(inline);
        break;
      case 'tab':
        add('\t', inline);
        break;
      case 'break':
        if (inline.type === 'line')
          add('\n', inline, inline.clearsFloats ? { kind: 'clear' } : undefined);
        else if (story.place === 'body') {
          passage.endsWith = { kind: 'break', to: inline.type };
          passages.push((passage = { inlines: [], floats: [] }));
        }
        break;
      case 'object':
        await addObjects(inline);
        break;
      case 'equation':
        passage.inlines.push(...setEquations(inline.source, inline.format, story));
        break;
      case 'noteReference': {
        const mark = await story.noteBook?.cite(inline, story);
        if (mark) add(mark.text, inline, mark.tag);
        break;
      }
      case 'noteNumber':
        add(story.noteLabel ?? '', inline);
        break;
      case 'checkBox':
        passage.inlines.push(
          checkBox(inline.format.sizePt, inline.format.color ?? story.autoColor, inline.isChecked),
        );
        break;
      case 'comment':
        story.drawing.typesetter.notes.leftOut('comments');
        break;
      case 'bookmark':
        add('', inline, { kind: 'anchor', name: inline.name });
    }
  }
  return passages;
}
