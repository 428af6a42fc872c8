import { describe, expect, test } from 'vitest';

import { createDrawingContext } from '@/engine/office/drawingMl/context';
import { drawObject } from '@/engine/office/drawingMl/drawObject';
import { parseXml } from '@/engine/office/xml/syntax';
import { createTask } from '@/utils/task';

import { CHART } from '../../../../dev/samples/office/talk/chart';
import { partOf } from '../../../../dev/samples/office/talk/deckParts';
import {
  at,
  emu,
  graphicFrame,
  offsetAndSize,
  paragraph,
  type Place,
  run,
  shape,
  solid,
} from '../../../../dev/samples/office/talk/markup';
import {
  deckOf,
  drawAlone,
  newTypesetter,
  survey,
  withoutFonts,
} from '../../../support/drawnSlides';

const PLACE: Place = [100, 100, 200, 100];
const IMAGE = { name: 'ppt/media/image1.png', contentType: 'image/png', content: Uint8Array.of(7) };
const block = (place: Place, turn = '', more = '') =>
  shape({ look: at(place, 'rect', turn) + solid('accent1') + more, text: paragraph(run('A')) });
const picture = (fill: string) =>
  `<p:pic><p:blipFill>${fill}</p:blipFill><p:spPr>${at(PLACE)}</p:spPr></p:pic>`;
const group = (turn: string, member: string) =>
  `<p:grpSp><p:grpSpPr><a:xfrm ${turn}>${offsetAndSize(PLACE)}${offsetAndSize([0, 0, 100, 100], 'chOff', 'chExt')}</a:xfrm>` +
  `${solid('accent2')}</p:grpSpPr>${member}</p:grpSp>`;

describe('a group', () => {
  test('stretches its members, but not their text', async () => {
    const { paths, words } = await drawAlone([group('', block([50, 0, 50, 50]))]);
    expect(paths[0].sides).toEqual([200, 100, 100, 50]);
    expect(words[0].onPage.slice(0, 4)).toEqual([1, 0, 0, 1]);
  });

  test('stretches a member that lies on its side along the right axis', async () => {
    const { paths } = await drawAlone([group('', block([30, 40, 40, 20], 'rot="5400000"'))]);
    expect(paths[0].sides).toEqual([180, 130, 40, 40]);
  });

  test('flips its members without mirroring their text', async () => {
    const { words, texts } = await drawAlone([
      group('flipH="1"', block([0, 0, 50, 100], 'rot="600000"')),
    ]);
    expect(words).toMatchObject([{ degrees: -10, isMirrored: false }]);
    expect(texts[0].corners.every(([x]) => x > 190)).toBe(true);
  });

  test('lends its fill', async () => {
    const { paths } = await drawAlone([group('', shape({ look: `${at(PLACE)}<a:grpFill/>` }))]);
    expect(paths).toMatchObject([{ fill: '#e8a33d' }]);
  });
});

test("a flipped connector's arrowhead is at its far end, and the line stops inside it", async () => {
  const outline = `<a:ln w="${emu(4)}">${solid('tx1')}<a:tailEnd type="triangle"/></a:ln>`;
  const { paths } = await drawAlone([
    `<p:cxnSp><p:spPr>${at([100, 50, 200, 0], 'line', 'flipH="1"')}${outline}</p:spPr></p:cxnSp>`,
  ]);
  expect(paths).toMatchObject([{ sides: [110.8, 50, 189.2, 0] }, { sides: [100, 44, 12, 12] }]);
});

test('a shadow lies behind its shape, in the direction given', async () => {
  const shadow = `<a:effectLst><a:outerShdw dist="${emu(5)}" dir="5400000"><a:prstClr val="gray"/></a:outerShdw></a:effectLst>`;
  const { paths } = await drawAlone([block(PLACE, '', shadow)]);
  expect(paths).toMatchObject([{ fill: '#808080', sides: [100, 105, 200, 100] }, { sides: PLACE }]);
});

test('a hidden object is not drawn', async () => {
  expect(await drawAlone([block(PLACE).replace('name=', 'hidden="1" $&')])).toMatchObject({
    paths: [],
    words: [],
  });
});

test('a picture keeps its crop and its own bytes', async () => {
  const { pictures } = await drawAlone(
    [picture('<a:blip r:embed="rId2"/><a:srcRect l="25000"/>')],
    [['image', IMAGE]],
  );
  expect(pictures).toMatchObject([{ sides: PLACE, crop: { left: 0.25, right: 0 } }]);
  expect(await pictures[0].picture.read()).toEqual(IMAGE.content);
});

test("an embedded object shows its fallback's preview", async () => {
  const object =
    '<mc:AlternateContent><mc:Choice Requires="v"><p:oleObj/></mc:Choice>' +
    `<mc:Fallback><p:oleObj>${picture('<a:blip r:embed="rId2"/>')}</p:oleObj></mc:Fallback></mc:AlternateContent>`;
  const { pictures } = await drawAlone(
    [graphicFrame('ole', [5, 5, 50, 50], object)],
    [['image', IMAGE]],
  );
  expect(pictures).toMatchObject([{ sides: [5, 5, 50, 50] }]);
});

