import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import type { OpenPresentation, SlideEdit } from '@/domain/slides';
import { newPackage } from '@/engine/office/package/newPackage';
import { BLANK_PRESENTATION } from '@/engine/office/slides/edit/blank';
import { openPresentation } from '@/engine/office/slides/edit/openPresentation';
import { createTask } from '@/utils/task';

import { createDice } from '../../../../../dev/bench/corners/scenes/dice';
import { packagedFonts } from '../../../../../dev/standins/node/fonts';
import { createMemoryFiles, toText } from '../../../../support/memoryFiles';
import { zipOf } from '../../../../support/officeFiles';
import { changedParts, packageFaults, partsIn, partText } from '../../../../support/officePackages';

const TALK = new Uint8Array(readFileSync('dev/samples/files/pptx/talk.pptx'));
const CHART_SLIDE = 2;
const task = createTask();
const files = createMemoryFiles();

async function open(bytes: Uint8Array) {
  await files.write('data/in', bytes);
  return openPresentation({ files, fonts: packagedFonts }, 'data/in', task);
}

const bytesOf = (file: OpenPresentation) =>
  file.write('data/out', task).then(() => files.read('data/out'));
const textsOf = (file: OpenPresentation) =>
  Promise.all(file.slideIds().map((_, slide) => file.readTexts(slide, task)));
const typing = (slide: number, box: number, text: string): SlideEdit => ({
  kind: 'text',
  slide,
  box,
  changes: [{ start: 0, end: 0, text }],
});
const namesIn = (bytes: Uint8Array, pattern: RegExp) =>
  Object.keys(partsIn(bytes)).filter((name) => pattern.test(name));
const allText = (bytes: Uint8Array) => Object.values(partsIn(bytes)).map(toText).join();

async function edited(bytes: Uint8Array, ...edits: SlideEdit[]) {
  const file = await open(bytes);
  for (const edit of edits) await (await file.prepare(edit, task))?.apply(task);
  const saved = await bytesOf(file);
  expect(packageFaults(saved)).toEqual([]);
  return saved;
}

test('typing changes that slide’s part and no other, whatever is pasted', async () => {
  const saved = await edited(TALK, typing(1, 0, 'R&D\0\ud83d <b>\f'));
  expect(changedParts(TALK, saved)).toEqual(['ppt/slides/slide2.xml']);
  expect((await textsOf(await open(saved)))[1][0]).toMatch(/^R&D <b> \w/);
});

test('a duplicate has its own chart and notes, and deleting either slide leaves the other whole', async () => {
  const owned = /(chart|notesSlide)\d\.xml$/;
  const twice = await edited(TALK, { kind: 'duplicate', slide: CHART_SLIDE });
  expect(namesIn(twice, owned)).toHaveLength(namesIn(TALK, owned).length + 2);
  const original = await (await open(TALK)).show(CHART_SLIDE, task);

  for (const slide of [CHART_SLIDE, CHART_SLIDE + 1]) {
    const once = await edited(twice, { kind: 'delete', slide });
    expect(namesIn(once, owned)).toHaveLength(namesIn(TALK, owned).length);
    expect((await (await open(once)).show(CHART_SLIDE, task)).page).toEqual(original.page);
  }
});

test('a deleted slide leaves no text, section entry, link, show, title or thumbnail behind', async () => {
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const related = (name: string, ...links: string[][]) =>
    partText(TALK, name).replace(
      '</Rel',
      `${links.map(([kind, to]) => `<Relationship Id="${kind}" Type="${types}/${kind}" Target="${to}"/>`).join('')}</Rel`,
    );
  const presentation = partText(TALK, 'ppt/presentation.xml');
  const [, id, link] = [...presentation.matchAll(/<p:sldId id="(\d+)" r:id="(\w+)"/g)][CHART_SLIDE];
  const linked = zipOf({
    ...partsIn(TALK),
    '_rels/.rels': related(
      '_rels/.rels',
      ['extended-properties', 'app.xml'],
      ['thumbnail', 'cover.xml'],
    ),
    'app.xml': '<Properties><Slides>5</Slides><TitlesOfParts>quagga</TitlesOfParts></Properties>',
    'cover.xml': '<quagga/>',
    'ppt/presentation.xml': presentation.replace(
      '<p:extLst',
      `<p:custShowLst><p:sld r:id="${link}"/></p:custShowLst>$&`,
    ),
    'ppt/slides/slide1.xml': partText(TALK, 'ppt/slides/slide1.xml').replace(
      '</p:nvSpPr>',
      '<a:hlinkClick r:id="slide"/>$&',
    ),
    'ppt/slides/_rels/slide1.xml.rels': related('ppt/slides/_rels/slide1.xml.rels', [
      'slide',
      'slide3.xml',
    ]),
  });

  const saved = await edited(linked, typing(CHART_SLIDE, 0, 'quagga'), {
    kind: 'delete',
    slide: CHART_SLIDE,
  });
  expect(allText(saved)).not.toMatch(
    new RegExp(`quagga|lide3|chart1|sldId id="${id}"|hlinkClick r:id="slide"`),
  );
  expect(partText(saved, 'app.xml')).toContain('<Slides>4</Slides>');
});

