import type { TextRange } from '@/domain/pageText';

import { unwrap } from './unwrap';

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

// In characters. A row shows about fifty, and the match has to be among them.
const MOST_BEFORE = 18;
const MOST_AFTER = 90;

const tidy = (text: string) => text.replace(/\s+/g, ' ');

/** The line of a match, cut to what a row of a list can show. */
export function excerptOf(text: string, { start, end }: TextRange): Excerpt {
  const lead = text.slice(Math.max(0, start - 4 * MOST_BEFORE), start);
  const before = Array.from(tidy(lead.slice(lead.lastIndexOf('\n') + 1)).trimStart());
  const kept = before.slice(-MOST_BEFORE).join('');
  const [after] = text.slice(end, end + MOST_AFTER).split('\n');
  return {
    before: before.length > MOST_BEFORE ? `…${kept.slice(kept.indexOf(' ') + 1)}` : kept,
    match: tidy(unwrap(text.slice(start, end))),
    after: tidy(after).replace(/[ \ud800-\udbff]$/, ''),
  };
}
