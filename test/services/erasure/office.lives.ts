import { addLetter, openLetter } from '../../support/officeDrafts';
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
};
