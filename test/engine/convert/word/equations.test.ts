import { expect, test } from 'vitest';

import { boxOf, layOut, paragraph, run } from './layOut';

const part = (tag: string, content: string) =>
  `<${tag}>${content.startsWith('<') ? content : run(content)}</${tag}>`;
const term = (tag: string, parts: Record<string, string>, properties = '') =>
  part(
    tag,
    `<${tag}Pr>${properties}</${tag}Pr>${Object.entries(parts)
      .map(([name, content]) => part(name, content))
      .join('')}`,
  );

async function set(equation: string) {
  const { find, ...rest } = await layOut(paragraph(part('oMathPara', part('oMath', equation))));
  return { ...rest, find: (text: string) => find(text)! };
}

test('a fraction is centred on its bar, under the limit of a sum', async () => {
  const e = term('f', { num: '1', den: '234' });
  const {
    find,
    paths: [bar],
  } = await set(term('nary', { sub: 'k', sup: 'n', e }, '<chr val="∑"/>'));
  const [leftPt, topPt, widthPt] = boxOf(bar);
  const levelsPt = [find('n').yPt, find('1').yPt, topPt, find('234').yPt, find('k').yPt];
  expect(levelsPt).toEqual([...new Set(levelsPt)].sort((one, other) => one - other));
  expect([leftPt, widthPt]).toEqual([find('234').xPt, Math.round(find('234').widthPt)]);
  expect(Math.abs(find('1').xPt - leftPt - widthPt / 3)).toBeLessThan(1);
  expect(find('n').lettering.sizePt / find('1').lettering.sizePt).toBeCloseTo(0.72);
});

test('the rows of an array meet at their marks', async () => {
  const { find, pages } = await set(
    part('eqArr', part('e', 'x+y+z&amp;=1') + part('e', 'x&amp;≠2y-3000')),
  );
  expect(find('=').xPt).toBe(find('≠').xPt);
  expect(pages).toEqual(['x + y + z = 1 x ≠ 2 y − 3000']);
});

test('a minus sign keeps to its number, and stands apart between two', async () => {
  async function gapAfterMinus(equation: string) {
    const { find } = await set(equation);
    return find('2').xPt - find('−').xPt - find('−').widthPt;
  }
  expect(await gapAfterMinus(run('y=') + run('-2'))).toBeLessThan(1);
  expect(await gapAfterMinus(term('rad', { e: 'y' }) + run('-2'))).toBeGreaterThan(1);
});

test('a long run wraps after an operator', async () => {
  const { find } = await set(run(`${'abc+'.repeat(16)}z`));
  expect(find('z').yPt - find('abc').yPt).toBe(20);
});

test('runs keep their alphabet, colour and plain text, and a phantom does not show', async () => {
  const { pages, find } = await set(
    run('RE', '<scr val="double-struck"/>') +
      term('phant', { e: 'hidden' }, '<show val="0"/>') +
      run('R&amp;D', '<nor/></rPr><rPr><color val="FF0000"/>'),
  );
  expect(pages[0].replace(/ /g, '')).toBe('ℝ𝔼R&D');
  expect([find('ℝ').color, find('R&D').color]).toEqual(['#000000', '#ff0000']);
});

test.each([
  ['a brace', 'groupChr', '', 'MCLCMCLC'],
  ['a labelled arrow', 'groupChr', '<chr val="→"/><vertJc val="bot"/>', 'MLMLL'],
  ['a frame', 'borderBox', '', 'MLMLMLML'],
])('%s spans what it marks', async (_, tag, properties, verbs) => {
  const {
    find,
    paths: [mark],
  } = await set(term(tag, { e: 'heat' }, properties));
  expect(mark.path.verbs).toBe(verbs);
  expect(Math.abs(boxOf(mark)[2] - find('heat').widthPt)).toBeLessThan(3);
});

test('each accent is its own sign', async () => {
  const accents = ['\u0302', '\u030c', '\u0308'].map((one) =>
    term('acc', { e: 'x' }, `<chr val="${one}"/>`),
  );
  expect((await set(accents.join(''))).pages).toEqual(['x ˆ x ˇ x ¨']);
});
