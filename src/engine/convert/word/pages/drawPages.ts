import type { Drawn, DrawnPage } from '@/domain/drawing';

import type { Side } from '../../../office/word/format/paint';
import { boxBetween, drawBorders, filled, roomFor } from '../flow/borders';
import { drawnBy } from '../flow/canvas';
import type { Story } from '../set/story';
import type { Headers } from './headers';
import type { Page } from './paginate';

function drawPageBorders({ section, sheet, isSectionStart }: Page): Drawn[] {
  const { borders, borderedPages, areBordersFromEdge } = section;
  if (borderedPages === (isSectionStart ? 'notFirstPage' : 'firstPage')) return [];
  const inset = (side: Side) =>
    areBordersFromEdge
      ? (borders[side]?.gapPt ?? 0)
      : sheet.marginsPt[side] - roomFor(borders[side]);
  return drawBorders(
    borders,
    boxBetween(
      inset('left'),
      inset('top'),
      sheet.widthPt - inset('right'),
      sheet.heightPt - inset('bottom'),
    ),
  );
}

/** Hand it the pages in order, as line numbers run on. */
export function createPageDrawer(
  headersOf: Headers,
  { context, styles, drawing, autoColor }: Story,
  background: string | null,
) {
  const numberStyle = styles.of(
    context.formats.ofParagraph(undefined).baseFormat,
    'font',
    autoColor,
  );
  let lineCount: number | undefined;

  function drawBody({ section: { lineNumbers }, sheet, isSectionStart, draw }: Page): Drawn[] {
    if (!lineNumbers) return drawnBy(draw, sheet);
    const { step, start, distancePt, restart } = lineNumbers;
    if (restart === 'newPage' || (restart === 'newSection' && isSectionStart)) lineCount = start;
    const numbers: Drawn[] = [];
    const onLine = (leftPt: number, baselinePt: number) => {
      lineCount = (lineCount ?? start) + 1;
      if (lineCount % step !== 0) return;
      numbers.push(
        ...drawing.typesetter.label(String(lineCount), numberStyle, {
          xPt: leftPt - distancePt,
          baselinePt,
          align: 'right',
        }),
      );
    };
    return drawnBy((canvas) => draw({ ...canvas, onLine }, 0, 0), sheet).concat(numbers);
  }

  return async (page: Page): Promise<DrawnPage> => {
    const { widthPt, heightPt } = page.sheet;
    const { header, footer } = await headersOf(page, page.facts);
    const items = [
      background ? [filled(boxBetween(0, 0, widthPt, heightPt), background)] : [],
      header ? drawnBy(header.draw, page.sheet) : [],
      footer ? drawnBy(footer.draw, page.sheet) : [],
      drawBody(page),
      drawPageBorders(page),
    ];
    return { widthPt, heightPt, items: items.flat() };
  };
}
