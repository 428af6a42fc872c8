import { expect, vi } from 'vitest';

import { fakePdf } from '../../support/fakeEngine';
import {
  addPdf,
  exportScan,
  installTool,
  replacePdf,
  type Running,
  shootScan,
  shot,
} from '../../support/library';
import { CONTENT, type Life, NAME } from './life';

export async function editedScan(app: Running) {
  const { scans } = app.services;
  const { sessionId, pages } = await shootScan(app, `${CONTENT} 1`, `${CONTENT} 2`, `${CONTENT} 3`);
  const leave = scans.hold(sessionId);
  scans.darkroom.focus(pages[0].id);
  await app.services.whenIdle();
  await scans.retake(pages[0].id, shot(app.phone, `${CONTENT} again`));
  await scans.deletePage(pages[1].id);
  return { sessionId, leave };
}

export const lives: Record<string, Life> = {
  async 'a file that was added, opened, saved twice and shared'(app) {
    const { library, sharing, eraser } = app.services;
    const file = app.phone.files.incoming(`${NAME}.pdf`, fakePdf(CONTENT), 'cache/DocumentPicker');
    const { id } = await library.addFile(file, null);
    await library.markOpened(id);
    await replacePdf(app, id, `${CONTENT} 2`);
    await replacePdf(app, id, `${CONTENT} 3`);
    await sharing.shareDocument(id);
    await sharing.shareAsZip('All', { documentIds: [id] });
    await app.services.whenIdle();
    return () => eraser.eraseDocuments([id]);
  },

  async 'a file that one job failed on, another is reading and a third waits for'(app) {
    const { engine } = app.phone;
    const { id } = await addPdf(app, NAME, CONTENT);
    const enqueue = () => installTool(app)(NAME, { texts: [CONTENT] }, [id]);
    engine.failures.assembleScanPdf = new Error('failed');
    await enqueue().then(app.services.whenIdle);
    engine.failures = {};
    engine.stall('assembleScanPdf');
    await enqueue().then(enqueue);
    await vi.waitFor(() => expect(app.phone.files.pathsIn('data/scratch')).toHaveLength(1));
    return () => app.services.eraser.eraseDocuments([id]);
  },

  async 'a scan that was edited, failed to export and was discarded'(app) {
    const { sessionId, leave } = await editedScan(app);
    app.phone.engine.failures.assembleScanPdf = new Error('failed');
    await expect(exportScan(app, sessionId, NAME, 'pdf')).rejects.toThrow();
    return () => app.services.scans.discard(sessionId).then(leave);
  },

  async 'a document that was scanned, exported and shared'(app) {
    const { sessionId, leave } = await editedScan(app);
    const [{ id }] = await exportScan(app, sessionId, NAME, 'pdf');
    await app.services.sharing.shareDocument(id);
    leave();
    await app.services.whenIdle();
    return () => app.services.eraser.eraseDocuments([id]);
  },
};