test.each([
  ['Chart', graphicFrame('chart', PLACE, '<c:chart r:id="rId9"/>'), 'charts that cannot be drawn'],
  [
    'Diagram',
    graphicFrame('diagram', PLACE, '<dgm:relIds r:dm="rId9"/>'),
    'diagrams that cannot be drawn',
  ],
  ['Object', graphicFrame('model', PLACE, '<am3d:model3d/>'), 'objects that cannot be drawn'],
  ['Picture', picture('<a:blip r:embed="rId9"/>'), 'pictures that cannot be read'],
])(
  'what cannot be read becomes a box labelled %s, and the rest is drawn',
  async (label, object, note) => {
    const { words, notes } = await drawAlone([object, block(PLACE)]);
    expect(words.map(({ text }) => text)).toEqual([label, 'A']);
    expect(notes).toEqual([`Left out: ${note}.`]);
  },
);

test('a shape that was drawn on a chart lies on it', async () => {
  const anchor = `<relSizeAnchor><from><x>0.5</x><y>0</y></from><to><x>1</x><y>0.25</y></to>${block(PLACE)}</relSizeAnchor>`;
  const shapes = partOf(
    'drawings/drawing1',
    'drawingml.chartshapes',
    `<userShapes>${anchor}</userShapes>`,
  );
  const chart = partOf('charts/chart1', 'drawingml.chart', CHART, [
    ['chartUserShapes', shapes.name],
  ]);
  const { paths } = await drawAlone(
    [graphicFrame('chart', PLACE, '<c:chart r:id="rId2"/>')],
    [
      ['chart', chart],
      ['other', shapes],
    ],
  );
  expect(paths.at(-1)?.sides).toEqual([200, 100, 100, 25]);
});

describe('a diagram', () => {
  const frame = graphicFrame('diagram', PLACE, '<dgm:relIds r:dm="rId2"/>');
  const point = (id: string) => `<pt modelId="${id}"><t>${paragraph(run(id))}</t></pt>`;
  const link = (from: string, to: string, order = 0) =>
    `<cxn srcId="${from}" destId="${to}" srcOrd="${order}"/>`;
  const data = partOf(
    'diagrams/data1',
    'drawingml.diagramData',
    `<dataModel><ptLst><pt modelId="0" type="doc"/>${['second', 'first', 'detail'].map(point).join('')}</ptLst>` +
      `<cxnLst>${link('0', 'second', 1)}${link('0', 'first')}${link('first', 'detail')}${link('detail', 'first')}</cxnLst>` +
      '<dsp:dataModelExt relId="rId3"/></dataModel>',
  );

  test('is drawn from its stored shapes, which the editor is not offered', async () => {
    const stored = partOf(
      'diagrams/drawing1',
      'drawing',
      `<drawing><spTree>${block([10, 10, 50, 50])}</spTree></drawing>`,
    );
    const drawn = await drawAlone(
      [frame],
      [
        ['diagramData', data],
        ['diagramDrawing', stored],
      ],
    );
    expect(drawn).toMatchObject({ paths: [{ sides: [110, 110, 50, 50] }], texts: [], notes: [] });
  });

  test('without them keeps its words, in order', async () => {
    const { words, notes } = await drawAlone([frame], [['diagramData', data]]);
    expect(words.map(({ text }) => text)).toEqual(['first', '•', 'detail', 'second']);
    expect(notes).toHaveLength(1);
  });
});

test.each([
  ['is centred where it fits', 20, 60, []],
  ['is made smaller where it nearly fits', 120, 100, []],
  ['is cut off where it is far too long', 400, 400, ['Left out: text that does not fit its box.']],
])("the text of Word's box %s", async (_, heightPt, y, notes) => {
  const typesetter = newTypesetter();
  const items = typesetter.label(
    'last',
    { family: 'Calibri', sizePt: 10 },
    { xPt: 0, baselinePt: heightPt },
  );
  const context = await createDrawingContext(await deckOf(), typesetter, createTask(), {
    layOutTextBox: () => ({ items, heightPt }),
  });
  const inline = parseXml(
    '<inline><graphic><graphicData><wsp><spPr/><txbx><txbxContent/></txbx>' +
      '<bodyPr tIns="0" bIns="0" anchor="ctr"/></wsp></graphicData></graphic></inline>',
  );
  const drawn = await drawObject(
    inline,
    { leftPt: 0, topPt: 0, widthPt: 200, heightPt: 100 },
    context,
  );
  expect(survey(drawn).words).toMatchObject([{ y }]);
  expect(withoutFonts(typesetter.notes.list())).toEqual(notes);
});
