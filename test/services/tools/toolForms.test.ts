import { expect, test } from 'vitest';

import { addPdf } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

test('a form that was open at a kill is offered again, with the files that are left', async () => {
  const app = await startTestPhone();
  const ids = [];
  for (const name of ['A', 'B', 'C']) ids.unshift((await addPdf(app, name)).id);
  const { toolForms, recycler } = app.services;
  await toolForms.keep({ route: '/tools/merge', documentIds: ids, name: 'All' });
  await toolForms.keep({ route: '/tools/split', documentIds: [ids[1]], name: null });
  await toolForms.keep({ route: '/tools/compress', documentIds: [ids[0]], name: null });
  await toolForms.forget('/tools/compress');
  await recycler.delete([ids[1]]);
  expect(await toolForms.listUnfinished(), 'while its screen is open').toEqual([]);

  const later = (await app.phone.restart()).toolForms;
  expect(await later.listUnfinished()).toMatchObject([
    { route: '/tools/merge', name: 'All', documents: [{ name: 'C' }, { name: 'A' }] },
  ]);
  await later.forget('/tools/merge');
  expect(await (await app.phone.restart()).toolForms.listUnfinished()).toEqual([]);
});
