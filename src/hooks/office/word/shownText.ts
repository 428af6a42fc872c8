import { EMPHASES, type Emphasis, type ShownSpan, type TextLook } from '@/domain/word';
import type { TextChange } from '@/utils/textChange';

export const textOfSpans = (spans: ShownSpan[]) => spans.map(({ text }) => text).join('');

/** Each span with its place in the shown text, and where it starts in an edit's offsets. */
export function placed(spans: ShownSpan[]) {
  let [end, offset] = [0, 0];
  return spans.map((span) => ({
    span,
    start: end,
    end: (end += span.text.length),
    offset: (offset += span.length) - span.length,
  }));
}

/** Hidden text at that very place is left after the offset, or with `skipsHidden` before it. */
export function toOffset(spans: ShownSpan[], shown: number, skipsHidden = false): number {
  const found = placed(spans).find(({ end }) => (skipsHidden ? end > shown : end >= shown));
  if (!found) return spans.reduce((sum, { length }) => sum + length, 0);
  const { span, start, offset } = found;
  return offset + (span.kind === 'text' || shown === start ? shown - start : span.length);
}

export function toShown(spans: ShownSpan[], offset: number): number {
  const found = placed(spans).find((one) => one.offset + one.span.length > offset);
  return found
    ? Math.min(found.end, found.start + offset - found.offset)
    : textOfSpans(spans).length;
}

/** A change takes all of a note's number or a form's prompt, or none of it. */
export function widened(spans: ShownSpan[], change: TextChange): TextChange {
  const { text } = change;
  let { start, end } = change;
  const { length } = textOfSpans(spans);
  for (const one of placed(spans).filter(({ span }) => span.kind !== 'text')) {
    const isAtEdge = (end === 0 && one.start === 0) || (start === length && one.end === length);
    const isTypedOver = one.span.kind === 'prompt' && text !== '\n';
    if (!(start < one.end && end > one.start) && !(isAtEdge && isTypedOver)) continue;
    start = start < end || isTypedOver ? Math.min(start, one.start) : one.end;
    end = Math.max(end, one.end);
  }
  return { start, end, text };
}

function between(spans: ShownSpan[], from: number, to = Infinity): ShownSpan[] {
  return placed(spans).flatMap(({ span, start }) => {
    const text = span.text.slice(Math.max(0, from - start), Math.max(0, to - start));
    return text ? { ...span, text } : [];
  });
}

/** That of the selection's start, or else of the text before the caret. */
function lookAt(spans: ShownSpan[], start: number, end: number, whenEmpty: TextLook): TextLook {
  const nearest = [between(spans, start, end), between(spans, 0, start).reverse(), spans].flat();
  return nearest.find(({ kind, text }) => kind === 'text' && text)?.look ?? whenEmpty;
}

/** What is on in all of a selection, or at a caret. */
export function emphasisAt(spans: ShownSpan[], start: number, end: number, whenEmpty: TextLook) {
  const chosen = between(spans, start, end).filter(({ text }) => text.trim());
  const looks =
    chosen.length > 0 ? chosen.map(({ look }) => look) : [lookAt(spans, start, end, whenEmpty)];
  return Object.fromEntries(
    EMPHASES.map((name) => [name, looks.every((look) => look[name])]),
  ) as Required<Emphasis>;
}

/** How the paragraph will look, for the moment until the file has the change. */
export function withChange(
  spans: ShownSpan[],
  { start, end, text }: TextChange,
  emphasis: Emphasis & Partial<TextLook>,
  whenEmpty: TextLook,
): ShownSpan[] {
  const look = { ...lookAt(spans, start, end, whenEmpty), ...emphasis };
  const typed: ShownSpan[] = text ? [{ kind: 'text', text, length: text.length, look }] : [];
  return [...between(spans, 0, start), ...typed, ...between(spans, end)];
}

export const withGround = (spans: ShownSpan[], start: number, end: number, ground: string) => [
  ...between(spans, 0, start),
  ...between(spans, start, end).map((span) => ({ ...span, look: { ...span.look, ground } })),
  ...between(spans, end),
];

/** The same spans around another text of the same length. */
export const respelled = (spans: ShownSpan[], text: string): ShownSpan[] =>
  placed(spans).map(({ span, start, end }) => ({ ...span, text: text.slice(start, end) }));
