import type { PageSize } from '@/domain/geometry';
import type { ContentLine, PageBox, PageContent, PageLink, Shape } from '@/domain/pageContent';
import { boundsOf, boxOfPage, scaled } from '@/utils/pageBoxes';

import type { Notes } from '../../../drawing/notes';
import type { Figure, Look, Segment, TurnedText } from '../items';
import { commonest, isNear, turnBox } from '../measures';
import type { LookOf } from './looks';
import { pieceOf, segmentsOfLine } from './segments';
import { createSpeller } from './spelling';

// Word's largest page is 22 inches a side.
const LONGEST_SIDE_PT = 1584;
// A line that slopes by less stays within its own height across a page.
const LEVEL_DEG = 0.5;

/** A page on the axes that it is analysed on: with its text upright, and no larger than Word's. */
export interface Sheet {
  box: PageBox;
  /** Of its text as the page is shown: a whole number of quarter turns. */
  angleDeg: number;
  scale: number;
  segments: Segment[];
  turned: TurnedText[];
  shapes: Shape[];
  links: PageLink[];
  /** Only a scan has these: what it shows besides its words. */
  remains?: Figure[];
}

type Axes = Pick<Sheet, 'angleDeg' | 'scale'>;

export const toSheet = (box: PageBox, { angleDeg, scale }: Axes) =>
  scaled(turnBox(box, -angleDeg), scale);

export const toShown = (box: PageBox, { angleDeg, scale }: Axes) =>
  scaled(turnBox(box, angleDeg), 1 / scale);

export const quarterTurnOf = (angleDeg: number) => (((Math.round(angleDeg / 90) % 4) + 4) % 4) * 90;

const scaleFor = ({ widthPt, heightPt }: PageSize) =>
  Math.min(1, LONGEST_SIDE_PT / Math.max(widthPt, heightPt));

export function blankSheet(size: PageSize): Sheet {
  const axes = { angleDeg: 0, scale: scaleFor(size) };
  return {
    ...axes,
    box: toSheet(boxOfPage(size), axes),
    segments: [],
    turned: [],
    shapes: [],
    links: [],
  };
}

export function readSheet(content: PageContent, lookOf: LookOf, notes: Notes): Sheet {
  const { styles, lines } = content;
  const scale = scaleFor(content);
  const squareAngleOf = (line: ContentLine) => (line.angleDeg % 90 === 0 ? line.angleDeg : 0);
  const angleDeg = commonest(lines, squareAngleOf, ({ words }) => words.length) ?? 0;
  const axes = { angleDeg, scale };
  const spellers = styles.map(({ fontName }) =>
    createSpeller(fontName, () => notes.leftOut('signs that the PDF does not name')),
  );
  const looks: Look[] = [];

  const samplesIn = (style: number) =>
    lines
      .flatMap(({ words }) => words.filter((word) => word[4] === style))
      .map((word) => ({
        text: spellers[style](word[0]).trimEnd(),
        widthPt: (word[2] - word[1]) * scale,
      }));
  const lookAt = (style: number) =>
    (looks[style] ??= lookOf({ ...styles[style], sizePt: styles[style].sizePt * scale }, () =>
      samplesIn(style),
    ));

  function piecesOf({ words }: ContentLine) {
    return words
      .filter((word) => styles[word[4]].colour !== null)
      .map(([text, leftPt, rightPt, baselinePt, style, first, last = first]) => {
        const place = {
          leftPt: leftPt * scale,
          rightPt: rightPt * scale,
          baselinePt: baselinePt * scale,
        };
        return pieceOf(spellers[style](text), lookAt(style), place, [first, last]);
      })
      .filter(({ text }) => text !== '');
  }

  const [segments, turned]: [Segment[], TurnedText[]] = [[], []];
  for (const line of lines) {
    const own = segmentsOfLine(piecesOf(line));
    const turnDeg = (line.angleDeg - angleDeg + 360) % 360;
    if (!isNear(turnDeg, 180, 180 - LEVEL_DEG)) segments.push(...own);
    else if (own.length > 0) {
      turned.push({ ...turnBox(boundsOf(own), turnDeg), angleDeg: turnDeg, segments: own });
    }
  }
  const placed = <One extends PageBox>(all: One[]) =>
    angleDeg === 0 && scale === 1 ? all : all.map((one) => ({ ...one, ...toSheet(one, axes) }));
  return {
    ...axes,
    box: toSheet(boxOfPage(content), axes),
    segments,
    turned,
    shapes: placed(content.shapes),
    links: placed(content.links),
  };
}
