import { addScannedPdf, ALL_IN_LATIN, readDocument } from '../../../support/ocr';
import { addText, startTool } from '../../../support/tools';
import type { Operation } from '../operations';

export const operations: Operation[] = [
  {
    name: 'reading a scanned PDF',
    async prepare(app) {
      const { id } = await addScannedPdf(app, 'Letter', 'clause');
      return ({ services }) => services.ocr.start(id, ALL_IN_LATIN);
    },
  },
  {
    name: 'saving recognised text',
    async prepare(app) {
      const photo = await addText(app, 'Sign', '%JPEG clause');
      await readDocument(app, photo);
      return ({ services }) => services.ocr.save(photo.id, { type: 'docx' });
    },
  },
  {
    name: 'making a PDF searchable',
    async prepare(app) {
      const scan = await addScannedPdf(app, 'Letter', 'clause');
      await readDocument(app, scan);
      return (running) => startTool(running, { kind: 'searchable', script: 'latin' }, [scan]);
    },
  },
];
