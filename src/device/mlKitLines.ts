import type { TextElement, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';

import {
  type PixelPoint,
  type PixelQuad,
  type RecognisedLine,
  uprightQuad,
} from '@/domain/ports/recogniser';

// For a line with no box at all: about 10 points at the 300 dpi that pages are read at.
const GUESSED_LINE_PX = 42;
const GUESSED_LETTER_PX = 20;

function quadOf({ cornerPoints, frame }: TextElement): PixelQuad | undefined {
  if (cornerPoints?.length === 4) {
    const [a, b, c, d] = cornerPoints.map(({ x, y }): PixelPoint => [x, y]);
    return [a, b, c, d];
  }
  return (
    frame && uprightQuad(frame.left, frame.top, frame.left + frame.width, frame.top + frame.height)
  );
}

const between = ([x, y]: PixelPoint, [toX, toY]: PixelPoint, share: number): PixelPoint => [
  x + (toX - x) * share,
  y + (toY - y) * share,
];

const cutAlong = ([a, b, c, d]: PixelQuad, from: number, to: number): PixelQuad => [
  between(a, b, from),
  between(a, b, to),
  between(d, c, to),
  between(d, c, from),
];

function cutDown([a, b, c, d]: PixelQuad, from: number, to: number): PixelQuad {
  const [topLeft, bottomLeft, bottomRight, topRight] = cutAlong([a, d, c, b], from, to);
  return [topLeft, topRight, bottomRight, bottomLeft];
}

function spanOf(elements: TextElement[]): PixelQuad | undefined {
  const [first, last] = [elements.at(0), elements.at(-1)].map((end) => end && quadOf(end));
  return first && last && [first[0], last[1], last[2], first[3]];
}

function lineUnder(above: RecognisedLine | undefined, text: string): PixelQuad {
  const [left, top] = above?.quad[3] ?? [0, 0];
  return uprightQuad(left, top, left + text.length * GUESSED_LETTER_PX, top + GUESSED_LINE_PX);
}

/** A word without a box takes the share of its line that its letters do. */
function wordsOf(elements: TextElement[], line: PixelQuad): RecognisedLine['words'] {
  const { length } = elements.map(({ text }) => text).join(' ');
  let start = 0;
  return elements.map((element) => {
    const { text } = element;
    const quad = quadOf(element) ?? cutAlong(line, start / length, (start + text.length) / length);
    start += text.length + 1;
    return { text, quad };
  });
}

/** The wrapper leaves out any box that ML Kit does not give. No text is lost for want of one. */
export function linesOf({ blocks }: TextRecognitionResult): RecognisedLine[] {
  const lines: RecognisedLine[] = [];
  for (const block of blocks) {
    const whole = quadOf(block);
    block.lines.forEach((line, index, { length }) => {
      const bare = (line.text.match(/\S+/g) ?? []).map((text) => ({ text }));
      const elements = line.elements.length > 0 ? line.elements : bare;
      const quad =
        quadOf(line) ??
        spanOf(elements) ??
        (whole && cutDown(whole, index / length, (index + 1) / length)) ??
        lineUnder(lines.at(-1), line.text);
      if (elements.length > 0) lines.push({ quad, words: wordsOf(elements, quad) });
    });
  }
  return lines;
}
