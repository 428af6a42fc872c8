import type { Task } from '@/domain/task';

import type { OfficePackage } from '../../office/package/openPackage';
import { readWordContext } from '../../office/word/context';
import { readColor } from '../../office/word/format/paint';
import { cutXml } from '../../office/xml/cut';
import { damagedError, parseXml } from '../../office/xml/syntax';
import { child } from '../../office/xml/tree';
import type { Typesetter } from '../../typeset/typesetter';
import { createPageDrawer } from './pages/drawPages';
import { createHeaders } from './pages/headers';
import { paginate } from './pages/paginate';
import { createStory } from './set/createStory';
import { createPagedText } from './set/pagedText';
import { setBody } from './set/setBody';
import { onGround } from './set/story';

// Page numbers in the text are known only after a pass, and a longer one can move the pages again.
const MOST_PASSES = 4;

/** `onShare` is told how much of the text has been set. Draw the pages in their order. */
export async function layOutDocument(
  { parts, mainPart }: OfficePackage,
  typesetter: Typesetter,
  task: Task,
  onShare: (share: number) => void = () => {},
) {
  const context = await readWordContext(parts, mainPart, task);
  const body = await cutXml(await parts.readText(mainPart, task), 'body', task);
  if (!body) throw damagedError();
  const ground = child(parseXml(body.head + body.tail), 'background');
  const background = context.settings.showsBackground
    ? readColor(ground, 'color', context.themeLookup)
    : null;
  const story = onGround(await createStory(context, typesetter, task), background);
  const headersOf = createHeaders(story);

  let text = createPagedText();
  let sections = await setBody(body.pieces, story, text.paged, onShare);
  let pages = await paginate(sections, headersOf, story);
  for (let pass = 1; pass < MOST_PASSES; pass++) {
    const { landings } = pages[0].facts;
    const state = await text.correct(landings, task);
    if (state === 'right') break;
    if (state === 'stale') {
      text = createPagedText(landings);
      sections = await setBody(body.pieces, story, text.paged, () => {});
    }
    pages = await paginate(sections, headersOf, story);
  }
  return { pages, drawPage: createPageDrawer(headersOf, story, background) };
}
