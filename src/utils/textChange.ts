/** What stood from `start` up to `end` gives way to `text`. */
export interface TextChange {
  start: number;
  end: number;
  text: string;
}

const isSecondHalf = (text: string, at: number) => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/**
 * The one stretch in which two texts differ. Where repeated letters leave its place open, `caret`
 * settles it: typing and deleting both end at the caret, which is given in the new text.
 */
export function changeBetween(old: string, now: string, caret = now.length): TextChange {
  const most = Math.min(old.length, now.length);
  let [head, tail] = [0, 0];
  const growTail = (limit: number) => {
    while (tail < limit && old[old.length - 1 - tail] === now[now.length - 1 - tail]) tail++;
  };
  growTail(Math.min(most, now.length - caret));
  while (head < most - tail && old[head] === now[head]) head++;
  growTail(most - head);

  if (head > 0 && (isSecondHalf(old, head) || isSecondHalf(now, head))) head--;
  if (tail > 0 && isSecondHalf(now, now.length - tail)) tail--;
  return { start: head, end: old.length - tail, text: now.slice(head, now.length - tail) };
}
