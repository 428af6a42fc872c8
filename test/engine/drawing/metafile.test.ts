import { gzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { boxOf, openDrawing, pageOf, pictureOf, roughColorAt } from '../../support/drawings';
import {
  emfRecord,
  floats,
  LOGO_WMF,
  longs,
  makeEmf,
  makeWmf,
  shorts,
  wide,
  wmfRecord,
} from '../../support/metafiles';

const NO_BOUNDS = longs(0, 0, 0, 0);
const CORNERS = [
  [10, 10],
  [190, 10],
  [10, 90],
  [190, 90],
];

const pageWith = (file: Uint8Array, key?: string) =>
  pageOf([{ kind: 'picture', picture: pictureOf(file, key), box: boxOf(0, 0, 200, 100) }]);

/** The colours in its four corners, which both outputs must agree on, its text and its notes. */
async function play(file: Uint8Array) {
  const { render, readBack, typesetter } = await openDrawing();
  const { painted, printed } = await render(pageWith(file));
  const [corners, inPdf] = [painted, printed].map((pixels) =>
    CORNERS.map(([x, y]) => roughColorAt(pixels, x, y)).join(' '),
  );
  expect(inPdf).toBe(corners);
  const notes = typesetter.notes.list().filter((note) => !note.startsWith('Fonts'));
  return { corners, text: await readBack(pageWith(file)), notes };
}

const CHART_EMF = makeEmf(
  // Ten units to a pixel, with y running up from the bottom.
  emfRecord(17, longs(8)),
  emfRecord(9, longs(2000, -1000)),
  emfRecord(11, longs(200, 100)),
  emfRecord(12, longs(0, 100)),
  emfRecord(39, longs(1, 0, 0xff0000, 0)),
  emfRecord(37, longs(1)),
  emfRecord(33),
  emfRecord(30, longs(0, 0, 1000, 1000)),
  emfRecord(43, longs(0, 0, 2000, 300)),
  emfRecord(34, longs(-1)),
  emfRecord(82, longs(2, -150, 0, 0, 0, 400, 0, 0), wide('Symbol\0\0')),
  emfRecord(37, longs(2)),
  emfRecord(
    84,
    NO_BOUNDS,
    longs(1, 0, 0, 800, 600, 2, 76, 0),
    NO_BOUNDS,
    longs(80),
    wide('ab'),
    longs(90, 80),
  ),
  emfRecord(36, floats(1, 0, 0, 1, 1500, 500), longs(2)),
  emfRecord(37, longs(0x80000004)),
  emfRecord(59),
  emfRecord(27, longs(0, 500)),
  emfRecord(89, NO_BOUNDS, longs(2), shorts(500, 500, 500, 0)),
  emfRecord(61),
  emfRecord(60),
  emfRecord(62, NO_BOUNDS),
);

it('a WMF, plain or gzipped, is played as shapes, real text and bitmaps', async () => {
  for (const file of [LOGO_WMF, gzipSync(LOGO_WMF)]) {
    expect(await play(file)).toEqual({ corners: '400 400 444 004', text: 'Café', notes: [] });
  }
});

it('an EMF follows its mapping, transform, clip and paths', async () => {
  expect(await play(CHART_EMF)).toEqual({ corners: '444 000 004 444', text: 'αβ', notes: [] });
});

it('a fill that is made by inverting twice around a shape shows only within the shape', async () => {
  const select = (place: number) => wmfRecord(0x12d, shorts(place));
  const invertAll = wmfRecord(0x61d, longs(0x5a0049), shorts(100, 200, 0, 0));
  const file = makeWmf(
    wmfRecord(0x2fc, shorts(0), longs(0x00ff00), shorts(0)),
    wmfRecord(0x2fc, shorts(0), longs(0), shorts(0)),
    ...[
      select(0),
      invertAll,
      select(1),
      wmfRecord(0x41b, shorts(50, 50, 0, 0)),
      select(0),
      invertAll,
    ],
  );

  expect((await play(file)).corners).toBe('040 444 444 444');
});

it('a blank metafile is blank, one cut short shows its start, and one of only EMF+ is a labelled box', async () => {
  expect(await play(makeEmf())).toMatchObject({ text: '', notes: [] });
  expect(await play(LOGO_WMF.subarray(0, -60))).toEqual({
    corners: '400 444 444 444',
    text: 'Café',
    notes: ['Left out: damaged parts of pictures.'],
  });
  expect((await play(makeEmf(emfRecord(70, longs(4), 'EMF+')))).text).toBe('Unreadable picture');
});

it('no damaged byte fails either output', async () => {
  const { render } = await openDrawing();
  const damaged = [LOGO_WMF, CHART_EMF].flatMap((file) =>
    Array.from({ length: file.length / 3 }, (_, index) =>
      file.with(3 * index, index % 2 ? 0xff : 0),
    ),
  );
  const items = damaged.flatMap((file, index) => pageWith(file, `${index}`).items);

  const { painted } = await render(
    pageOf([{ kind: 'group', matrix: [0.1, 0, 0, 0.1, 0, 0], items }], 20, 10),
  );

  expect(roughColorAt(painted, 1, 9)).toBe('004');
});
