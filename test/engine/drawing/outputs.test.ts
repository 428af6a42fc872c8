import UTIF from 'utif2';
import { expect, it } from 'vitest';

import type { Drawn, Fill, Picture } from '@/domain/drawing';
import { compose, rotation, scaling } from '@/engine/drawing/matrix';
import { fileOfDib, splitDib } from '@/engine/drawing/metafile/dib';
import { drawnPageToJpeg } from '@/engine/drawing/paint/drawnPageToJpeg';
import { ellipsePath, joinPaths, linePath, rectPath } from '@/engine/drawing/paths';

import {
  boxOf,
  flow,
  openDrawing,
  pageOf,
  pictureOf,
  roughColorAt,
  worstDifference,
} from '../../support/drawings';
import { RED_OVER_BLUE_DIB } from '../../support/metafiles';
import { cameraJpeg, decodeJpeg, makeJpeg } from '../../support/pictures';
import { makePng } from '../../support/pngs';

const PAGE = boxOf(0, 0, 200, 100);
const [RED, BLUE] = ['#ff0000', '#0000ff'];
const filled = (fill: Fill, path = rectPath(PAGE)): Drawn => ({ kind: 'path', path, fill });
const stopsTo = (color: string) => [
  { offset: 0.25, color: RED },
  { offset: 0.75, color },
];
const shown = (picture: Picture): Drawn => ({ kind: 'picture', picture, box: PAGE });
const redThenBlue = () => pictureOf(makeJpeg(64, 32, (x) => (x < 32 ? [255, 0, 0] : [0, 0, 255])));
const redThenClear = Uint8Array.from(
  { length: 4 * 64 },
  (_, at) => [255, 0, 0, at < 128 ? 255 : 0][at % 4],
);

/** Each with the colours that it must show at 20, 90 and 180 pt along the page's middle. */
const SCENES: Record<string, [Drawn[], string]> = {
  'a gradient': [
    [filled({ kind: 'linear', from: [0, 0], to: [180, 0], stops: stopsTo(BLUE) })],
    '400 202 004',
  ],
  'a gradient that fades away': [
    [
      filled('#00ff00'),
      filled({ kind: 'linear', from: [0, 0], to: [180, 0], stops: stopsTo('#ff000000') }),
    ],
    '400 220 040',
  ],
  'a radial gradient': [
    [filled({ kind: 'radial', center: [100, 50], radii: [90, 30], stops: stopsTo(BLUE) })],
    '004 400 004',
  ],
  'a pattern': [
    [
      filled(
        { kind: 'pattern', rows: Array(8).fill(0xfc), color: '#000000', background: '#808080' },
        rectPath(boxOf(0, 0, 60, 100)),
      ),
    ],
    '000 444 444',
  ],
  'a hole and a half-clear dashed line': [
    [
      {
        kind: 'path',
        path: joinPaths([rectPath(PAGE), rectPath(boxOf(70, 20, 60, 60))]),
        fill: RED,
        isEvenOdd: true,
      },
      {
        kind: 'path',
        path: linePath(0, 50, 200, 50),
        stroke: { color: '#0000ff80', widthPt: 20, dashPt: [110] },
      },
    ],
    '202 224 400',
  ],
  'a turned, clipped and faded group': [
    [
      {
        kind: 'group',
        matrix: compose(scaling(0.5, 1), rotation(180, [100, 50])),
        clip: ellipsePath(PAGE),
        alpha: 0.5,
        items: [filled(BLUE, rectPath(boxOf(0, 0, 900, 100)))],
      },
    ],
    '444 444 224',
  ],
  'a cropped JPEG': [
    [
      {
        kind: 'picture',
        picture: redThenBlue(),
        box: PAGE,
        crop: { left: 0.3, top: 0, right: -0.3, bottom: 0 },
      },
    ],
    '400 004 444',
  ],
  'a tiled picture': [
    [filled({ kind: 'picture', picture: redThenBlue(), box: boxOf(0, 0, 110, 30), isTiled: true })],
    '400 004 004',
  ],
  'a picture with a clear colour and swapped channels': [
    [
      shown({
        ...redThenBlue(),
        clearColor: RED,
        colorMatrix: [0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0],
      }),
    ],
    '444 444 040',
  ],
  'a transparent PNG': [
    [
      filled(BLUE),
      shown(
        pictureOf(
          makePng({ type: 'colourAlpha', samplesAt: (x) => [255, 0, 0, x < 32 ? 255 : 0] }),
        ),
      ),
    ],
    '400 400 004',
  ],
  'a TIFF': [
    [filled(BLUE), shown(pictureOf(new Uint8Array(UTIF.encodeImage(redThenClear, 64, 1))))],
    '400 400 004',
  ],
  'a BMP': [
    [
      {
        kind: 'picture',
        picture: pictureOf(fileOfDib(splitDib(RED_OVER_BLUE_DIB))),
        box: boxOf(0, 0, 120, 900),
      },
    ],
    '400 400 444',
  ],
};

