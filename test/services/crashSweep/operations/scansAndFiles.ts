import type { Gallery } from '@/domain/ports/photos';
import type { Script } from '@/domain/ports/recogniser';
import type { ScanFormat } from '@/domain/scan';

import { fakePdf } from '../../../support/fakeEngine';
import { addPdf, exportScan, replacePdf, shootScan, shot } from '../../../support/library';
import { addText } from '../../../support/tools';
import type { Operation } from '../operations';

function requireNoneRejected({ rejected }: { rejected: { error: Error }[] }) {
  if (rejected.length > 0) throw rejected[0].error;
}

const exporting = (format: ScanFormat, script?: Script): Operation => ({
  name: `exporting a scan as ${script ? 'searchable ' : ''}${format.toUpperCase()}`,
  async prepare(app) {
    const { sessionId } = await shootScan(app, 'first', 'second');
    return ({ services: { scans } }) => {
      scans.hold(sessionId);
      const output = { format, size: 'full' } as const;
      return scans.startExport(sessionId, { name: 'Lease', folderId: null, output, script });
    };
  },
});

export const operations: Operation[] = [
  {
    name: 'capturing a page',
    async prepare(app) {
      const { sessionId } = await shootScan(app, 'first');
      return async ({ phone, services }) => {
        requireNoneRejected(await services.scans.addPhotos(sessionId, [shot(phone, 'second')]));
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
  exporting('pdf', 'latin'),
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
    name: 'importing a file',
    prepare:
      async () =>
      async ({ phone, services }) => {
        const file = phone.files.incoming('Lease.pdf', fakePdf('clause'));
        requireNoneRejected(await services.imports.importFiles([file], null));
      },
  },
  {
    name: "taking up a tool's photo pick after a kill",
    async prepare(app) {
      const killedBehind = { pick: () => new Promise(() => {}) } as unknown as Gallery;
      const purpose = { kind: 'tool', route: '/tools/images-to-pdf', folderId: null } as const;
      void app.services.picks.pick(killedBehind, purpose, { multiple: true });
      const { id } = await addText(app, 'Front', '%JPEG front');
      await app.services.toolForms.keep({ route: purpose.route, documentIds: [id], name: null });
      return async ({ phone, services }) => {
        const takeInterruptedPick = async () => [shot(phone, 'back')];
        requireNoneRejected(
          (await services.picks.resume({ ...killedBehind, takeInterruptedPick }))!,
        );
      };
    },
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
