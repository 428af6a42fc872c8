interface Box {
  leftPt: number;
  topPt: number;
  rightPt: number;
  bottomPt: number;
}

export const widthOf = (box: Box) => box.rightPt - box.leftPt;
export const heightOf = (box: Box) => box.bottomPt - box.topPt;
export const middleOf = (box: Box) => (box.leftPt + box.rightPt) / 2;
export const levelOf = (box: Box) => (box.topPt + box.bottomPt) / 2;
export const areaOf = (box: Box) => Math.max(0, widthOf(box)) * Math.max(0, heightOf(box));

/** Below zero, it is the gap between them. */
export const sharedWidth = (a: Box, b: Box) =>
  Math.min(a.rightPt, b.rightPt) - Math.max(a.leftPt, b.leftPt);

export const sharedHeight = (a: Box, b: Box) =>
  Math.min(a.bottomPt, b.bottomPt) - Math.max(a.topPt, b.topPt);

/** With a reach below zero, they must overlap by that much. */
export const touches = (a: Box, b: Box, reachPt = 0) =>
  a.topPt <= b.bottomPt + reachPt &&
  b.topPt <= a.bottomPt + reachPt &&
  a.leftPt <= b.rightPt + reachPt &&
  b.leftPt <= a.rightPt + reachPt;

export const encloses = (outer: Box, inner: Box, slackPt = 0) =>
  inner.topPt >= outer.topPt - slackPt &&
  inner.bottomPt <= outer.bottomPt + slackPt &&
  inner.leftPt >= outer.leftPt - slackPt &&
  inner.rightPt <= outer.rightPt + slackPt;

export function holdsMiddle(outer: Box, inner: Box) {
  const levelPt = (inner.topPt + inner.bottomPt) / 2;
  if (levelPt < outer.topPt || levelPt >= outer.bottomPt) return false;
  const middlePt = (inner.leftPt + inner.rightPt) / 2;
  return middlePt >= outer.leftPt && middlePt < outer.rightPt;
}

/** Inside out where they do not meet. */
export const overlapOf = (a: Box, b: Box): Box => ({
  leftPt: Math.max(a.leftPt, b.leftPt),
  topPt: Math.max(a.topPt, b.topPt),
  rightPt: Math.min(a.rightPt, b.rightPt),
  bottomPt: Math.min(a.bottomPt, b.bottomPt),
});

export function boundsOf(boxes: readonly Box[]): Box {
  const bounds = { leftPt: Infinity, topPt: Infinity, rightPt: -Infinity, bottomPt: -Infinity };
  for (let index = 0; index < boxes.length; index++) {
    const box = boxes[index];
    if (box.leftPt < bounds.leftPt) bounds.leftPt = box.leftPt;
    if (box.topPt < bounds.topPt) bounds.topPt = box.topPt;
    if (box.rightPt > bounds.rightPt) bounds.rightPt = box.rightPt;
    if (box.bottomPt > bounds.bottomPt) bounds.bottomPt = box.bottomPt;
  }
  return bounds;
}

export const grown = (box: Box, acrossPt: number, downPt = acrossPt): Box => ({
  leftPt: box.leftPt - acrossPt,
  topPt: box.topPt - downPt,
  rightPt: box.rightPt + acrossPt,
  bottomPt: box.bottomPt + downPt,
});

export const boxOfPage = (page: { widthPt: number; heightPt: number }): Box => ({
  leftPt: 0,
  topPt: 0,
  rightPt: page.widthPt,
  bottomPt: page.heightPt,
});

export const scaled = (box: Box, factor: number): Box => ({
  leftPt: box.leftPt * factor,
  topPt: box.topPt * factor,
  rightPt: box.rightPt * factor,
  bottomPt: box.bottomPt * factor,
});
