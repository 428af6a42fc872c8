import { sample, type Visitor } from '../visitor';

export async function slides({ page, tap, shot, rest, hand, see }: Visitor) {
  await tap('Library', 'tab');
  await hand('Import', { 'Spring talk.pptx': sample('pptx/talk.pptx') });
  await tap(/^Spring talk/);
  await tap(/^Slide 3/, 'tab');
  await rest();
  await shot('slides');
  await tap(/^Slide 2/, 'tab');
  await tap(/^Text:/);
  await page.keyboard.type('\nA line typed on the phone');
  await see('Edited');
  await shot('slides-typing');
  await tap('Done');
  await tap('Move');
  await shot('slides-move');
  await tap('To the end');
  await tap('Delete');
  await shot('slides-deleted');
  await tap('More');
  await shot('editor-menu');
  await tap('Save as copy');
  await shot('save-as-copy');
  await tap('Cancel');
  await tap('Back');
  await tap('Keep draft');
  await see('All files');

  await tap('More');
  await shot('new-file');
  await tap('New presentation');
  await tap('Create');
  await tap('Add slide');
  await shot('slides-blank');
}
