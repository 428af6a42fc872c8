import { expect, test } from 'vitest';

import { jpegObject, picturePdf } from '../../../support/picturePdfs';
import { annotation, formXObject, stream } from '../../../support/writtenPdfs';
import { compressAtHigh } from './compressing';

const SIDE_PX = 400;
const PICTURE = jpegObject('', SIDE_PX);
const OWN = '/Resources <</XObject <</P 10 0 R>>>>';
const WITH_FORM = '/XObject <</P 10 0 R /F 11 0 R>>';
const drawAt = (sidePt: number) => `q ${sidePt} 0 0 ${sidePt} 0 0 cm /P Do Q`;

type Drawings = Record<string, Parameters<typeof picturePdf>[1]>;

const ONE_INCH: Drawings = {
  'at several sizes, on several pages': {
    texts: ['', ''],
    content: drawAt(10),
    objects: { 5002: stream(`${drawAt(72)} ${drawAt(20)}`) },
  },
  turned: { content: '.6 .8 -.8 .6 100 0 cm 0 -72 72 0 0 100 cm/P Do' },
  'wider than high': { content: '72 0 0 9 0 0 cm /P Do' },
  'after text, a comment and an inline picture that read like operators': {
    content: `72 0 0 72 0 0 cm (\\) (.1 0 0 .1 0 0 cm)) Tj % .1 0 0 .1 0 0 cm\n/A <</B <51>>> BDC BI /W 9 /H 1 /BPC 8 /CS /G ID ( EI \xff\xfe(( EI /#50 Do`,
  },
  'by content in two parts': {
    objects: {
      1001: '<</Type /Page /Parent 2 0 R /Contents [5001 0 R 11 0 R]>>',
      11: stream('cm /P Do'),
    },
    content: '72 0 0 72 0 0',
  },
  'in larger units': { pages: ['/UserUnit 4'], content: drawAt(18) },
  'in a form within a form': {
    resources: '/XObject <</F 11 0 R>>',
    content: '2 0 0 2 0 0 cm /F Do',
    objects: {
      11: formXObject('/G Do', '/Matrix [3 0 0 3 0 0] /Resources <</XObject <</G 12 0 R>>>>'),
      12: formXObject(drawAt(12), OWN),
    },
  },
  "in a form that uses the page's resources": {
    resources: WITH_FORM,
    content: `${drawAt(9)} /F Do`,
    objects: { 11: formXObject(drawAt(72)) },
  },
  'in a pattern': {
    resources: '/Pattern <</T 11 0 R>>',
    content: '.1 0 0 .1 0 0 cm /Pattern cs /T scn 0 0 2000 2000 re f',
    objects: {
      11: stream(
        drawAt(36),
        `/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 36 36] /XStep 36 /YStep 36 /Matrix [2 0 0 2 0 0] ${OWN}`,
      ),
    },
  },
  "in a graphics state's soft mask": {
    resources: '/ExtGState <</S <</SMask <</S /Luminosity /G 11 0 R>>>>>>',
    content: '2 0 0 2 0 0 cm /S gs 0 0 50 50 re f',
    objects: { 11: formXObject(drawAt(36), OWN) },
  },
  'in a stamp': {
    resources: '',
    content: '',
    pages: ['/Annots [11 0 R]'],
    objects: {
      11: annotation('Stamp', '/AP <</N 12 0 R>>'),
      12: stream(drawAt(18), `/Subtype /Form /BBox [0 0 50 50] /Matrix [0 7 -7 0 0 0] ${OWN}`),
    },
  },
};

const UNKNOWN_SIZE: Drawings = {
  'as a glyph': {
    content: `${drawAt(9)} BT /F1 200 Tf (a) Tj ET`,
    objects: {
      4: '<</Type /Font /Subtype /Type3 /CharProcs <</a 11 0 R>>>>',
      11: stream(`1 0 d0 ${drawAt(1)}`),
    },
  },
  'by malformed content': { content: `${drawAt(9)} ) ${drawAt(9)}` },
  'by a form that draws itself': {
    resources: WITH_FORM,
    content: '/F Do',
    objects: { 11: formXObject(`${drawAt(9)} .9 0 0 .9 0 0 cm /F Do .7 0 0 .7 0 0 cm /F Do`) },
  },
};

async function widthsAfterHigh(drawing: Drawings[string]) {
  const { pictures } = await compressAtHigh(picturePdf(PICTURE, drawing));
  return pictures.map(({ widthPx }) => widthPx);
}

test.each(Object.entries(ONE_INCH))(
  'a picture gets 150 pixels for its inch when drawn %s',
  async (_, drawing) => {
    expect(await widthsAfterHigh(drawing)).toEqual([150]);
  },
);

test.each(Object.entries(UNKNOWN_SIZE))(
  'a picture keeps its pixels when drawn %s',
  async (_, drawing) => {
    expect(await widthsAfterHigh(drawing)).toEqual([SIDE_PX]);
  },
);

test("a form that borrows each page's picture keeps them all", async () => {
  const widths = await widthsAfterHigh({
    texts: ['', ''],
    resources: WITH_FORM,
    pages: ['', '/Resources <</XObject <</P 12 0 R /F 11 0 R>>>>'],
    content: '/F Do',
    objects: {
      11: formXObject(drawAt(72), '/Resources <<>>'),
      12: jpegObject('', 300),
      5002: stream('/F Do'),
    },
  });
  expect(widths).toEqual([150, 150]);
});