const changing = (changes: Record<string, (xml: string) => string>) =>
  zipOf({
    ...partsIn(TALK),
    ...Object.fromEntries(
      Object.entries(changes).map(([name, change]) => [name, change(toText(partsIn(TALK)[name]))]),
    ),
  });

test('a deleted slide takes with it the title and links that it gave the file’s properties', async () => {
  const [[title]] = await textsOf(await open(TALK));
  const titled = changing({
    '_rels/.rels': (xml) =>
      xml.replace(
        '</Rel',
        '<Relationship Id="a" Type="a/core-properties" Target="core.xml"/><Relationship Id="b" Type="a/extended-properties" Target="app.xml"/>$&',
      ),
    'core.xml': () => `<core><title>${title}</title><subject>Kept</subject></core>`,
    'app.xml': () => '<Properties><HLinks>quagga</HLinks></Properties>',
  });
  expect(partText(await edited(titled, { kind: 'delete', slide: 1 }), 'core.xml')).toContain(title);
  const saved = await edited(titled, { kind: 'delete', slide: 0 });
  expect(partText(saved, 'core.xml')).toContain('<core><subject>Kept</subject></core>');
  expect(allText(saved)).not.toContain('quagga');

  const first = { kind: 'delete', slide: 0 } as const;
  expect(partText(await edited(titled, typing(0, 0, 'Draft\n'), first), 'core.xml')).not.toContain(
    title,
  );
  expect(
    partText(await edited(titled, { kind: 'duplicate', slide: 0 }, first), 'core.xml'),
  ).toContain(title);
});

test('a deleted slide leaves the log of changes, and its list of relationships loses its type', async () => {
  const entry = (id: string, author: string) =>
    `<sldChg><chgData name="${author}"/><sldMkLst><docMk/><sldMk sldId="${id}"/></sldMkLst></sldChg>`;
  const [first, second] = (await open(TALK)).slideIds();
  const logged = changing({
    '[Content_Types].xml': (xml) =>
      xml.replace(
        '</Types',
        '<Override PartName="/ppt/slides/_rels/slide1.xml.rels" ContentType="a/b"/>$&',
      ),
    'ppt/_rels/presentation.xml.rels': (xml) =>
      xml.replace('</Rel', '<Relationship Id="a" Type="a/changesInfo" Target="log.xml"/>$&'),
    'ppt/log.xml': () => `<chgInfo>${entry(first, 'quagga')}${entry(second, 'Kept')}</chgInfo>`,
  });
  const saved = await edited(logged, { kind: 'delete', slide: 0 });
  expect(partText(saved, 'ppt/log.xml')).toContain(`<chgInfo>${entry(second, 'Kept')}</chgInfo>`);
  expect(allText(saved)).not.toContain('/slide1.xml');
});

test('an animation follows its paragraph, and names none that is gone', async () => {
  const name = 'ppt/slides/slide2.xml';
  const body = (await textsOf(await open(TALK)))[1][1];
  const id = [...partText(TALK, name).matchAll(/<p:nvSpPr><p:cNvPr id="(\d+)"/g)][1][1];
  const target = `<p:spTgt spid="${id}"><p:txEl><p:pRg st="2" end="2"/></p:txEl></p:spTgt>`;
  const animated = changing({
    [name]: (xml) => xml.replace('</p:sld>', `<p:timing>${target}</p:timing>$&`),
  });
  expect(partText(await edited(animated, typing(1, 1, 'New\n')), name)).toContain('st="3" end="3"');
  const changes = [{ start: 0, end: body.length, text: 'Only this' }];
  const emptied = await edited(animated, { kind: 'text', slide: 1, box: 1, changes });
  expect(partText(emptied, name)).toContain('st="0" end="0"');
});

