import { expect, test } from 'vitest';

import { isSlideHidden } from '@/engine/office/slides/deck';
import { drawSlide } from '@/engine/office/slides/drawSlide';
import { createTask } from '@/utils/task';

import { NUMBER, ROLES } from '../../../../dev/samples/office/talk/design';
import { at, paragraph, run, shape } from '../../../../dev/samples/office/talk/markup';
import { SLIDES } from '../../../../dev/samples/office/talk/slides';
import { deckOf, newTypesetter, surveySlide } from '../../../support/drawnSlides';

const task = createTask();
const MASTER = 'ppt/slideMasters/slideMaster1.xml';

test('a placeholder takes its place, type and bullets from the layout and the master', async () => {
  const { words, paths, title } = await surveySlide(await deckOf(...SLIDES), 1);
  expect(title).toBe('Our busiest summer yet');
  expect(words[0]).toMatchObject({ x: 64, sizePt: 36, color: '#0f3d4c' });
  expect(words[1]).toMatchObject({ text: '•', x: 64, color: '#14707e' });
  expect(words.find(({ text }) => text.startsWith('Four'))).toMatchObject({ x: 112, sizePt: 20 });
  expect(words.at(-1)).toMatchObject({ text: '2', sizePt: 12 });
  expect(paths).toMatchObject([{ sides: [0, 48, 24, 48] }]);
});

test("a layout has its own background and colour map, and can hide the master's shapes", async () => {
  const { words, paths, background } = await surveySlide(await deckOf(...SLIDES));
  expect(background).toMatchObject({ fill: '#0f3d4c' });
  expect(words[0]).toMatchObject({ sizePt: 54, color: '#ffffff' });
  expect(paths).toHaveLength(3);
});

test("a shape's style wins over what its master's placeholder says", async () => {
  const style =
    '<p:style><a:fillRef idx="1"><a:schemeClr val="accent3"/></a:fillRef>' +
    '<a:fontRef idx="minor"><a:schemeClr val="lt1"/></a:fontRef></p:style>';
  const deck = await deckOf({
    objects: [shape({ role: ROLES.title, style, text: paragraph(run('Fog')) })],
  });
  const master = (await deck.parts.readText(MASTER, task)).replaceAll(
    '</a:prstGeom></p:spPr>',
    '</a:prstGeom><a:noFill/></p:spPr>',
  );
  const { paths, words } = await surveySlide({
    ...deck,
    parts: deck.parts.with({ [MASTER]: master }),
  });
  expect(paths[1]).toMatchObject({ fill: '#c8553d', sides: [64, 32, 832, 80] });
  expect(words).toMatchObject([{ color: '#ffffff', sizePt: 36 }]);
});

test('an empty placeholder shows its prompt only to an editor', async () => {
  const deck = await deckOf({ objects: [shape({ role: ROLES.title })] });
  expect((await surveySlide(deck)).words).toEqual([]);
  expect(await surveySlide(deck, 0, { showsPrompts: true })).toMatchObject({
    words: [{ text: 'Tap to add a title', sizePt: 36 }],
    texts: [{ placeholderType: 'title', prompt: 'Tap to add a title' }],
  });
});

test('a link can lead to the next slide', async () => {
  const text = paragraph(
    run('On', '', '<a:hlinkClick r:id="" action="ppaction://hlinkshowjump?jump=nextslide"/>'),
  );
  const { links } = await surveySlide(
    await deckOf({ objects: [shape({ look: at([0, 0, 90, 30]), text })] }, { objects: [] }),
  );
  expect(links).toEqual([{ anchor: 'ppt/slides/slide2.xml' }]);
});

test('a moved slide is drawn again only if it shows its number', async () => {
  const typesetter = newTypesetter();
  const deck = await deckOf({ objects: [] }, { objects: [NUMBER] });
  const moved = { ...deck, parts: deck.parts.with({}), slides: [...deck.slides].reverse() };
  expect(await drawSlide(deck, 0, typesetter, task)).toBe(
    await drawSlide(moved, 1, typesetter, task),
  );
  expect(await drawSlide(deck, 1, typesetter, task)).not.toBe(
    await drawSlide(moved, 0, typesetter, task),
  );
});

test('only its own flag hides a slide', async () => {
  const deck = await deckOf(
    { objects: [], attributes: 'show="0"' },
    { objects: [], attributes: 'showMasterSp="0"' },
  );
  expect([await isSlideHidden(deck, 0, task), await isSlideHidden(deck, 1, task)]).toEqual([
    true,
    false,
  ]);
});

test('a slide whose master is damaged keeps its words on the page, one below the other', async () => {
  const deck = await deckOf(...SLIDES);
  const { words, notes } = await surveySlide(
    { ...deck, parts: deck.parts.with({ [MASTER]: '<p:sldMaster><p:cSld>' }) },
    1,
  );
  expect(words.slice(0, 2).map(({ text }) => text)).toEqual([
    'Our busiest summer yet',
    'We carried ',
  ]);
  expect(words[1].y).toBeGreaterThan(words[0].y + 20);
  expect(notes).toEqual(['Left out: slide designs that cannot be read.']);
});
