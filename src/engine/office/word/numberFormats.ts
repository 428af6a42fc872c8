const ROMAN: [number, string][] = [
  [1000, 'm'],
  [900, 'cm'],
  [500, 'd'],
  [400, 'cd'],
  [100, 'c'],
  [90, 'xc'],
  [50, 'l'],
  [40, 'xl'],
  [10, 'x'],
  [9, 'ix'],
  [5, 'v'],
  [4, 'iv'],
  [1, 'i'],
];
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const RUSSIAN = 'абвгдежзиклмнопрстуфхцчшщыэюя';
const CHINESE = '〇一二三四五六七八九';
const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINAL_ENDINGS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  ve: 'fth',
  eight: 'eighth',
  nine: 'ninth',
  y: 'ieth',
  '': 'th',
};
// Past this, letters and numerals would only grow into long strings.
const LARGEST_SPELLED = 3999;

type Speller = (count: number) => string;

function roman(count: number): string {
  const [value, numeral] = ROMAN.find(([least]) => count >= least) ?? [0, ''];
  return value ? numeral + roman(count - value) : '';
}

/** After the last letter come the doubled ones: z, aa, bb. */
const lettered =
  (letters: string): Speller =>
  (count) =>
    letters[(count - 1) % letters.length].repeat(Math.ceil(count / letters.length));

const listed =
  (signs: string): Speller =>
  (count) =>
    signs[count - 1] ?? String(count);

const inDigits =
  (digits: string): Speller =>
  (count) =>
    String(count).replace(/\d/g, (digit) => digits[Number(digit)]);

function inWords(count: number): string {
  const rest = (unit: number, joint: string) => (count % unit ? joint + inWords(count % unit) : '');
  if (count < 20) return SMALL_NUMBERS[count];
  if (count < 100) return TENS[Math.floor(count / 10)] + rest(10, '-');
  if (count < 1000) return `${inWords(Math.floor(count / 100))} hundred${rest(100, ' ')}`;
  return `${inWords(Math.floor(count / 1000))} thousand${rest(1000, ' ')}`;
}

const capitalised = (text: string) => text[0].toUpperCase() + text.slice(1);

function ordinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return count + ((!isTeen && ['th', 'st', 'nd', 'rd'][count % 10]) || 'th');
}

function chinese(count: number): string {
  if (count >= 100) return inDigits(CHINESE)(count);
  const [tens, ones] = [Math.floor(count / 10), count % 10];
  return (tens > 1 ? CHINESE[tens] : '') + (tens ? '十' : '') + (ones ? CHINESE[ones] : '');
}

function hebrew(count: number): string {
  if (count >= 100) return String(count);
  // Written as 9+6 and 9+7, since 10+5 and 10+6 would spell a name of God.
  if (count === 15 || count === 16) return hebrew(9) + hebrew(count - 9);
  return 'יכלמנסעפצ'.charAt(Math.floor(count / 10) - 1) + 'אבגדהוזחט'.charAt((count % 10) - 1);
}

const SPELLERS = new Map<string, Speller>(
  Object.entries<Speller>({
    lowerRoman: roman,
    upperRoman: (count) => roman(count).toUpperCase(),
    lowerLetter: lettered(LATIN),
    upperLetter: lettered(LATIN.toUpperCase()),
    russianLower: lettered(RUSSIAN),
    russianUpper: lettered(RUSSIAN.toUpperCase()),
    decimalZero: (count) => String(count).padStart(2, '0'),
    numberInDash: (count) => `- ${count} -`,
    ordinal,
    cardinalText: (count) => capitalised(inWords(count)),
    ordinalText: (count) =>
      capitalised(
        inWords(count).replace(/(one|two|three|ve|eight|nine|y|)$/, (end) => ORDINAL_ENDINGS[end]),
      ),
    chicago: lettered('*†‡§'),
    hebrew1: hebrew,
    hebrew2: lettered('אבגדהוזחטיכלמנסעפצקרשת'),
    arabicAlpha: lettered('أبتثجحخدذرزسشصضطظعغفقكلمنهوي'),
    arabicAbjad: lettered('أبجدهوزحطيكلمنسعفصقرشتثخذضظغ'),
    hindiNumbers: inDigits('०१२३४५६७८९'),
    decimalFullWidth: inDigits('０１２３４５６７８９'),
    ideographDigital: inDigits(CHINESE),
    chineseCounting: chinese,
    chineseCountingThousand: chinese,
    japaneseCounting: chinese,
    taiwaneseCounting: chinese,
    taiwaneseCountingThousand: chinese,
    ideographTraditional: listed('甲乙丙丁戊己庚辛壬癸'),
    decimalEnclosedCircle: listed('①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳'),
    decimalEnclosedCircleChinese: listed('①②③④⑤⑥⑦⑧⑨⑩'),
    aiueoFullWidth: lettered('アイウエオカキクケコサシスセソタチツテトナニヌネノ'),
    ganada: lettered('가나다라마바사아자차카타파하'),
  }),
);

/** A count as a list, a note or a page shows it. A format that we don't know gives digits. */
export function formatCount(count: number, format: string): string {
  if (format === 'none' || format === 'bullet') return '';
  const canSpell = Number.isInteger(count) && count >= 1 && count <= LARGEST_SPELLED;
  return (canSpell && SPELLERS.get(format)?.(count)) || String(count);
}
