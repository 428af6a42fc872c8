import type { ScanFormat } from '@/domain/scan';

import { addPdf, exportScan, replacePdf, shootScan, shot } from '../../../support/library';
import type { Operation } from '../operations';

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

export const operations: Operation[] = [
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
