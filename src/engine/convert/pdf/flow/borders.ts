import type { PageBox, Shape } from '@/domain/pageContent';
import { encloses } from '@/utils/pageBoxes';

import type { Block, Paragraph } from '../blocks';
import { isNear } from '../measures';
import { borderOf, isLevel } from '../tables/lattice';

// The most that Word allows between a paragraph and its border.
const FARTHEST_PT = 31;
const SAME_END_PT = 7;

/** A rule under a paragraph becomes its border, so that it moves with the text. */
export function adoptRules(blocks: Block[], room: PageBox, loose: Set<Shape>) {
  const spans = (rule: Shape, { startPt, firstLinePt, endPt }: Paragraph) =>
    isNear(rule.leftPt, room.leftPt + startPt + Math.min(0, firstLinePt), SAME_END_PT) &&
    isNear(rule.rightPt, room.rightPt - endPt, SAME_END_PT);

  blocks.forEach((block, index) => {
    if (block.kind !== 'paragraph') return;
    const lowestPt = Math.min(
      block.bottomPt + FARTHEST_PT,
      (blocks[index + 1]?.topPt ?? room.bottomPt) + 1,
    );
    for (const rule of loose) {
      const isBelow = rule.topPt > block.bottomPt - block.linePt / 5 && rule.bottomPt < lowestPt;
      if (!isBelow || !isLevel(rule) || !spans(rule, block)) continue;
      const gapPt = Math.max(0, Math.floor(rule.topPt - block.bottomPt));
      block.ruleBelow = { ...borderOf(rule), gapPt };
      block.bottomPt += gapPt + block.ruleBelow.widthPt;
      // A bevelled rule is drawn in several parts.
      for (const part of loose) if (encloses(rule, part, 1)) loose.delete(part);
      return;
    }
  });
}
