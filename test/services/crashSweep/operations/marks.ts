import { addPdf, type Running } from '../../../support/library';
import { note, onPage, placePicture, scrawl } from '../../../support/marks';
import type { Operation } from '../operations';

type Act = (app: Running, id: string) => Promise<unknown>;

const onLease = (name: string, arrange: Act, perform: Act): Operation => ({
  name,
  async prepare(app) {
    const { id } = await addPdf(app, 'Lease');
    await arrange(app, id);
    return (running) => perform(running, id);
  },
});

const keptAndThenChanged: Act = async (app, id) => {
  await app.services.marks.add(id, note('kept'));
  await app.services.history.keepDraft(id);
  await placePicture(app, id, 'passport');
};

const keptAndThenReplaced: Act = async (app, id) => {
  const { history, marks } = app.services;
  await placePicture(app, id, 'passport');
  await history.keepDraft(id);
  await history.undo(id);
  await marks.add(id, note('instead'));
};

const sign: Act = async ({ services }, id) => {
  const [signature] = await services.signatures.list();
  return services.marks.addSignature(id, signature.id, onPage(0));
};

const saveSignature: Act = ({ services }) => services.signatures.save(scrawl('flourish'));

export const operations: Operation[] = [
  onLease('marks: saving a signature', async () => {}, saveSignature),
  onLease('marks: signing a page', saveSignature, sign),
  onLease('marks: undoing', keptAndThenChanged, ({ services }, id) => services.history.undo(id)),
  onLease('marks: saving a copy', keptAndThenChanged, ({ services }, id) =>
    services.marks.saveCopy(id),
  ),
  ...[
    onLease('marks: keeping a draft', keptAndThenReplaced, ({ services }, id) =>
      services.history.keepDraft(id),
    ),
    onLease('marks: discarding', keptAndThenChanged, ({ services }, id) =>
      services.history.discard(id),
    ),
    onLease('marks: clearing drafts', keptAndThenChanged, ({ services }, id) =>
      services.history.clearDrafts([id]),
    ),
  ].map((operation) => ({ ...operation, erases: ['passport'] })),
];
