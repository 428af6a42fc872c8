import type { Task } from '@/domain/task';

import type { OfficePackage } from '../../office/package/openPackage';
import { readWordContext } from '../../office/word/context';
import { readColor } from '../../office/word/format/paint';
import { cutXml } from '../../office/xml/cut';
import { damagedError, parseXml } from '../../office/xml/syntax';
import { child } from '../../office/xml/tree';
import type { Typesetter } from '../../typeset/typesetter';
import type { PageFacts } from './content';
import { createPageDrawer } from './pages/drawPages';
import { createHeaders } from './pages/headers';
import { paginate } from './pages/paginate';
import { createStory } from './set/createStory';
import { createPagedText } from './set/pageFields';
import { setBody } from './set/setBody';
import { onGround } from './set/story';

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

  const layOut = async (known: Map<number, PageFacts>, report: typeof onShare) => {
    const { paged, isRightFor } = createPagedText(known);
    const pages = await paginate(
      await setBody(body.pieces, story, paged, report),
      headersOf,
      story,
    );
    const found = new Map(
      pages.flatMap(({ references, facts }) =>
        references.map(({ index }) => [index, facts] as const),
      ),
    );
    return { pages, found, isRight: isRightFor(found) };
  };
  // Page numbers in the body, and footnotes numbered by the page, need a second pass.
  const first = await layOut(new Map(), onShare);
  const { pages } = first.isRight ? first : await layOut(first.found, () => {});
  return { pages, drawPage: createPageDrawer(headersOf, story, background) };
}
