import { fault, shown, SLACK } from './elements';

// A name may end in an ellipsis, but with fewer letters than this it tells nothing.
const LEAST_LETTERS = 7;
// Longer than any word of the app's own. A file's name may have to break anywhere.
const WORDS = /(?<![\p{L}\d_])\p{L}{2,14}(?![\p{L}\d_])/gu;
// Beyond this it is a document's text, and not a label or a message.
const LONGEST_MESSAGE = 400;

function countLines(node: Node, start: number, end: number) {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return new Set([...range.getClientRects()].flatMap(({ width, top }) => (width ? top : []))).size;
}

const AXES = [
  { overflow: 'overflowX', start: 'left', end: 'right' },
  { overflow: 'overflowY', start: 'top', end: 'bottom' },
] as const;

/** Whether it reaches out of its control, a clipping box or the screen, and no scrolling shows it. */
const sticksOut = (text: HTMLElement) =>
  AXES.some(({ overflow, start, end }) => {
    const box = text.getBoundingClientRect();
    for (let frame = text.parentElement; frame; frame = frame.parentElement) {
      const handling = getComputedStyle(frame)[overflow];
      // Pages are moved by a gesture.
      if (handling === 'auto' || handling === 'scroll' || frame.role === 'document') return false;
      if (handling === 'visible' && !frame.role && frame.id !== 'root') continue;
      const room = frame.getBoundingClientRect();
      if (box[start] < room[start] - SLACK || box[end] > room[end] + SLACK) return true;
    }
    return false;
  });

function isCutShort(text: HTMLElement) {
  if (text.scrollWidth <= text.clientWidth) return false;
  return (text.textContent.length * text.clientWidth) / text.scrollWidth < LEAST_LETTERS;
}

const breaksAWord = ({ childNodes }: HTMLElement) =>
  [...childNodes].some(
    (node) =>
      node instanceof Text &&
      [...node.data.matchAll(WORDS)].some(
        ({ 0: word, index }) => countLines(node, index, index + word.length) > 1,
      ),
  );

export const textFaults = () =>
  shown('[dir]:not(input, textarea, span)')
    .filter(({ textContent }) => textContent.trim() && textContent.length < LONGEST_MESSAGE)
    .flatMap((text) => {
      if (sticksOut(text)) return fault(text, 'is clipped, or overflows');
      if (isCutShort(text)) return fault(text, 'is cut too short to read');
      return breaksAWord(text) ? fault(text, 'breaks inside a word') : [];
    });
