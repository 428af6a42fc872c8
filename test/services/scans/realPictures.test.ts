import { expect, test } from 'vitest';

import { WHOLE_PHOTO } from '@/domain/geometry';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import { SCAN_FILTERS, SCAN_FORMATS } from '@/domain/scan';

import { cameraJpeg, quartersOf, textOf, UPRIGHT_QUARTERS } from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';
import { createPhoneWith } from '../../support/testPhone';
import { endOf, exportAs } from './scanning';

async function scanWithRealEngine(orientations: number[]) {
  const real = await openRealEngine();
  const services = await createPhoneWith(real.files, () => real.engine).start();
  const { id } = (await services.scans.start()).session;
  const photos = orientations.map(async (orientation) => ({
    name: `${orientation}.jpg`,
    uri: real.files.uriOf(await real.store(cameraJpeg({ orientation }))),
  }));
  const { added: pages } = await services.scans.addPhotos(id, await Promise.all(photos));
  await Promise.all(pages.map((page) => services.scans.setCorners(page.id, WHOLE_PHOTO)));
  return { ...real, services, id, pages };
}

test('photos in all eight EXIF orientations are upright in the PDF', async () => {
  const { engine, services, id } = await scanWithRealEngine([1, 2, 3, 4, 5, 6, 7, 8]);
  await services.scans.setFilterForAll(id, 'original');
  const { documents } = await endOf(
    services,
    await services.scans.startExport(id, exportAs('pdf')),
  );

  const pdf = await engine.openPdf(documents[0].path);
  expect(pdf.pages).toHaveLength(8);
  for (const pageIndex of pdf.pages.keys()) {
    const picture = await pdf.renderPage({ pageIndex, widthPx: 60 });
    expect(quartersOf(Buffer.from(picture.slice(RENDER_PREFIX.length), 'base64'))).toEqual(
      UPRIGHT_QUARTERS,
    );
  }
  await pdf.close();
});

test.each(SCAN_FORMATS)(
  'no %s under any filter names the camera, the place or a path',
  async (format) => {
    const { files, services, id, pages } = await scanWithRealEngine([1, 1, 6, 6]);
    for (const [index, filter] of SCAN_FILTERS.entries())
      await services.scans.setFilter(pages[index].id, filter);
    const { documents } = await endOf(
      services,
      await services.scans.startExport(id, exportAs(format)),
    );

    expect(documents).toHaveLength(format === 'pdf' ? 1 : 4);
    for (const { path, thumbnailPath } of documents) {
      for (const made of [path, thumbnailPath!]) {
        expect(textOf(await files.read(made))).not.toMatch(
          /Secret|Exif|deckle-test|data\/|cache\//,
        );
      }
    }
  },
);
