// What paragraphs do to each other: shared frames, shared borders, and the space between them.
import type { Frame } from '../../../office/word/format/frame';
import { NO_LIST, type ParagraphFormat } from '../../../office/word/format/paragraph';
import type { SetBlock, SetParagraph } from '../content';
import type { Story } from './story';

// What Word gives for automatic spacing, and what it gave before it followed browsers.
const AUTO_SPACING_PT = 14;
const OLD_AUTO_SPACING_PT = 5;

const areEqual = (one: unknown, other: unknown) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

const hasGround = ({ shading, borders }: ParagraphFormat) =>
  shading !== null || Object.values(borders).some(({ widthPt }) => widthPt > 0);

const shareGround = (one: ParagraphFormat, other: ParagraphFormat) =>
  hasGround(one) &&
  hasGround(other) &&
  one.startIndentPt + Math.min(0, one.firstLinePt) ===
    other.startIndentPt + Math.min(0, other.firstLinePt) &&
  one.endIndentPt === other.endIndentPt &&
  areEqual(one.borders, other.borders);

function settlePair(upper: SetParagraph, lower: SetParagraph, addsSpacing: boolean) {
  const [above, below] = [upper.format, lower.format];
  const isSameStyle = upper.styleId === lower.styleId;
  const isSameList = above.listId !== NO_LIST && above.listId === below.listId;
  if ((isSameStyle && above.isContextual) || (isSameList && above.isAutoAfter)) above.afterPt = 0;
  if ((isSameStyle && below.isContextual) || (isSameList && below.isAutoBefore)) below.beforePt = 0;
  if (addsSpacing && !below.startsPage) below.beforePt += above.afterPt;
  upper.joinsNext = lower.joinsPrevious = shareGround(above, below);
}

function settleSpacing(blocks: SetBlock[], { context, place }: Story) {
  const { addsSpacing } = context.settings;
  const autoPt = addsSpacing ? OLD_AUTO_SPACING_PT : AUTO_SPACING_PT;
  blocks.forEach((block, index) => {
    if (block.kind !== 'paragraph') return;
    const { format } = block;
    if (format.isAutoBefore) format.beforePt = index === 0 ? 0 : autoPt;
    if (format.isAutoAfter)
      format.afterPt = place === 'cell' && index === blocks.length - 1 ? 0 : autoPt;
    const previous: SetBlock | undefined = blocks[index - 1];
    if (previous?.kind === 'paragraph') settlePair(previous, block, addsSpacing);
  });
}

/** Word cancels a style's frame by writing one that says nothing of where it lies. */
const isReal = ({
  xPt,
  yPt,
  xAlign,
  yAlign = 'inline',
  widthPt,
  dropCap = 'none',
}: Partial<Frame>) =>
  Boolean(xPt || yPt || xAlign || widthPt) || yAlign !== 'inline' || dropCap !== 'none';

function gatherFrames(blocks: SetBlock[]): SetBlock[] {
  const gathered: SetBlock[] = [];
  for (const block of blocks) {
    const frame = block.kind === 'paragraph' && block.format.frame;
    const last: SetBlock | undefined = gathered[gathered.length - 1];
    if (!frame || !isReal(frame)) gathered.push(block);
    else if (last?.kind === 'frame' && areEqual(last.frame, frame)) last.blocks.push(block);
    else gathered.push({ kind: 'frame', frame, blocks: [block] });
  }
  return gathered;
}

export function settleNeighbours(blocks: SetBlock[], story: Story): SetBlock[] {
  const gathered = story.place === 'cell' ? blocks : gatherFrames(blocks);
  settleSpacing(gathered, story);
  for (const block of gathered) if (block.kind === 'frame') settleSpacing(block.blocks, story);
  return gathered;
}
