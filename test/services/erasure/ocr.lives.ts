import { expect, vi } from 'vitest';

import { addPdf, shootScan } from '../../support/library';
import { toText } from '../../support/memoryFiles';
import { addScannedPdf, namesFound, readDocument } from '../../support/ocr';
import { addText, finishTool } from '../../support/tools';
import { CONTENT, type Life, NAME } from './life';

const erasedWhileWritingTo =
  (folder: string): Life =>
  async (app) => {
    let goOn: (() => void) | undefined;
    app.phone.interceptor = async ({ method, args }, proceed) => {
      const isHeld = method === 'write' && `${args[0]}`.startsWith(folder);
      if (isHeld && toText(args[1] as Uint8Array).includes(CONTENT)) {
        await new Promise<void>((resolve) => (goOn = resolve));
      }
      return proceed();
    };
    const { id } = await addPdf(app, NAME, CONTENT);
    await vi.waitFor(() => expect(goOn).toBeDefined(), 30_000);
    return () => app.services.eraser.eraseDocuments([id]).then(goOn);
  };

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

  async 'a text file and a searchable scan that the Library finds by a word'(app) {
    const { scans, library, eraser } = app.services;
    await addText(app, NAME, `%TXT ${CONTENT}`);
    const { sessionId } = await shootScan(app, CONTENT);
    const output = { format: 'pdf', size: 'full' } as const;
    await scans.startExport(sessionId, { name: NAME, folderId: null, output, script: 'latin' });
    expect(await namesFound(app, CONTENT)).toEqual([NAME, NAME]);
    const all = await library.listDocuments({ folderId: null, search: NAME });
    return () => eraser.eraseDocuments(all.map(({ id }) => id));
  },

  'a PDF whose thumbnail is being stored': erasedWhileWritingTo('data/thumbnails'),
  'a PDF whose text is being stored': erasedWhileWritingTo('data/texts'),
};
