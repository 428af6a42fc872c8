import { NUM } from '../../book/errors';
import { giveUp } from '../values';
import { define, type Definitions } from './define';
import { numbersIn } from './lists';

// The library's search for a rate can go on for ever.

const MOST_TRIES = 50;
const CLOSE_ENOUGH = 1e-13;
const LONGEST_LOAN = 2400;

/** By Newton's method. Payments that change sign once have one rate, so any search finds the same. */
function rateOf(payments: number[], guess: number): number {
  const signs = payments.filter(Boolean).map(Math.sign);
  if (signs.filter((sign, at) => at > 0 && sign !== signs[at - 1]).length !== 1) giveUp();
  for (let [rate, tries] = [guess, 0]; tries < MOST_TRIES && rate > -1; tries++) {
    let [worth, slope] = [0, 0];
    for (let period = 0; period < payments.length; period++) {
      const present = payments[period] / (1 + rate) ** period;
      worth += present;
      slope -= (period * present) / (1 + rate);
    }
    rate -= worth / slope;
    if (Math.abs(worth / slope) < CLOSE_ENOUGH) return rate;
  }
  return giveUp();
}

export const RATES: Definitions = {
  IRR: define('a|o', ([list, guess = 0.1], scope) => {
    const payments = numbersIn([list], scope);
    const goBothWays = payments.some((one) => one < 0) && payments.some((one) => one > 0);
    return goBothWays ? rateOf(payments, guess) : NUM;
  }),
  RATE: define('nnn|nno', ([periods, payment, present, future = 0, isAtStart, guess = 0.1]) => {
    if (!Number.isInteger(periods) || periods < 1 || periods > LONGEST_LOAN || guess <= 0) giveUp();
    const payments = new Array<number>(periods + 1).fill(payment);
    payments[0] = present + (isAtStart ? payment : 0);
    payments[periods] = future + (isAtStart ? 0 : payment);
    const rate = rateOf(payments, 0);
    // Excel's own search fails far from where it starts.
    return Math.abs(rate - guess) < 0.4 ? rate : giveUp();
  }),
};
