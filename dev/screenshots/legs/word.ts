import { sample, type Visitor } from '../visitor';

export async function word({ page, tap, shot, rest, hand, see }: Visitor) {
  await tap('Library', 'tab');
  await hand('Import', { 'Berth 14.docx': sample('docx/agreement.docx') });
  await tap(/^Berth 14/);
  await page.getByRole('textbox').first().waitFor();
  await rest();
  await shot('word');
  await tap('Find');
  await page.getByRole('searchbox').fill('berth');
  await see(/^1 of \d+$/);
  await shot('word-find');
  await tap('Close search');
  await tap('Table cell', 'textbox');
  await shot('word-table');
  await tap('More tools');
  await shot('word-paragraph-menu');
  await tap('Close');
  await tap('Back');
  await see('All files');

  await tap('More');
  await tap('New Word document');
  await tap('Create');
  await page.getByPlaceholder('Start typing').waitFor();
  await shot('word-blank');
  await tap('Style');
  await page.keyboard.type('Moving day');
  await shot('word-styles');
  await tap('Heading 1', 'radio');
  await page.keyboard.type('\nThe van comes at ');
  await tap('Bold', 'switch');
  await page.keyboard.type('nine');
  await tap('Bold', 'switch');
  await page.keyboard.type('. Before then:\n');
  await tap('Bullets', 'switch');
  await page.keyboard.type('Read the meters\nGas, under the stairs');
  await tap('Indent');
  await page.keyboard.press('Shift+Home');
  await tap('Italic', 'switch');
  await shot('word-typing');
}
