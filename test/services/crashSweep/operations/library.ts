import { addPdf, type Running } from '../../../support/library';
import type { Operation } from '../operations';

const DAY_MS = 86_400_000;

/** A folder, with a file in a folder inside it. */
async function addDeletedFolder(app: Running) {
  const { library, recycler } = app.services;
  const { id } = await library.createFolder('Secret', null);
  await addPdf(app, 'Secret file', 'secret', (await library.createFolder('Secret inside', id)).id);
  await recycler.delete([id]);
}

export const operations: Operation[] = [
  {
    name: 'emptying the recycler',
    async prepare(app) {
      await addDeletedFolder(app);
      return ({ services }) => services.recycler.empty();
    },
    erases: ['secret'],
  },
  {
    name: 'purging the recycler for a shorter retention',
    async prepare(app) {
      await addDeletedFolder(app);
      app.phone.nowMs += 8 * DAY_MS;
      return ({ services }) => services.recycler.setRetention(7);
    },
    erases: ['secret'],
  },
];