it.each(Object.keys(SCENES))('Skia and the PDF both show %s', async (name) => {
  const [items, colors] = SCENES[name];
  const { painted, printed } = await (await openDrawing()).render(pageOf(items));

  for (const pixels of [painted, printed]) {
    expect([20, 90, 180].map((xPt) => roughColorAt(pixels, xPt, 50)).join(' ')).toBe(colors);
  }
  expect(worstDifference(painted, printed)).toBeLessThan(32);
});

it('Skia and the PDF put every glyph in the same place', async () => {
  const { typesetter, render } = await openDrawing();
  const style = { family: 'Georgia', sizePt: 17, isKerned: true };
  const spans = [
    { text: 'AVATAR To ', style },
    { text: 'spaced ', style: { ...style, letterSpacingPt: 3, underline: 'wavy' as const } },
    { text: 'بِسم שלום क्षत्रिय ✓ and the rest', style: { ...style, isBold: true, isItalic: true } },
  ];
  const paragraph = typesetter.paragraph(spans, { emptyStyle: style });
  const at = (leftPt: number) =>
    render(pageOf(flow(paragraph, boxOf(leftPt, 5, 190, 90), 'justify')));

  const [here, moved] = [await at(5), await at(6.5)];

  expect(worstDifference(here.painted, here.printed)).toBeLessThan(25);
  expect(worstDifference(here.painted, moved.printed)).toBeGreaterThan(35);
});

it('a photo is shown as it is stored, since Office turns it in the document', async () => {
  const { render } = await openDrawing();
  const { painted, printed } = await render(
    pageOf([shown(pictureOf(cameraJpeg({ orientation: 3 })))]),
  );

  expect([painted, printed].map((pixels) => roughColorAt(pixels, 180, 90))).toEqual(['300', '300']);
});

it('pictures of two documents that share a key are told apart', async () => {
  const { ports } = await openDrawing();
  for (const grey of [0, 255]) {
    const picture = pictureOf(
      makeJpeg(8, 8, () => [grey, grey, grey]),
      'image1.jpeg',
    );
    const { width, height, data } = decodeJpeg(
      await drawnPageToJpeg(ports, pageOf([shown(picture)]), 40),
    );

    expect([width, height, data[0]]).toEqual([40, 20, grey]);
  }
});

it('a picture that cannot be read becomes a labelled box and a note', async () => {
  const { typesetter, readBack, render } = await openDrawing();
  const cutShort = pictureOf(cameraJpeg().subarray(0, 300));
  const missing = { key: 'missing', read: () => Promise.reject(new Error('No such part')) };

  for (const picture of [cutShort, missing, pictureOf(new Uint8Array(0))]) {
    expect(await readBack(pageOf([shown(picture)]))).toBe('Unreadable picture');
  }
  const { painted, printed } = await render(pageOf([filled(RED), shown(missing)]));
  expect(worstDifference(painted, printed)).toBeLessThan(25);
  expect(typesetter.notes.list()).toEqual([
    'A picture that cannot be read is shown as a labelled box.',
  ]);
});
