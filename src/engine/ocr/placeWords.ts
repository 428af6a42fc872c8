import type { ReadWord } from '@/domain/ocr';
import { type TextPoint, turnPoint } from '@/domain/pageText';
import type { PixelPoint, PixelQuad, RecognisedLine } from '@/domain/ports/recogniser';

import { withoutForbidden } from '../office/xml/escape';

// In heights of the line. Readers break a slanting line apart, so one that rises less is set level.
const MOST_LEVELLED_RISE = 0.4;
// A word without tall or hanging letters lies this far off the middle of a straight line.
const MOST_PLAIN_OFFSET = 0.22;

const toTenths = (value: number) => Math.round(value * 10) / 10;
const tidy = (text: string) => withoutForbidden(text.replace(/\s+/g, ' ')).trim();

function angleOf([topLeft, topRight, , bottomLeft]: TextPoint[]): number {
  const [runPt, risePt] = [topRight.xPt - topLeft.xPt, topRight.yPt - topLeft.yPt];
  const angleDeg = (Math.atan2(risePt, runPt) * 180) / Math.PI;
  const squareDeg = Math.round(angleDeg / 90) * 90;
  const driftPt = Math.abs(turnPoint({ xPt: runPt, yPt: risePt }, -squareDeg).yPt);
  const heightPt = Math.hypot(bottomLeft.xPt - topLeft.xPt, bottomLeft.yPt - topLeft.yPt);
  return toTenths((driftPt < heightPt * MOST_LEVELLED_RISE ? squareDeg : angleDeg) + 360) % 360;
}

/** A recognised line on the page. Its words share its height, and follow it where the paper curves. */
export function placeWords(line: RecognisedLine, toPage: (point: PixelPoint) => TextPoint) {
  const angleDeg = toTenths(angleOf(line.quad.map(toPage)));
  function measure(quad: PixelQuad) {
    const [a, b, c, d] = quad.map((point) => turnPoint(toPage(point), -angleDeg));
    return {
      leftPt: Math.min(a.xPt, b.xPt, c.xPt, d.xPt),
      rightPt: Math.max(a.xPt, b.xPt, c.xPt, d.xPt),
      middlePt: (a.yPt + b.yPt + c.yPt + d.yPt) / 4,
      heightPt: Math.max(1, Math.abs(c.yPt + d.yPt - a.yPt - b.yPt) / 2),
    };
  }

  const { middlePt, heightPt } = measure(line.quad);
  return line.words.flatMap((word): ReadWord[] => {
    const text = tidy(word.text);
    if (!text) return [];
    const box = measure(word.quad);
    const offPt = box.middlePt - middlePt;
    const curvePt = Math.sign(offPt) * Math.max(0, Math.abs(offPt) - heightPt * MOST_PLAIN_OFFSET);
    const corner = turnPoint({ xPt: box.leftPt, yPt: middlePt + curvePt - heightPt / 2 }, angleDeg);
    return [
      {
        text,
        leftPt: toTenths(corner.xPt),
        topPt: toTenths(corner.yPt),
        widthPt: toTenths(Math.max(0.5, box.rightPt - box.leftPt)),
        heightPt: toTenths(heightPt),
        angleDeg,
      },
    ];
  });
}
