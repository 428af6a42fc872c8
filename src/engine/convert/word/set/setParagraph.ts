import { BODY_LEVEL, type ParagraphFormat } from '../../../office/word/format/paragraph';
import type { Paragraph } from '../../../office/word/model';
import { attribute } from '../../../office/xml/tree';
import { needsShaping } from '../../../typeset/shapeAhead';
import type { Inline, Span, TabStop } from '../../../typeset/types';
import type { Mark, SetBlock, SetParagraph } from '../content';
import { alignOfEquation } from '../equation/setEquations';
import { type Passage, setInlines } from './setInlines';
import { spansOf } from './spans';
import { noteTrackedChanges, onGround, type Story } from './story';

const TAB_SIDES = { start: 'left', center: 'center', end: 'right', decimal: 'decimal' } as const;
const LABEL_ENDINGS = new Map(Object.entries({ space: ' ', nothing: '' }));
// A longer one is body text in a heading's style.
const LONGEST_HEADING = 200;

const shows = (inline: Inline<Mark>) => !('text' in inline) || inline.text !== '';

const isBlank = ({ inlines, floats }: Passage) => floats.length === 0 && !inlines.some(shows);

const bookmarksIn = ({ inlines }: Passage) =>
  inlines.flatMap(({ tag }) => (tag?.kind === 'anchor' ? tag.name : []));

function allowRewording({ fields }: Passage, setAgain: () => void) {
  for (const { tag, reword } of fields) {
    tag.reword = (text) => {
      reword(text);
      setAgain();
    };
  }
}

function tabStopsOf({ format, inlines }: Paragraph, story: Story): TabStop[] {
  const { widthPt } = story.section.columns[0];
  const ownStops = inlines
    .filter(({ source }) => source.tag === 'ptab')
    .map(({ source }): TabStop => {
      const leader = attribute(source, 'leader') === 'dot' ? '.' : undefined;
      return attribute(source, 'alignment') === 'center'
        ? { atPt: widthPt / 2, align: 'center', leader }
        : { atPt: widthPt, align: 'right', leader };
    });
  if (ownStops.length > 0) return ownStops;
  const stops = format.tabs.flatMap(({ positionPt, align, leader }): TabStop[] =>
    align === 'bar' || align === 'clear'
      ? []
      : [{ atPt: positionPt, align: TAB_SIDES[align], leader: leader || undefined }],
  );
  if (format.firstLinePt < 0) stops.push({ atPt: format.startIndentPt, align: 'left' });
  return stops;
}

/** A list item's number or bullet, and how far before the first line's indent it begins. */
function labelOf({ format, markFormat, markChange: change }: Paragraph, story: Story) {
  const label = story.labelOf(format);
  if (!label) return { spans: [] as Span<Mark>[], leadPt: 0, text: '' };
  const { level, isBullet } = label;
  const plain = {
    underline: null,
    highlight: null,
    shading: null,
    ...(isBullet && { isBold: false, isItalic: false }),
  };
  const run = { ...markFormat, ...plain, ...level.run, isRightToLeft: false };
  const text = isBullet ? level.pattern : label.text;
  const spans = spansOf(run.isHidden ? '' : text, { format: run, change }, story);
  const { typesetter } = story.drawing;
  const share = { start: 0, center: 0.5, end: 1 }[level.align];
  const leadPt =
    share &&
    share * spans.reduce((total, span) => total + typesetter.widthOf(span.text, span.style), 0);
  const ending = spansOf(
    LABEL_ENDINGS.get(level.suffix) ?? '\t',
    { format: { ...run, ...plain } },
    story,
  );
  return { spans: [...spans, ...ending], leadPt, text: isBullet ? '' : text };
}

function headingOf({ format, inlines }: Paragraph, label: string): SetParagraph['heading'] {
  if (format.outlineLevel >= BODY_LEVEL) return undefined;
  const kept = inlines.filter((one) => !one.format.isHidden && one.change?.kind !== 'deleted');
  const words = kept.map((one) =>
    one.kind === 'text' ? one.text : one.kind === 'bookmark' ? '' : ' ',
  );
  const title = `${label} ${words.join('')}`.replace(/\s+/g, ' ').trim();
  return title && title.length <= LONGEST_HEADING
    ? { title, level: Math.max(0, format.outlineLevel) }
    : undefined;
}

/** A copy for one block, which its neighbours may change. */
function formatIn({ format, inlines }: Paragraph, { place }: Story, firstLinePt: number) {
  const own: ParagraphFormat = { ...format };
  own.firstLinePt = firstLinePt;
  own.align = alignOfEquation(inlines) ?? format.align;
  if (place !== 'body') own.startsPage = false;
  if (place === 'cell') own.avoidsWidows = false;
  return own;
}

/** Several blocks where it holds page breaks, and none where nothing of it shows. */
export async function setParagraph(paragraph: Paragraph, outer: Story): Promise<SetBlock[]> {
  const story = onGround(outer, paragraph.format.shading);
  const { format, markFormat } = paragraph;
  const { settings } = story.context;
  const { typesetter, task } = story.drawing;
  const label = labelOf(paragraph, story);
  const passages = await setInlines(paragraph, story);
  if (paragraph.markChange) noteTrackedChanges(story);
  const options = {
    emptyStyle: story.styles.of(
      markFormat,
      markFormat.isRightToLeft ? 'complexFont' : 'font',
      story.autoColor,
    ),
    isRightToLeft: format.isRightToLeft,
    tabStops: tabStopsOf(paragraph, story),
    defaultTabPt: settings.defaultTabPt,
  };

  const hasBareMark =
    !markFormat.isHidden &&
    !paragraph.sectionEnd &&
    (passages.length === 1 || settings.movesMarkAfterBreak);
  const blocks: SetBlock[] = [];
  let isFirst = true;
  for (const passage of passages) {
    const isEmpty = isBlank(passage);
    if (!isEmpty || (hasBareMark && !passage.endsWith)) {
      if (passage.inlines.some(needsShaping)) await typesetter.shapeAhead(passage.inlines, task);
      const lead = isFirst ? label.spans : [];
      const typeset = () => typesetter.paragraph([...lead, ...passage.inlines], options);
      const block: SetParagraph = {
        kind: 'paragraph',
        styleId: paragraph.styleId,
        format: formatIn(paragraph, story, isFirst ? format.firstLinePt - label.leadPt : 0),
        text: typeset(),
        isEmpty,
        floats: passage.floats,
        gridPitchPt: format.snapsToGrid ? story.gridPitchPt : 0,
        joinsPrevious: false,
        joinsNext: false,
        stretchesBrokenLines: settings.stretchesBrokenLines,
        heading: isFirst && story.place === 'body' ? headingOf(paragraph, label.text) : undefined,
      };
      // Tables, frames, notes and text boxes keep measures of their text.
      if (story.place === 'body' && !format.frame && !isEmpty)
        allowRewording(passage, () => (block.text = typeset()));
      blocks.push(block);
      isFirst = false;
    } else if (passage.endsWith) {
      // Its bookmarks must still lead somewhere.
      passages[passages.indexOf(passage) + 1].inlines.unshift(...passage.inlines);
    } else if (!paragraph.sectionEnd) story.looseBookmarks.push(...bookmarksIn(passage));
    if (passage.endsWith) blocks.push(passage.endsWith);
  }
  return blocks;
}
