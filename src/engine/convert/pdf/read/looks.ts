import type { TextStyle } from '@/domain/pageContent';
import { sumOf } from '@/utils/numbers';

import type { Notes } from '../../../drawing/notes';
import { TWIPS_PER_PT } from '../blocks';
import type { Look } from '../items';
import { isNear, within } from '../measures';
import { isMathFont, ownFamilyOf, spokenNameOf, standInsFor } from './families';
import type { Ruler } from './ruler';
import { SHAPED } from './scripts';

export interface Sample {
  text: string;
  widthPt: number;
}

// A smaller difference is rounding, and is left to the fitting of each line.
const SAME_WIDTH_SHARE = 0.025;
// Letters that are stretched further look wrong, so spacing makes up the rest.
const WIDEST_PERCENT = 125;
const NARROWEST_PERCENT = 50;
// Text that is this much wider is spaced out, and not set in a wide font.
const SPACED_OUT = 1.38;
const MOST_SAMPLES = 80;
// Word's own limit.
const LARGEST_PT = 1638;

/** Chooses a look for each of a document's styles, from the first words that are seen in it. */
export function createLooks(ruler: Ruler, notes: Notes) {
  const looks = new Map<string, Look>();
  const standIns = new Map<string, string>();

  /** How much wider the words are on the page than in this family. */
  function ratioOf(samples: Sample[], style: TextStyle, family: string) {
    const face = { ...style, family };
    const naturalPt = sumOf(samples, ({ text }) => ruler.emsOf(text, face)) * style.sizePt;
    return naturalPt > 0 ? sumOf(samples, ({ widthPt }) => widthPt) / naturalPt : 1;
  }

  function standInFor(style: TextStyle, samples: Sample[]) {
    if (!standIns.has(style.fontName)) {
      const name = spokenNameOf(style.fontName);
      const misfitOf = (family: string) => Math.abs(ratioOf(samples, style, family) - 1);
      // All the weights of one family get the same stand-in.
      const family =
        (name && standIns.get(name)) ||
        [...standInsFor(style)].sort((a, b) => misfitOf(a) - misfitOf(b))[0];
      standIns.set(style.fontName, family);
      if (name) standIns.set(name, family);
      if (name) notes.replacedFont(name, family);
    }
    return standIns.get(style.fontName)!;
  }

  function choose(style: TextStyle, words: Sample[]): Look {
    const samples = words.slice(0, MOST_SAMPLES).filter(({ text }) => !SHAPED.test(text));
    const own = ownFamilyOf(style.fontName);
    const family = own ?? standInFor(style, samples);
    const isMath = isMathFont(style.fontName);
    const measured = ratioOf(samples, style, family);
    const ratio = isMath || isNear(measured, 1, SAME_WIDTH_SHARE) ? 1 : measured;
    const widest = own || ratio > SPACED_OUT ? 100 : WIDEST_PERCENT;
    const scalePercent = within(Math.round(ratio * 100), NARROWEST_PERCENT, widest);
    const leftOverPt = sumOf(samples, ({ widthPt }) => widthPt) * (1 - widest / 100 / ratio);
    const gapCount = sumOf(samples, ({ text }) => text.length - 1);
    const spacingPt = leftOverPt > 0 && gapCount >= samples.length ? leftOverPt / gapCount : 0;
    return {
      family,
      sizePt: style.sizePt,
      isBold: style.isBold,
      isItalic: style.isItalic,
      colour: style.colour ?? '000000',
      scalePercent,
      spacingTwips: Math.round(spacingPt * TWIPS_PER_PT),
      isMath,
    };
  }

  return (exact: TextStyle, samplesOf: () => Sample[]): Look => {
    // Word counts sizes in half points.
    const style = { ...exact, sizePt: within(Math.round(exact.sizePt * 2) / 2, 1, LARGEST_PT) };
    const key = [style.fontName, style.sizePt, style.isBold, style.isItalic, style.colour].join();
    if (!looks.has(key)) looks.set(key, choose(style, samplesOf()));
    return looks.get(key)!;
  };
}

export type LookOf = ReturnType<typeof createLooks>;
