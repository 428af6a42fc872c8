import type { MarksEngine } from '@/domain/marks';

import type { FakeBench } from '../fakeEngine';

/** The one character that the stand-in has no font for. */
export const UNCOVERED = '🦓';

export const fakeMethods = ({ read, write, work }: FakeBench): MarksEngine => ({
  layOutText: async ({ text, fontSizePt, widthPt }) => ({
    widthPt,
    heightPt: fontSizePt,
    outline: '',
    uncovered: text.includes(UNCOVERED) ? [UNCOVERED] : [],
  }),
  async drawSignature({ color }, target) {
    await work('drawSignature', target);
    await write(target, `%PNG signed in ${color}`);
    return { widthPx: 600, heightPx: 200 };
  },
  async writeMarks(source, marks, target, task) {
    await work('writeMarks', source, task);
    let text = await read(source);
    for (const mark of marks) {
      const picture = 'picturePath' in mark ? ` ${await read(mark.picturePath)}` : '';
      text += ` [${mark.kind === 'text' ? mark.text : mark.kind}${picture}]`;
    }
    await write(target, text);
  },
  signatureFate: async (path) => ((await read(path)).includes('%SIGNED') ? 'kept' : 'unsigned'),
});
