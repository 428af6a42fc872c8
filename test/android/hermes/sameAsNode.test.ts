import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { runCases, type CaseResults } from '../../../dev/hermes/cases';
import { runOnHermes } from '../../../dev/hermes/runOnHermes';

const CASES = path.join(__dirname, 'cases');
const caseFiles = readdirSync(CASES).filter((name) => !name.endsWith('.inputs.ts'));

const valuesOf = (results: CaseResults) =>
  Object.fromEntries(Object.entries(results).map(([name, { value }]) => [name, value]));

async function runOnBoth(caseFile: string) {
  const inputsFile = caseFile.replace(/\.ts$/, '.inputs.ts');
  const inputs = existsSync(inputsFile) ? await (await import(inputsFile)).makeInputs() : {};
  // Hermes goes first, as a case may change its input in place.
  const hermes = valuesOf(await runOnHermes(caseFile, inputs));
  const node = valuesOf(await runCases((await import(caseFile)).cases, inputs));
  return { hermes, node };
}

const faulty = (name: string) => path.join(__dirname, 'faulty', name);

test.each(caseFiles)('%s gives the same results on Hermes as on Node', async (name) => {
  const { hermes, node } = await runOnBoth(path.join(CASES, name));
  expect(node).not.toEqual({});
  expect(hermes).toEqual(node);
});

test('a result that depends on the engine is seen to differ', async () => {
  const { hermes, node } = await runOnBoth(faulty('differs.ts'));
  for (const name of ['bytes', 'number']) expect(hermes[name]).not.toEqual(node[name]);
});

test('a case that needs what a phone lacks fails', async () => {
  await expect(runOnHermes(faulty('needsBuffer.ts'))).rejects.toThrow("'Buffer' doesn't exist");
});

test('a case that never ends fails, though the VM reports success', async () => {
  await expect(runOnHermes(faulty('neverEnds.ts'))).rejects.toThrow('A promise never settled');
});

test("without the app's polyfills, Expo's decoder refuses the text of a PDF", async () => {
  const run = runOnHermes(path.join(CASES, 'textDecoding.ts'), {}, { hasPolyfills: false });
  await expect(run).rejects.toThrow('Unknown encoding: ascii');
});
