import type { ScanFormat } from '@/domain/scan';

import {
  addPdf,
  exportScan,
  replacePdf,
  type Running,
  shootScan,
  shot,
} from '../../support/library';

/** Resolves when the user is told that it worked, or with the id of the job that will tell them. */
export type Perform = (app: Running) => Promise<unknown>;

export interface Operation {
  name: string;
  /** Builds the old state once, and returns what takes it to the new one. */
  prepare(app: Running): Promise<Perform>;
  /** Words that no stored byte may hold in the new state. */
  erases?: string[];
}

const exporting = (format: ScanFormat): Operation => ({
  name: `exporting a scan as ${format.toUpperCase()}`,
  async prepare(app) {
    const { sessionId } = await shootScan(app, 'first', 'second');
    return ({ services: { scans } }) => {
      scans.hold(sessionId);
      const output = { format, size: 'full' } as const;
      return scans.startExport(sessionId, { name: 'Lease', folderId: null, output });
    };
  },
});

/** Every way in which the app changes stored files. A feature that adds a way adds it here. */
export const OPERATIONS: Operation[] = [
  {
    name: 'capturing a page',
    async prepare(app) {
      const { sessionId } = await shootScan(app, 'first');
      return async ({ phone, services }) => {
        const { rejected } = await services.scans.addPhotos(sessionId, [shot(phone, 'second')]);
        if (rejected.length > 0) throw rejected[0].error;
      };
    },
  },
  {
    name: 'retaking a page',
    async prepare(app) {
      const { pages } = await shootScan(app, 'blurred', 'second');
      return ({ phone, services }) => services.scans.retake(pages[0].id, shot(phone, 'sharp'));
    },
    erases: ['blurred'],
  },
  exporting('pdf'),
  exporting('jpeg'),
  {
    name: 'discarding a scan',
    async prepare(app) {
      const { sessionId } = await shootScan(app, 'secret one', 'secret two');
      return ({ services }) => services.scans.discard(sessionId);
    },
    erases: ['secret'],
  },
  {
    name: 'adding a file',
    prepare: async () => (app) => addPdf(app, 'Lease'),
  },
  {
    name: "replacing a document's file",
    async prepare(app) {
      const { id } = await addPdf(app, 'Lease', 'the long, outdated version');
      return (running) => replacePdf(running, id, 'a', 'b');
    },
    erases: ['outdated'],
  },
  {
    name: 'erasing documents',
    async prepare(app) {
      const { sessionId } = await shootScan(app, 'secret photo');
      const [scanned] = await exportScan(app, sessionId, 'Secret scan', 'pdf');
      const added = await addPdf(app, 'Secret file');
      return ({ services }) => services.eraser.eraseDocuments([scanned.id, added.id]);
    },
    erases: ['secret'],
  },
];