test('a new slide is sound where each list is typed by name, and DrawingML is declared in place', async () => {
  const lists = namesIn(TALK, /\.rels$/).map(
    (name) => `<Override PartName="/${name}" ContentType="a/b"/>`,
  );
  const inPlace = (xml: string) => {
    const [declaration] = / xmlns:a="[^"]*"/.exec(xml)!;
    return xml.replace(declaration, '').replace(/<a:\w+/g, `$&${declaration}`);
  };
  const odd = changing({
    '[Content_Types].xml': (xml) => xml.replace(/<Default Extension="rels"[^>]*>/, lists.join('')),
    'ppt/slideLayouts/slideLayout2.xml': inPlace,
  });
  const saved = await edited(odd, { kind: 'add', slide: 1 });
  expect(partText(saved, 'ppt/slides/slide6.xml')).toContain('<a:p xmlns:a=');
});

test('slides that share an id or have lost their part can be told apart and deleted', async () => {
  const broken = changing({
    'ppt/presentation.xml': (xml) =>
      xml.replace(/<p:sldId (id="\d+")[^>]*>/, '<p:sldId $1 r:id="gone"/>$&$&'),
  });
  expect(new Set((await open(broken)).slideIds()).size).toBe(7);
  const first = { kind: 'delete', slide: 0 } as const;
  expect(await textsOf(await open(await edited(broken, first, first)))).toEqual(
    await textsOf(await open(TALK)),
  );
});

test('a new presentation takes a title, and then a slide with a title and bullets', async () => {
  await (await newPackage(BLANK_PRESENTATION, task)).write(files, 'data/blank', task);
  const blank = await files.read('data/blank');
  const file = await open(
    await edited(blank, typing(0, 0, 'Plan'), { kind: 'add', slide: 0 }, typing(1, 1, 'One\nTwo')),
  );
  expect(await textsOf(file)).toEqual([
    ['Plan', ''],
    ['', 'One\nTwo'],
  ]);
  expect(JSON.stringify((await file.show(1, task)).page).match(/"text":"•"/g)).toHaveLength(2);
  await expect(edited(blank, { kind: 'delete', slide: 0 })).rejects.toMatchObject({
    code: 'cannotEdit',
  });
});

test('200 random edits keep the deck and its sections in order, and as many undos give the original', async () => {
  const dice = createDice(1);
  const file = await open(TALK);
  const expected = await textsOf(file);
  const steps = [];
  let [saved, since]: [Uint8Array, SlideEdit[]] = [TALK, []];

  while (steps.length < 200) {
    const [slide, to] = [0, 0].map(() => dice.count(0, expected.length - 1));
    const kind = dice.pick([
      'text',
      'move',
      'duplicate',
      expected.length > 1 ? 'delete' : 'text',
    ] as const);
    const edit = kind === 'text' ? typing(slide, 0, 'x\n') : { kind, slide, to };
    if (kind === 'text') expected[slide][0] = `x\n${expected[slide][0]}`;
    else if (kind === 'duplicate') expected.splice(slide, 0, [...expected[slide]]);
    else expected.splice(to, 0, ...expected.splice(slide, 1).filter(() => kind === 'move'));
    steps.push(await file.prepare(edit, task));
    await steps.at(-1)?.apply(task);
    if (since.push(edit) < 50) continue;

    // As a draft is played on the file of the last save.
    expect(await textsOf(await open(await edited(saved, ...since)))).toEqual(expected);
    [saved, since] = [await bytesOf(file), []];
    const inSections = [
      ...partText(saved, 'ppt/presentation.xml').matchAll(/<p14:sldId id="(\d+)"/g),
    ];
    expect(inSections.map(([, id]) => id)).toEqual(file.slideIds());
  }
  for (const step of steps.reverse()) await step?.revert(task);
  expect(changedParts(TALK, await bytesOf(file))).toEqual([]);
});

test('a slide’s bare number is not offered for typing', async () => {
  const { boxes } = await (await open(TALK)).show(CHART_SLIDE, task);
  expect(boxes.map(({ label }) => label)).toEqual(['Title']);
});
