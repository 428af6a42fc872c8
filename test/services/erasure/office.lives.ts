import { addLetter, openLetter } from '../../support/officeDrafts';
import { finishTool } from '../../support/tools';
import { CONTENT, type Life, NAME } from './life';

export const lives: Record<string, Life> = {
  async 'an Office file that was saved, kept as a draft, shared and edited again'(app) {
    const { history, sharing, eraser } = app.services;
    const { id } = await addLetter(app, NAME);
    const letter = await openLetter(app, id);
    await letter.type(CONTENT).then(letter.save);
    await letter.type(CONTENT);
    await history.keepDraft(id);
    await sharing.shareDocument(id);
    await letter.type(CONTENT).then(letter.undo);
    return () => eraser.eraseDocuments([id]);
  },

  async 'a blank file that was typed in, converted and saved as a copy'(app) {
    const blank = await app.services.office.createBlank('docx', NAME, null);
    const letter = await openLetter(app, blank.id);
    await letter.type(CONTENT);
    const toPdf = { kind: 'convert', from: 'docx', fitsWidth: false } as const;
    const { documents } = await finishTool(app, toPdf, [blank], NAME);
    const made = [blank, await letter.saveAsCopy(NAME), ...documents];
    return () => app.services.eraser.eraseDocuments(made.map(({ id }) => id));
  },

  async 'a copy that took the edits of a file which stays, in the recycler'(app) {
    const { history, sharing, recycler, eraser, whenIdle } = app.services;
    const { id } = await addLetter(app);
    const letter = await openLetter(app, id);
    await letter.type(CONTENT);
    await history.keepDraft(id).then(whenIdle);
    await sharing.shareDocument(id);
    const copy = await letter.saveAsCopy(NAME);
    await recycler.delete([id]);
    return () => eraser.eraseDocuments([copy.id]);
  },
};
