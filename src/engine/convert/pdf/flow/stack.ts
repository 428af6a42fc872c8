import { sumOf } from '@/utils/numbers';

import { type Block, HAIRLINE_PT, TWIPS_PER_PT } from '../blocks';

// Lines that are pressed closer than this lose the tops of their letters.
const TIGHTEST_SHARE = 0.75;

const toTwip = (lengthPt: number) => Math.round(lengthPt * TWIPS_PER_PT) / TWIPS_PER_PT;

function heightOf(block: Block) {
  if (block.kind !== 'paragraph') return block.bottomPt - block.topPt;
  const { ruleBelow, linePt, lineCount } = block;
  return linePt * lineCount + (ruleBelow ? ruleBelow.gapPt + ruleBelow.widthPt : 0);
}

/** Takes what overflows from the gaps, and then from the lines. */
function squeeze(blocks: Block[], excessPt: number) {
  const gapsPt = sumOf(blocks, ({ beforePt }) => beforePt);
  for (const block of blocks) block.beforePt *= gapsPt > excessPt ? 1 - excessPt / gapsPt : 0;
  if (gapsPt >= excessPt) return;
  const paragraphs = blocks.filter((block) => block.kind === 'paragraph');
  const share = Math.max(TIGHTEST_SHARE, 1 - (excessPt - gapsPt) / sumOf(paragraphs, heightOf));
  for (const paragraph of paragraphs) paragraph.linePt *= share;
}

/**
 * Sets the gap above each block so that it lands where it was, and gives where the last ends. A
 * block that has to start too low is made up for by the next gap.
 */
export function stack(blocks: Block[], topPt: number, bottomPt: number): number {
  let reachedPt = topPt;
  blocks.forEach((block, index) => {
    if (block.kind === 'paragraph') block.linePt = toTwip(block.linePt);
    const isSecondTable = block.kind === 'table' && blocks[index - 1]?.kind === 'table';
    block.beforePt = toTwip(Math.max(isSecondTable ? HAIRLINE_PT : 0, block.topPt - reachedPt));
    reachedPt += block.beforePt + heightOf(block);
    // Word needs a paragraph after a table.
    if (block.kind === 'table' && !blocks[index + 1]) reachedPt += HAIRLINE_PT;
  });
  if (reachedPt <= bottomPt) return reachedPt;
  const totalOf = () => sumOf(blocks, (block) => block.beforePt + heightOf(block));
  const unsqueezedPt = totalOf();
  squeeze(blocks, reachedPt - bottomPt);
  return reachedPt - unsqueezedPt + totalOf();
}
