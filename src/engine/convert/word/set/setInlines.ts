import type { Field, Inline, Paragraph } from '../../../office/word/model';
import { attribute } from '../../../office/xml/tree';
import type { Inline as SetInline } from '../../../typeset/types';
import type { Break, Float, Mark } from '../content';
import { setEquations } from '../equation/setEquations';
import { isPageField, textOfPageField } from './pageFields';
import { checkBox, setObjects } from './setObjects';
import { spansOf } from './spans';
import { noteTrackedChanges, type Story } from './story';

/** A paragraph's content up to a page or column break. */
export interface Passage {
  inlines: SetInline<Mark>[];
  floats: Float[];
  endsWith?: Break;
}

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
      const text = shownText(inline);
      // Word by word, so that each line finds its share of the box.
      if (border?.widthPt)
        text.match(/\S+\s*|\s+/g)?.forEach((word) => add(word, inline, { kind: 'boxed', border }));
      else add(text, inline);
    } else if (field !== lastField) {
      const { text, tag } = story.paged((page) =>
        page ? textOfPageField(field, page) : inline.text,
      );
      add(text, inline, tag);
    }
    lastField = field;
  }

  async function addObjects(inline: Inline) {
    for (const object of await setObjects(inline, paragraph.format, story)) {
      if ('floating' in object) {
        passage.floats.push(object);
        add('', inline, { kind: 'float', float: object });
      } else passage.inlines.push(object);
    }
  }

  for (const inline of paragraph.inlines) {
    if (inline.format.isHidden) continue;
    if (inline.change) {
      add('', inline, CHANGE);
      noteTrackedChanges(story);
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
