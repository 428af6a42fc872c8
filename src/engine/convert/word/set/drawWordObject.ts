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
import { drawnBy } from '../flow/canvas';
import { bottomWithSpace, flowWhole } from '../flow/flow';
import { SLACK_PT } from '../flow/types';
import { contentWidthsOf } from '../table/columns';
import { drawVml } from '../vml/drawVml';
import { setStory } from './setBlocks';
import { asideOf, type Story } from './story';

export async function layOutTextBox(
  content: XmlElement,
  room: TextBoxRoom,
  story: Story,
): Promise<TextBlock> {
  const blocks = await setStory(content, asideOf(story, { autoColor: room.color ?? BLACK }));
  const widestPt = Math.max(room.widthPt, story.section.columns[0].widthPt);
  const widthPt = room.isWrapped
    ? room.widthPt
    : Math.min(widestPt, contentWidthsOf(blocks).maxPt + SLACK_PT);
  const flowed = flowWhole(blocks, widthPt);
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

export async function drawWordObject(
  { markup, source }: WordObject,
  box: Box,
  story: Story,
  change?: TrackedChange,
): Promise<Drawn[]> {
  const { typesetter } = story.drawing;
  const host = {
    layOutTextBox: (content: XmlElement, room: TextBoxRoom) => layOutTextBox(content, room, story),
  };
  const items = await orElse(null, () =>
    markup === 'vml'
      ? drawVml(source, box, story)
      : drawObject(source, box, { ...story.drawing, host }),
  );
  if (items) return change ? [...items, markOfChange(change, box, story)] : items;
  typesetter.notes.leftOut('drawings that could not be read');
  return [labelledBox(typesetter, box, 'Drawing')];
}
