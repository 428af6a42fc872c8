import { control } from '../../../test/browser/app';
import { drag, write } from '../../../test/browser/touch';
import {
  goToPage,
  longPress,
  paper,
  pinch,
  pointOn,
  scrawl,
  signOnPad,
  tapAt,
  whenDrawn,
} from '../../../test/browser/viewerSteps';
import { sample, type Visitor } from '../visitor';

// On the stage, and clear of its controls, at any size of screen.
const IN_REACH_Y = 200;

export async function viewer({ page, tap, shot, hand }: Visitor) {
  async function reach(number: number, across: number, down: number) {
    const deltaY = (await pointOn(paper(page, number), across, down)).y - IN_REACH_Y;
    await control(page, 'Flat 3 lease', 'document').dispatchEvent('wheel', { deltaY });
    await page.waitForTimeout(300);
    return pointOn(paper(page, number), across, down);
  }

  await tap('Library', 'tab');
  await hand('Import', { 'Flat 3 lease.pdf': sample('pdf/lease.pdf') });
  await tap(/^Flat 3 lease/);
  await whenDrawn(paper(page, 1));
  await shot('reading');
  await tap(/Go to page$/);
  await shot('go-to-page');
  await tap('Cancel');

  await tap('Search');
  await page.getByRole('searchbox', { name: 'Find in document' }).fill('deposit');
  await tap('Next match');
  await tap('Next match');
  await tap('Highlight this match');
  await tap('Next match');
  await shot('search');
  await tap('Close search');

  await longPress(page, await reach(4, 0.3, 0.25), control(page, 'Copy', 'menuitem'));
  await shot('selection');
  await tap('Highlight', 'radio');
  await drag(page, await reach(4, 0.19, 0.305), await pointOn(paper(page, 4), 0.45, 0.33));
  await shot('highlighter');
  await tap('Draw', 'radio');
  await tap('Red', 'radio');
  await write(page, scrawl(await reach(4, 0.55, 0.13), 4, 36));
  await shot('draw');
  await tap('Line width');
  await pinch(page, await reach(4, 0.5, 0.13), 20, 60);
  await shot('draw-zoomed');
  await pinch(page, { x: 150, y: IN_REACH_Y }, 80, 20);

  await goToPage(page, 12);
  await tap('Text', 'radio');
  await tapAt(page, await reach(12, 0.53, 0.495));
  await page.getByRole('textbox', { name: 'Text' }).fill('Signed 🙂');
  await shot('text-flagged');
  await page.getByRole('textbox', { name: 'Text' }).fill('');
  await tap('Today’s date');
  await tap('Done');
  await control(page, 'Edit', 'menuitem').waitFor();
  await shot('text-placed');

  await tap('Sign', 'radio');
  await shot('pad-empty');
  await signOnPad(page, 7);
  await shot('pad');
  await tap('Save');
  await tap('Delete', 'menuitem');
  await tapAt(page, await reach(12, 0.3, 0.4));
  await control(page, 'Selected signature', 'img').waitFor();
  await shot('signed');
  await tap('Manage signatures');
  await shot('signatures');
  await tap('Back');

  await hand('Image', { 'Harbour.png': sample('images/harbour.png') });
  await control(page, 'Selected image', 'img').waitFor();
  await shot('image');
  await tap('Undo');
  await tap('Save');
  await shot('save');
  await tap('Close');
  await tap('Back');
  await shot('leaving');
  await tap('Keep draft');
  await shot('library-draft');
  await tap('Settings', 'tab');
  await tap(/^Clear drafts/);
  await shot('clear-drafts');
}
