import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { createBoxTyping } from '@/hooks/office/slides/boxTyping';
import { createTask } from '@/utils/task';

import { startEditing } from '../../../support/officeEditing';

async function startTyping() {
  const talk = new Uint8Array(readFileSync('dev/samples/files/pptx/talk.pptx'));
  const { editing } = await startEditing('pptx', talk);
  const title = async () => (await editing.file.readTexts(1, createTask()))[0];
  const text = await title();
  const { type } = createBoxTyping(editing, 1, { number: 0, text });
  return { editing, title, text, type };
}

test('a phrase that lands in parts is undone as one', async () => {
  const { editing, title, text, type } = await startTyping();
  type('Our');
  await editing.whenLanded();
  type('Our year');
  await editing.undo();
  expect(await title()).toBe(text);
  await editing.redo();
  expect(await title()).toBe('Our year');
});

test('keys pressed as their slide is deleted do not land on the next one', async () => {
  const { editing, title, type } = await startTyping();
  await editing.edit({ kind: 'delete', slide: 1 });
  const next = await title();
  type('Late');
  await editing.whenLanded();
  expect(await title()).toBe(next);
});
