import type { Document } from '@/domain/document';

import type { Running } from '../../../support/library';
import { addLetter, openLetter } from '../../../support/officeDrafts';
import { startTool } from '../../../support/tools';
import type { Operation } from '../operations';

type Letter = Awaited<ReturnType<typeof openLetter>>;

type Act = (letter: Letter, app: Running, document: Document) => Promise<unknown>;

const onDraft = (name: string, perform: Act): Operation => ({
  name: `office: ${name}`,
  async prepare(app) {
    const document = await addLetter(app);
    const { id } = document;
    await (await openLetter(app, id)).type('drafted');
    return (running) =>
      openLetter(running, id).then((letter) => perform(letter, running, document));
  },
});

export const operations: Operation[] = [
  onDraft('typing on', (letter) => letter.type('more', { joinsLast: true })),
  onDraft('undoing', (letter) => letter.undo()),
  onDraft('discarding', (_, { services }, { id }) => services.history.discard(id)),
  onDraft('sharing a draft, and keeping it', (_, { services }, { id }) =>
    services.sharing.shareDocument(id).then(() => services.history.keepDraft(id)),
  ),
  onDraft('converting a draft', (_, app, document) =>
    startTool(app, { kind: 'convert', from: 'docx', fitsWidth: false }, [document]),
  ),
  onDraft('saving', (letter) => letter.save()),
  onDraft('saving as a copy', (letter) => letter.saveAsCopy('Copy')),
  {
    name: 'office: making a blank file',
    prepare: async () => (app) => app.services.office.createBlank('xlsx', 'Blank', null),
  },
];
