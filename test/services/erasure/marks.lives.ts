import { addPdf } from '../../support/library';
import { note, onPage, placePicture, scrawl } from '../../support/marks';
import { CONTENT, type Life, NAME } from './life';

export const lives: Record<string, Life> = {
  async 'a PDF that was marked, signed, saved, kept as a draft, changed and shared'(app) {
    const { marks, history, signatures, sharing, eraser, whenIdle } = app.services;
    const { id } = await addPdf(app, NAME, 'plain');
    const signature = await signatures.save(scrawl(CONTENT));
    await marks.add(id, note(CONTENT.repeat(3000)));
    await marks.addSignature(id, signature.id, onPage(0));
    await signatures.remove(signature.id);
    await marks.saveCopy(id);
    await placePicture(app, id, CONTENT);
    await history.keepDraft(id);
    await placePicture(app, id, `${CONTENT} undone`);
    await history.undo(id);
    await sharing.shareDocument(id);
    await sharing.shareAsZip('All', { documentIds: [id] });
    await whenIdle();
    return () => eraser.eraseDocuments([id]);
  },
};
