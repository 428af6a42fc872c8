import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import {
  compareWithSources,
  LEAST_SHARES,
  MOST_PAGES_SCORED,
  scoredPdfs,
} from '../../dev/bench/convert/toWord';
import { traitsOf } from '../../dev/bench/convert/corpusTraits';
import { isOwnSamples, isThorough } from '../../dev/corpus';
import { packageFaults } from '../support/officePackages';
import { wordFaults } from '../support/wordFaults';
import { temporaryFolder } from './runEngine';

const MOST_PAGES_IN_PART = 8;

test('each PDF becomes a sound Word file, which LibreOffice shows with the same pages', async () => {
  const isWhole = isThorough || isOwnSamples;
  const paths = scoredPdfs(isWhole ? MOST_PAGES_SCORED : MOST_PAGES_IN_PART).filter(
    (path) => isWhole || traitsOf(path).includes('realistic'),
  );
  const { outputs, shares, repaged } = await compareWithSources(paths, temporaryFolder());
  for (const output of outputs) {
    const zip = readFileSync(output);
    expect([...packageFaults(zip), ...wordFaults(zip)], output).toEqual([]);
  }
  expect(repaged).toEqual([]);
  for (const share of ['kept', 'inPlace', 'unboxed'] as const) {
    expect(shares[share], share).toBeGreaterThanOrEqual(LEAST_SHARES[share]);
  }
});
