import type { Box, Drawn } from '@/domain/drawing';

import { BLACK } from '../../../drawing/colors';
import { labelledBox } from '../../../drawing/labelledBox';
import { linePath } from '../../../drawing/paths';
import type { TextBlock, TextBoxRoom } from '../../../office/drawingMl/context';
import { drawObject } from '../../../office/drawingMl/drawObject';
import { orElse } from '../../../office/drawingMl/orElse';
import type { TrackedChange } from '../../../office/word/model';
import type { WordObject } from '../../../office/word/objects';
import type { XmlElement } from '../../../office/xml/tree';
import type { SetBlock } from '../content';
import { drawnBy } from '../flow/canvas';
import { flow } from '../flow/flow';
import { bottomWithSpace, openRegion } from '../flow/region';
import { SLACK_PT, START } from '../flow/types';
import { contentWidthsOf } from '../table/columns';
import { drawVml } from '../vml/drawVml';
import { asideOf, type Story } from './story';

function flowTextBox(blocks: SetBlock[], room: TextBoxRoom, story: Story): TextBlock {
  const widestPt = Math.max(room.widthPt, story.section.columns[0].widthPt);
  const widthPt = room.isWrapped
    ? room.widthPt
    : Math.min(widestPt, contentWidthsOf(blocks).maxPt + SLACK_PT);
  const flowed = flow(blocks, START, openRegion(widthPt));
  const items = drawnBy((canvas) => flowed.draw(canvas, (room.widthPt - widthPt) / 2, 0));
  return { items, heightPt: bottomWithSpace(flowed) };
}

/** A picture is underlined or struck through as text is. */
function markOfChange(
  change: TrackedChange,
  { leftPt, topPt, widthPt, heightPt }: Box,
  story: Story,
): Drawn {
  const yPt = topPt + (change.kind === 'deleted' ? heightPt / 2 : heightPt);
  const stroke = { color: story.styles.colorOfAuthor(change.author), widthPt: 1.5 };
  return { kind: 'path', path: linePath(leftPt, yPt, leftPt + widthPt, yPt), stroke };
}

/** Gives its height too, which differs from the box's where a shape fits its text. */
export async function drawWordObject(
  { markup, source, textPaddingPt }: WordObject,
  given: Box,
  story: Story,
  change?: TrackedChange,
): Promise<{ items: Drawn[]; heightPt: number }> {
  const { typesetter } = story.drawing;
  // Set once however often it is drawn, as setting counts list items.
  const texts = new Map<XmlElement, SetBlock[]>();
  let textHeightPt: number | undefined;
  async function layOutTextBox(content: XmlElement, room: TextBoxRoom) {
    const aside = asideOf(story, { autoColor: room.color ?? BLACK });
    texts.set(content, texts.get(content) ?? (await story.setWhole(content, aside)));
    const text = flowTextBox(texts.get(content)!, room, story);
    textHeightPt = text.heightPt;
    return text;
  }

  const drawing = { ...story.drawing, host: { layOutTextBox } };
  async function drawIn(box: Box) {
    const drawn = await orElse(null, () =>
      markup === 'vml'
        ? drawVml(source, box, { ...story, drawing })
        : drawObject(source, box, drawing),
    );
    if (!drawn) typesetter.notes.leftOut('drawings that could not be read');
    const items = drawn ?? [labelledBox(typesetter, box, 'Drawing')];
    return {
      items: change ? [...items, markOfChange(change, box, story)] : items,
      heightPt: box.heightPt,
    };
  }

  const stored = await drawIn(given);
  if (textPaddingPt === undefined || textHeightPt === undefined) return stored;
  return drawIn({ ...given, heightPt: textHeightPt + textPaddingPt });
}
