import type { Box, Drawn } from '@/domain/drawing';

import { boxOnto, compose, rotation, translation } from '../../../drawing/matrix';
import { styleOf, vmlLengthPt } from '../../../office/word/vml/style';
import { attribute, child } from '../../../office/xml/tree';
import { layOutTextBox } from '../set/drawWordObject';
import type { Story } from '../set/story';
import { fillColorOf, strokeOf } from './paint';
import type { VmlShape } from './shape';

const USUAL_INSETS_PT = [7.2, 3.6, 7.2, 3.6];
// In ems: from the top of a capital to the foot of a descender, and the baseline's place in that.
const INK = { height: 0.95, baseline: 0.78 };

/** WordArt and watermarks: lines of text stretched to fill the shape. */
export function drawTextPath(shape: VmlShape, box: Box, { drawing }: Story): Drawn[] {
  const lines = (shape.ofPart('textpath', 'string') ?? '').split(/\r?\n/);
  const css = styleOf(shape.part('textpath'));
  const sizePt = box.heightPt / lines.length / INK.height;
  const style = {
    family: (css['font-family'] ?? 'Arial').replace(/["']/g, ''),
    sizePt,
    isBold: css['font-weight'] === 'bold',
    isItalic: css['font-style'] === 'italic',
    color: fillColorOf(shape, drawing),
    outline: strokeOf(shape, drawing, true),
  };
  const { typesetter } = drawing;
  const widthPt = lines.reduce((most, line) => Math.max(most, typesetter.widthOf(line, style)), 0);
  const items = lines.flatMap((line, index) => {
    const baselinePt = (index * INK.height + INK.baseline) * sizePt;
    return typesetter.label(line, style, { xPt: widthPt / 2, baselinePt, align: 'center' });
  });
  return [{ kind: 'group', matrix: boxOnto({ ...box, leftPt: 0, topPt: 0, widthPt }, box), items }];
}

/** Gives the box too, which grows or shrinks where the shape fits its text. */
export async function drawTextBox(
  shape: VmlShape,
  given: Box,
  story: Story,
): Promise<{ box: Box; items: Drawn[] }> {
  const holder = child(shape.source, 'textbox');
  const content = child(holder, 'txbxContent');
  if (!content) return { box: given, items: [] };
  const css = styleOf(holder);
  const insets = attribute(holder, 'inset')?.split(',') ?? [];
  const [left, top, right, bottom] = USUAL_INSETS_PT.map(
    (usualPt, at) => vmlLengthPt(insets[at]) ?? usualPt,
  );
  const isTurned = css['layout-flow']?.startsWith('vertical');
  const [alongPt, acrossPt] = isTurned
    ? [given.heightPt, given.widthPt]
    : [given.widthPt, given.heightPt];
  const room = {
    widthPt: alongPt - left - right,
    isWrapped: shape.style['mso-wrap-style'] !== 'none',
  };
  const { items, heightPt } = await layOutTextBox(content, room, story);

  const fitsText = css['mso-fit-shape-to-text'] === 't' && !isTurned;
  const anchor = shape.style['v-text-anchor'] ?? '';
  const share = anchor.startsWith('middle') ? 0.5 : anchor.startsWith('bottom') ? 1 : 0;
  const sparePt = fitsText ? 0 : Math.max(0, acrossPt - top - bottom - heightPt);
  const matrix = compose(
    translation(left - alongPt / 2, top + sparePt * share - acrossPt / 2),
    rotation(!isTurned ? 0 : css['mso-layout-flow-alt'] === 'bottom-to-top' ? 270 : 90),
    translation(given.leftPt + given.widthPt / 2, given.topPt + given.heightPt / 2),
  );
  return {
    box: fitsText ? { ...given, heightPt: top + heightPt + bottom } : given,
    items: [{ kind: 'group', matrix, items }],
  };
}
