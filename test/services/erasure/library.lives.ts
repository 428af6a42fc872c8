import { addPdf, installTool, type Running } from '../../support/library';
import { CONTENT, type Life, NAME } from './life';

async function addFolder(app: Running) {
  const { library, sharing, whenIdle } = app.services;
  const { id } = await library.createFolder(`${NAME} 1`, null);
  const inner = await library.createFolder(NAME, id);
  const document = await addPdf(app, NAME, CONTENT);
  await library.move([document.id], inner.id);
  await sharing.shareAsZip(NAME, { folderIds: [id] });
  await library.rename(id, 'Plain');
  await library.rename(document.id, 'Plain');
  await whenIdle();
  return id;
}

export const lives: Record<string, Life> = {
  async 'a folder that was filled, shared, renamed and deleted forever'(app) {
    const id = await addFolder(app);
    await app.services.recycler.delete([id]);
    return () => app.services.recycler.deleteForever([id]);
  },

  async 'a folder that a tool made, once the recycler is emptied'(app) {
    const { library, recycler, whenIdle } = app.services;
    await installTool(app)(NAME, { texts: [CONTENT, CONTENT], newFolderName: NAME });
    await whenIdle();
    await recycler.delete([(await library.listFolders(null))[0].id]);
    return recycler.empty;
  },

  async 'a folder that a start purged'(app) {
    await app.services.recycler.delete([await addFolder(app)]);
    app.phone.nowMs += 31 * 86_400_000;
    return async () => (await app.phone.restart()).whenIdle();
  },
};
