import { addLetter, openLetter } from '../../../support/officeDrafts';
import type { Operation } from '../operations';

type Letter = Awaited<ReturnType<typeof openLetter>>;

const onDraft = (name: string, perform: (letter: Letter) => Promise<unknown>): Operation => ({
  name: `office: ${name}`,
  async prepare(app) {
    const { id } = await addLetter(app);
    await (await openLetter(app, id)).type('drafted');
    return (running) => openLetter(running, id).then(perform);
  },
});

export const operations: Operation[] = [
  onDraft('typing on', (letter) => letter.type('more', { joinsLast: true })),
  onDraft('saving', (letter) => letter.save()),
  onDraft('saving as a copy', (letter) => letter.saveAsCopy('Copy')),
  {
    name: 'office: making a blank file',
    prepare: async () => (app) => app.services.office.createBlank('xlsx', 'Blank', null),
  },
];
