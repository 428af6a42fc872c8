import { addScannedPdf, readDocument } from '../../support/ocr';
import { addText, finishTool } from '../../support/tools';
import { CONTENT, type Life, NAME } from './life';

export const lives: Record<string, Life> = {
  async 'a scan and a photo that were read, and the files that were made of their text'(app) {
    const { ocr, library, eraser, whenIdle } = app.services;
    const scan = await addScannedPdf(app, NAME, CONTENT, CONTENT);
    await readDocument(app, scan, { script: 'korean' });
    await readDocument(app, scan);
    await readDocument(app, await addText(app, NAME, `%JPEG ${CONTENT}`));
    await finishTool(app, { kind: 'searchable', script: 'latin' }, [scan], NAME);
    for (const type of ['txt', 'docx'] as const) await ocr.save(scan.id, { type });
    await whenIdle();
    const all = await library.listDocuments({ folderId: null, search: NAME });
    return () => eraser.eraseDocuments(all.map(({ id }) => id));
  },
};
