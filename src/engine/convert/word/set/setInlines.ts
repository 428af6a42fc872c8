import type { Inline, Paragraph } from '../../../office/word/model';
import { attribute } from '../../../office/xml/tree';
import type { Inline as SetInline } from '../../../typeset/types';
import type { Break, Float, Mark, Reference } from '../content';
import { setEquations } from '../equation/setEquations';
import { keyOfBookmark } from './bookmarks';
import { type PageField, pageFieldsIn, type Text, wordingOf } from './pageFields';
import { checkBox, setObjects } from './setObjects';
import { spansOf } from './spans';
import { noteTrackedChanges, type Story } from './story';

/** A paragraph's content up to a page or column break. */
export interface Passage {
  inlines: SetInline<Mark>[];
  floats: Float[];
  /** `reword` puts other text in the field's place among the inlines. */
  fields: { tag: Reference; reword(text: string): void }[];
  endsWith?: Break;
}

const CHANGE: Mark = { kind: 'change' };
const LOOSE_SPACE = /^[ \t\r\n]+|[ \t\r\n]+$/g;

/** As Word reads a `w:t`: line ends are spaces, and those at its ends count only if it says so. */
function shownText({ text, source }: Text): string {
  const isLoose = source.tag === 't' && attribute(source, 'xml:space') !== 'preserve';
  const trimmed = isLoose && text !== text.trim() ? text.replace(LOOSE_SPACE, '') : text;
  return trimmed.includes('\n') || trimmed.includes('\r')
    ? trimmed.replace(/\r\n?|\n/g, ' ')
    : trimmed;
}

export async function setInlines(paragraph: Paragraph, story: Story): Promise<Passage[]> {
  let passage: Passage = { inlines: [], floats: [], fields: [] };
  const passages = [passage];
  const pageFields = pageFieldsIn(paragraph);
  const bare = { format: paragraph.baseFormat };
  const add = (text: string, inline: Inline | typeof bare, tag?: Mark) =>
    passage.inlines.push(...spansOf(text, inline, story, tag));
  const onBookmark =
    story.onBookmark ??
    ((name: string) => add('', bare, { kind: 'reference', key: keyOfBookmark(name) }));

  function addBookmark(name: string) {
    add('', bare, { kind: 'anchor', name });
    onBookmark(name);
  }

  function addPageField(field: PageField, inline: Text) {
    const { text, tag } = story.paged(wordingOf(field, field.stored.map(shownText).join('')));
    const { inlines, fields } = passage;
    let spans = spansOf(text, inline, story, tag);
    inlines.push(...spans);
    function reword(other: string) {
      const old = spans;
      spans = spansOf(other, inline, story, tag);
      inlines.splice(inlines.indexOf(old[0]), old.length, ...spans);
    }
    if (tag) fields.push({ tag, reword });
  }

  function addText(inline: Text) {
    const field = pageFields?.get(inline);
    if (field?.stored[0] === inline) addPageField(field, inline);
    if (field) return;
    const text = shownText(inline);
    const { border } = inline.format;
    // Word by word, so that each line finds its share of the box.
    if (border?.widthPt)
      text.match(/\S+\s*|\s+/g)?.forEach((word) => add(word, inline, { kind: 'boxed', border }));
    else add(text, inline);
  }

  async function addObjects(inline: Inline) {
    for (const object of await setObjects(inline, paragraph.format, { ...story, onBookmark })) {
      if ('floating' in object) {
        passage.floats.push(object);
        add('', inline, { kind: 'float', float: object });
      } else passage.inlines.push(object);
    }
  }

  story.looseBookmarks.splice(0).forEach(addBookmark);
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
          passages.push((passage = { inlines: [], floats: [], fields: [] }));
        }
        break;
      case 'object':
        await addObjects(inline);
        break;
      case 'equation':
        passage.inlines.push(...setEquations(inline.source, inline.format, story));
        break;
      case 'noteReference': {
        const mark = await story.noteBook?.cite(inline, { ...story, onBookmark });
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
        addBookmark(inline.name);
    }
  }
  return passages;
}
