import type { Drawn, Point } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';

import { compose, rotation, translation } from '../../drawing/matrix';
import type { Span, TextStyle } from '../../typeset/types';
import type { Lineage } from '../drawingMl/inherit';
import { type RunFormat, runFormatOf } from '../drawingMl/text/runFormat';
import { textStyleOf } from '../drawingMl/text/textStyle';
import { degreesAttribute, type MaybeElement, radiansOf } from '../drawingMl/units';
import { child, children, descend, textOf, type XmlElement } from '../xml/tree';
import type { ChartContext } from './values';

const USUAL_SIZE_PT = 10;

/** Measured text. Its size is that of the upright box around it. */
export interface Caption extends PageSize {
  lineCount: number;
  /** A word did not fit, and was cut. */
  isForced: boolean;
  /** Without its turn. */
  ownWidthPt: number;
  draw(center: Point): Drawn;
}

const defaultsIn = (owner: MaybeElement) => descend(owner, 'txPr', 'p', 'pPr', 'defRPr');

/** `runs` are `rPr`s that come before the owners' own text settings, and then the chart's. */
export function styleOf(
  owners: Lineage,
  context: ChartContext,
  usual: RunFormat = {},
  runs: Lineage = [],
): TextStyle {
  const chartWide = runFormatOf([defaultsIn(context.space)]);
  const own = runFormatOf([...runs, ...owners.map(defaultsIn)]);
  return textStyleOf({ sizePt: USUAL_SIZE_PT, ...usual, ...chartWide, ...own }, context);
}

/** The text that was typed into a title or a label. Null when there is none. */
export function typedSpans(
  owners: Lineage,
  context: ChartContext,
  usual?: RunFormat,
  fieldText?: (field: XmlElement) => string | undefined,
): Span[] | null {
  const spans = children(descend(owners[0], 'tx', 'rich'), 'p').flatMap((paragraph, index) => {
    const defaults = descend(paragraph, 'pPr', 'defRPr');
    const spanOf = (text: string, run?: XmlElement): Span => ({
      text,
      style: styleOf(owners, context, usual, [child(run, 'rPr'), defaults]),
    });
    const runs = children(paragraph).flatMap((run) => {
      if (run.tag === 'br') return spanOf('\n', run);
      const text = (run.tag === 'fld' && fieldText?.(run)) || textOf(child(run, 't'));
      return text ? spanOf(text, run) : [];
    });
    return index > 0 && runs.length > 0 ? [{ ...runs[0], text: '\n' }, ...runs] : runs;
  });
  return spans.length > 0 ? spans : null;
}

/** Clockwise. Undefined where it is left to the chart, which files also say with an impossible angle. */
export function turnOf(owner: MaybeElement): number | undefined {
  const body = descend(owner, 'tx', 'rich', 'bodyPr') ?? descend(owner, 'txPr', 'bodyPr');
  const degrees = degreesAttribute(body, 'rot');
  return degrees !== undefined && Math.abs(degrees) <= 90 ? degrees : undefined;
}

interface CaptionOptions {
  widthPt?: number;
  degrees?: number;
  isFlushLeft?: boolean;
}

export function captionOf(
  spans: Span[],
  { typesetter }: ChartContext,
  options: CaptionOptions = {},
): Caption {
  const { widthPt = Infinity, degrees = 0, isFlushLeft } = options;
  const paragraph = typesetter.paragraph(spans, { emptyStyle: spans[0].style });
  const lines = paragraph.lines({ leftPt: 0, widthPt });
  const ownWidthPt = lines.reduce((most, line) => Math.max(most, line.widthPt), 0);
  const ownHeightPt = lines.reduce((sum, line) => sum + line.ascentPt + line.descentPt, 0);
  const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.abs(of(radiansOf(degrees))));

  return {
    widthPt: ownWidthPt * cos + ownHeightPt * sin,
    heightPt: ownWidthPt * sin + ownHeightPt * cos,
    ownWidthPt,
    lineCount: lines.length,
    isForced: lines.some((line) => line.isForced),
    draw(center) {
      let bottomPt = -ownHeightPt / 2;
      const items = lines.flatMap((line) => {
        bottomPt += line.ascentPt + line.descentPt;
        const xPt = -(isFlushLeft ? ownWidthPt : line.widthPt) / 2;
        return paragraph.place(line, { xPt, baselinePt: bottomPt - line.descentPt, align: 'left' })
          .items;
      });
      return { kind: 'group', items, matrix: compose(rotation(degrees), translation(...center)) };
    },
  };
}
