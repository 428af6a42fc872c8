import { expect, onTestFinished, test, vi } from 'vitest';

import { textOfSpans } from '@/hooks/office/word/shownText';
import { createWriting } from '@/hooks/office/word/writing';
import { useNotices } from '@/store/notices';

import { startEditing } from '../../../support/officeEditing';
import {
  control,
  p,
  reference,
  run,
  shownParagraphs,
  wordFile,
} from '../../../support/wordEditing';

/** The caret starts at the end of the last paragraph. */
async function startWriting(body: string, parts?: Record<string, string>) {
  const { editing } = await startEditing('docx', wordFile(body, parts));
  const writing = createWriting(editing);
  const { file, caret } = writing;
  onTestFinished(writing.followHistory());
  caret.put(file.keyAt(file.paragraphCount() - 1)!);

  const here = () => caret.selection()!;
  const field = () => textOfSpans(caret.spansOf(here().key));
  const report = (text: string) => writing.onChange(here().key, text);
  const stored = () => shownParagraphs(file).map(({ spans }) => textOfSpans(spans));
  return {
    editing,
    writing,
    here,
    field,
    report,
    stored,
    select: (start: number, end = start) => writing.onSelect(here().key, { start, end }),
    /** With no pause between keys. `\b` is Backspace. */
    press(keys: string) {
      for (const letter of keys) {
        const { key, start, end } = here();
        if (writing.onKey(key, letter === '\b' ? 'Backspace' : letter)) continue;
        const head = field().slice(0, letter === '\b' && start === end ? start - 1 : start);
        report(head + letter.replace('\b', '') + field().slice(end));
      }
    },
    landed: () => editing.whenLanded().then(stored),
    undo: () => editing.undo().then(stored),
  };
}

test('keys that outrun the file lose nothing across Enter and Backspace, and stay in one field', async () => {
  const { press, landed, here, field, select } = await startWriting(p('One') + p('tail'));
  const { key } = here();
  select(0);
  press('\b\b\nab\n\b\bc\n\nd');
  expect(await landed()).toEqual(['On', 'ac', '', 'dtail']);
  expect([field(), here()]).toEqual(['dtail', { key, start: 1, end: 1 }]);
});

test('a field that missed its new text after Enter or a join is still read rightly', async () => {
  const { press, landed, report, select, field } = await startWriting(p('Dear all'));
  select(4);
  press('\n');
  await landed();
  report('Dear\nx all');
  select(6);
  report('Dear\nxy all');
  expect(field()).toBe('xy all');
  press('z');
  expect(await landed()).toEqual(['Dear', 'xyz all']);

  select(0);
  press('\b');
  await landed();
  report('-xyz all');
  expect(await landed()).toEqual(['Dear-xyz all']);
});

test('a correction that a keyboard makes after Enter reaches the word before it', async () => {
  const { press, report, landed } = await startWriting(p(''));
  press('teh\n');
  report('the\n');
  press('end');
  expect(await landed()).toEqual(['the', 'end']);
});

test('the Backspace that ends a composed word comes after its change, and joins nothing', async () => {
  const { report, writing, here, landed } = await startWriting(p('One') + p('a'));
  report('');
  writing.onKey(here().key, 'Backspace');
  expect(await landed()).toEqual(['One', '']);
  writing.onKey(here().key, 'Backspace');
  expect(await landed()).toEqual(['One']);
});

test('typing is stored within a moment, and undone a sentence at a time', async () => {
  const { press, stored, undo, here } = await startWriting(p(''));
  press('It rai');
  await vi.waitFor(() => expect(stored()).toEqual(['It rai']), 10_000);
  press('ns. Stay in\nOr');
  expect(await undo()).toEqual(['It rains. Stay in', '']);
  expect(await undo()).toEqual(['It rains. Stay in']);
  expect(await undo()).toEqual(['It rains. ']);
  expect(here().start).toBe(10);
  expect(await undo()).toEqual(['']);
});

test('bold holds for what is typed next, until the caret is moved', async () => {
  const { press, writing, select, landed, here } = await startWriting(p('a'));
  writing.toggleEmphasis('bold');
  press('b');
  select(0);
  press('c');
  await landed();
  const { spans } = writing.file.paragraph(here().key);
  expect(spans.map(({ text, look }) => [text, look.bold])).toEqual([
    ['ca', false],
    ['b', true],
  ]);
});

test('Bold straight after Enter in a bold heading turns bold on', async () => {
  const { press, writing, landed, here } = await startWriting(p('Title'));
  writing.setHeading(1);
  await landed();
  press('\n');
  writing.toggleEmphasis('bold');
  press('a');
  await landed();
  expect(writing.file.paragraph(here().key)).toMatchObject({
    headingLevel: 0,
    spans: [{ look: { bold: true } }],
  });
});

test("hidden text and a note's long number do not shift an edit", async () => {
  const notes = Array.from({ length: 9 }, (_, id) => reference('footnote', id)).join('');
  const { press, landed } = await startWriting(
    p(notes) + p(run('secret', '<w:vanish/>') + run('a') + reference('footnote', 9) + run('b')),
  );
  press('c');
  expect((await landed())[1]).toBe('a¹⁰bc');
  press('\b\b\bd');
  expect((await landed())[1]).toBe('ad');
});

test("a form's prompt gives way to the first letter", async () => {
  const { press, select, landed } = await startWriting(
    p(run('To ') + control('<w:showingPlcHdr/>', run('Enter a name')) + run('.')),
  );
  select(6);
  press('all');
  expect(await landed()).toEqual(['To all.']);
});

test('refused typing is taken back, with the reason', async () => {
  const { press, select, landed, field } = await startWriting(
    p(control('<w:lock w:val="contentLocked"/>', run('abc'))),
  );
  select(1, 2);
  press('x');
  await landed();
  expect(field()).toBe('abc');
  expect(useNotices.getState().toast?.text).toMatch(/has locked/);
});

test('typing that could not be stored stays, and lands later', async () => {
  const { press, editing, field, landed } = await startWriting(p(''));
  const { edit } = editing;
  const failure = new Promise<void>((failed) => {
    editing.edit = () => Promise.reject(new Error('disk is full')).finally(failed);
  });
  press('kept');
  editing.landQuietly();
  await failure;
  editing.edit = edit;
  expect(field()).toBe('kept');
  expect(await landed()).toEqual(['kept']);
});

test('Find sees held typing, goes round its matches, and leaves one selected to be typed over', async () => {
  const { press, writing, here, landed } = await startWriting(p('Rent: 900') + p('Deposit: '));
  const { finding } = writing;
  press('900');
  await finding.search('900');
  finding.step(-1);
  expect(finding.store.getState()).toMatchObject({ current: 1, matches: { length: 2 } });
  writing.onFocus(here().key, here());
  press('1,800');
  expect(await landed()).toEqual(['Rent: 900', 'Deposit: 1,800']);
  expect([finding.store.getState().stage, writing.store.getState().match]).toEqual([
    'closed',
    null,
  ]);
});
