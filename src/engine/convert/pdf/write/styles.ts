// The document's own styles: its body text, and a heading for each size that stands out from it.
import type { IRunStylePropertiesOptions, IStylesOptions } from 'docx';

import { allBlocksIn, type Block, type Paragraph, type WordPage } from '../blocks';
import { isBullet } from '../flow/markers';
import type { Look } from '../items';
import { commonest } from '../measures';
import { LETTER, startsSmall } from '../read/scripts';

export type BaseLook = Pick<Look, 'family' | 'sizePt' | 'isBold' | 'isItalic' | 'colour'>;

const PLAIN: BaseLook = {
  family: 'Calibri',
  sizePt: 11,
  isBold: false,
  isItalic: false,
  colour: '000000',
};
const LEVELS = 6;
const LONGEST_NUMBER = 10;
const LONGEST_HEADING = 140;
const LONGEST_BOLD_HEADING = 80;
// Times the body's size.
const LARGER = 1.14;
const MUCH_LARGER = 1.6;

const mainLookOf = (paragraphs: Paragraph[]) =>
  commonest(
    paragraphs.flatMap(({ runs }) => runs),
    ({ look }) => look,
    ({ text }) => text.length,
  );

const isParagraph = (block: Block): block is Paragraph => block.kind === 'paragraph';

/** The cells of a true table hold labels, and not headings. */
const outsideTables = (blocks: Block[]): Paragraph[] =>
  blocks.flatMap((block) => {
    if (block.kind !== 'table') return isParagraph(block) ? block : [];
    const isLayout = block.heightsPt.length === 1 && block.cells.length <= 3;
    return isLayout || block.isColumns
      ? block.cells.flatMap((cell) => outsideTables(cell.blocks))
      : [];
  });

/** Higher for a heading that stands out more. Zero for a paragraph that is none. */
function rankOf(paragraph: Paragraph, body: BaseLook): number {
  const { runs, lineCount, marker } = paragraph;
  if (lineCount > 3 || (marker && isBullet(marker.text))) return 0;
  const text = runs.map((run) => run.text).join('');
  if (text.length < 3 || text.length > LONGEST_HEADING || !LETTER.test(text) || startsSmall(text))
    return 0;
  if (text.lastIndexOf('\t') > LONGEST_NUMBER) return 0;
  const { sizePt, isBold } = mainLookOf([paragraph])!;
  const isBoldLine =
    sizePt >= body.sizePt &&
    text.length <= LONGEST_BOLD_HEADING &&
    runs.every(({ look }) => look.isBold);
  const isInCapitals =
    lineCount === 1 &&
    paragraph.beforePt > sizePt / 2 &&
    /[A-Z]{5}/.test(text) &&
    text === text.toUpperCase();
  const standsOut =
    sizePt >= body.sizePt * LARGER ||
    isBoldLine ||
    (isInCapitals && runs[0].look.sizePt >= body.sizePt);
  return standsOut && !/[a-z]\.$|[,;]$/.test(text) ? Math.round(sizePt) + (isBold ? 0.5 : 0) : 0;
}

/** What a look has that its style has not. */
export const differencesOf = (look: BaseLook, style?: BaseLook): IRunStylePropertiesOptions => ({
  font: look.family === style?.family ? undefined : look.family,
  size: look.sizePt === style?.sizePt ? undefined : look.sizePt * 2,
  bold: look.isBold === (style?.isBold ?? false) ? undefined : look.isBold,
  italics: look.isItalic === (style?.isItalic ?? false) ? undefined : look.isItalic,
  color: look.colour === style?.colour ? undefined : look.colour,
});

export function chooseStyles(pages: WordPage[]) {
  const blocks = pages.flatMap((page) => page.blocks);
  const { family, sizePt } = mainLookOf(allBlocksIn(blocks).filter(isParagraph)) ?? PLAIN;
  const body = { ...PLAIN, family, sizePt };
  const ranked = pages
    .flatMap((page) => {
      const paragraphs = outsideTables(page.blocks);
      const ownPt = mainLookOf(paragraphs.filter(({ lineCount }) => lineCount > 3))?.sizePt ?? 0;
      const around = { ...body, sizePt: Math.max(sizePt, ownPt) };
      return paragraphs.map((paragraph) => ({ paragraph, rank: rankOf(paragraph, around) }));
    })
    .filter(({ rank }, index, all) => {
      // Three like lines in a row are an address or a list.
      const isLike = (step: number) => all[index + step]?.rank === rank;
      const isOneOfMany = [
        [-2, -1],
        [-1, 1],
        [1, 2],
      ].some((steps) => steps.every(isLike));
      return rank > 0 && (!isOneOfMany || rank > body.sizePt * MUCH_LARGER);
    });
  const ranks = [...new Set(ranked.map(({ rank }) => rank))].sort((a, b) => b - a);
  const levels = new Map(
    ranked.map(({ paragraph, rank }) => [paragraph, Math.min(LEVELS, ranks.indexOf(rank) + 1)]),
  );
  const headingLooks = ranks
    .slice(0, LEVELS)
    .map((_, index) =>
      mainLookOf([...levels.keys()].filter((one) => levels.get(one) === index + 1))!,
    );

  const headings = headingLooks.map((look, index) => [
    `heading${index + 1}`,
    { run: differencesOf(look), paragraph: { outlineLevel: index } },
  ]);
  const options: IStylesOptions = {
    default: { document: { run: differencesOf(body) }, ...Object.fromEntries(headings) },
  };
  return {
    options,
    styleOf(paragraph: Paragraph): { name?: string; look: BaseLook } {
      const level = levels.get(paragraph);
      return level ? { name: `Heading${level}`, look: headingLooks[level - 1] } : { look: body };
    },
  };
}

export type Styles = ReturnType<typeof chooseStyles>;
