const BULLET = /^[•·‣⁃∙■-◿★☆♦✓✔❏-❖➔-➾→⇒⬥-⬪⮚]$/;
// Each of these can also start a line in the middle of a sentence.
const DOUBTFUL_BULLET = /^[-–—*o]$/;
const NUMBERED = /^([([]?(?:\d{1,2}\.)*)(\d{1,3}|[a-zA-Z]|[ivx]{2,5}|[IVX]{2,5})([.)\]]|\.\)|)$/;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10 };
const ROMAN = /^x{0,3}(ix|iv|v?i{0,3})$/;

export type NumberFormat = 'decimal' | `${'lower' | 'upper'}${'Letter' | 'Roman'}`;

export interface Numeral {
  format: NumberFormat;
  value: number;
  prefix: string;
  suffix: string;
}

function romanValueOf(numeral: string) {
  const digits = [...numeral].map((digit) => ROMAN_DIGITS[digit]);
  return digits.reduce((sum, digit, at) => sum + (digit < digits[at + 1] ? -digit : digit), 0);
}

/** Each way in which a list's number can be read: "i." is the first and also the ninth. */
export function numeralsOf(text: string): Numeral[] {
  const [, prefix, body, suffix] = NUMBERED.exec(text) ?? [];
  if (!body || (!suffix && !/^\d/.test(prefix))) return [];
  if (/^\d/.test(body)) {
    return body[0] === '0' ? [] : [{ format: 'decimal', value: Number(body), prefix, suffix }];
  }
  const small = body.toLowerCase();
  const size = small === body ? 'lower' : 'upper';
  const numerals: Numeral[] = [];
  if (ROMAN.test(small)) {
    numerals.push({ format: `${size}Roman`, value: romanValueOf(small), prefix, suffix });
  }
  if (small.length === 1) {
    numerals.push({ format: `${size}Letter`, value: parseInt(small, 36) - 9, prefix, suffix });
  }
  return numerals;
}

export const isSureBullet = (text: string) => BULLET.test(text);
export const isBullet = (text: string) => BULLET.test(text) || DOUBTFUL_BULLET.test(text);
export const isMarker = (text: string) => isBullet(text) || numeralsOf(text).length > 0;
