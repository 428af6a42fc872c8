import type { Box, Drawn } from '@/domain/drawing';

import { boxOnto, compose, rotation, translation } from '../../../drawing/matrix';
import { keptInside } from '../../../office/drawingMl/text/overflow';
import { insetsOf } from '../../../office/word/vml/placement';
import { styleOf, vmlFlag } from '../../../office/word/vml/style';
import { child } from '../../../office/xml/tree';
import type { Story } from '../set/story';
import { textAreaOf } from './outline';
import { fillColorOf, strokeOf } from './paint';
import type { VmlShape } from './shape';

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

export async function drawTextBox(
  shape: VmlShape,
  whole: Box,
  { drawing }: Story,
): Promise<Drawn[]> {
  const holder = child(shape.source, 'textbox');
  const content = child(holder, 'txbxContent');
  const css = styleOf(holder);
  // A shape that fits its text is only as tall as the text and its insets.
  const box = vmlFlag(css['mso-fit-shape-to-text'])
    ? { ...textAreaOf(shape, whole), topPt: whole.topPt, heightPt: whole.heightPt }
    : textAreaOf(shape, whole);
  const isTurned = css['layout-flow']?.startsWith('vertical');
  const [alongPt, acrossPt] = isTurned ? [box.heightPt, box.widthPt] : [box.widthPt, box.heightPt];
  const [left, top, right, bottom] = insetsOf(holder);
  const room = {
    widthPt: alongPt - left - right,
    isWrapped: shape.style['mso-wrap-style'] !== 'none',
  };
  const text = content && (await drawing.host.layOutTextBox?.(content, room));
  if (!text) return [];

  const anchor = shape.style['v-text-anchor'] ?? '';
  const share = anchor.startsWith('middle') ? 0.5 : anchor.startsWith('bottom') ? 1 : 0;
  const sparePt = Math.max(0, acrossPt - top - bottom - text.heightPt);
  const matrix = compose(
    translation(left - alongPt / 2, top + sparePt * share - acrossPt / 2),
    rotation(!isTurned ? 0 : css['mso-layout-flow-alt'] === 'bottom-to-top' ? 270 : 90),
    translation(box.leftPt + box.widthPt / 2, box.topPt + box.heightPt / 2),
  );
  const inside = { widthPt: room.widthPt, heightPt: acrossPt - top };
  return [
    { kind: 'group', matrix, items: keptInside(text.items, inside, drawing.typesetter.notes) },
  ];
}
