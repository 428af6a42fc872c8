import type { MarksEngine } from '@/domain/marks';

import type { FakeBench } from '../fakeEngine';

export const fakeMethods = ({ read, write, work }: FakeBench): MarksEngine => ({
  layOutText: async ({ text, fontSizePt, widthPt }) => ({
    widthPt,
    heightPt: fontSizePt,
    outline: '',
    uncovered: [],
  }),
  async drawSignature({ color }, target) {
    await work('drawSignature', target);
    await write(target, `%PNG signed in ${color}`);
    return { widthPx: 600, heightPx: 200 };
  },
  async takePictureIn(input, target) {
    await work('takePictureIn', input);
    await write(target, await read(input));
    return { widthPx: 1800, heightPx: 2400 };
  },
  async writeMarks({ path: source }, marks, target, task) {
    await work('writeMarks', source, task);
    let text = await read(source);
    for (const mark of marks) {
      const picture = 'picturePath' in mark ? ` ${await read(mark.picturePath)}` : '';
      text += ` [${mark.kind === 'text' ? mark.text : mark.kind}${picture}]`;
    }
    await write(target, text);
  },
  signatureFate: async (path) => ((await read(path)).includes('%SIGNED') ? 'lost' : 'unsigned'),
});
