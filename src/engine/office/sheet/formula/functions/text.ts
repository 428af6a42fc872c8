import { format, isValidFormat } from 'numfmt';

import { VALUE } from '../../book/errors';
import { LONGEST_TEXT, numberInText, toNumber, toText } from '../coercions';
import { wildcardSearch } from '../compare';
import { fail, giveUp, type Scope } from '../values';
import { define, type Definitions } from './define';
import { eachValue, type List } from './lists';

// Other languages write a date's parts with other letters, such as TT.MM.JJJJ.
const QUOTED = /"[^"]*"|[\\_*].|\[[^\]]*\]|am\/pm|a\/p|general/gi;
const FOREIGN_CODE = /[^\W\d_dmyhse]|[\u00c0-\u04ff]|[#0],[#0]{1,2}(?![#0,])/i;

// The library lays out odd fractions, exponents and commas otherwise than Excel.
const ODD_CODE = /^(?!#? ?\?+\/[?\d]+$).*[#0?][^dmy]*\/|^(?![#0]+(\.[#0]+)?e\+0+$).*e[+-]|,\./i;
const REPEATED_SPAN = /\[([hms])+\](?:[^"]|"[^"]*")*?\1/i;

function textsIn(list: List, scope: Scope, keepsEmpty: boolean): string[] {
  const texts: string[] = [];
  eachValue(list, scope, (value, times) => {
    const text = toText(value);
    if (text === '' && !keepsEmpty) return;
    if (texts.length + times > LONGEST_TEXT) giveUp();
    for (let count = 0; count < times; count++) texts.push(text);
  });
  return texts;
}

const counted = (count: number, least = 0) => (count < least ? fail(VALUE) : Math.floor(count));

/** Other codes go by the computer's code page. */
const sameEverywhere = (code: number) =>
  code < 128 || (code >= 160 && code < 256) ? code : giveUp();

const finding = (search: (wanted: string, text: string, from: number) => number) =>
  define('ss|n', ([wanted, text, start = 1]) => {
    const from = counted(start, 1) - 1;
    return (from <= text.length && search(wanted, text, from) + 1) || VALUE;
  });

export const TEXT: Definitions = {
  CONCATENATE: define('s(s)', (texts) => texts.join('')),
  CONCAT: define('r(r)', (list, scope) => textsIn(list, scope, false).join('')),
  TEXTJOIN: define('aor(r)', ([between, skipsEmpty = 1, ...list], scope) => {
    const separators = textsIn([between], scope, true);
    return textsIn(list, scope, !skipsEmpty)
      .map((text, at) => (at === 0 ? '' : separators[(at - 1) % separators.length]) + text)
      .join('');
  }),
  TEXT: define('vs', ([value, code], { book }) => {
    const epoch1904 = book.source.is1904;
    const bare = code.replace(QUOTED, ' ');
    if (
      FOREIGN_CODE.test(bare) ||
      ODD_CODE.test(bare) ||
      REPEATED_SPAN.test(code) ||
      !isValidFormat(code)
    ) {
      giveUp(`Deckle does not know the format "${code}".`);
    }
    const shown = typeof value === 'string' ? (numberInText(value, epoch1904) ?? value) : value;
    if (code === '') return typeof shown === 'number' ? '' : toText(shown);
    try {
      return format(code, shown ?? 0, { epoch1904, dateSpanLarge: false, dateErrorThrows: true });
    } catch {
      return VALUE;
    }
  }),
  VALUE: define('v', ([text], scope) =>
    typeof text === 'boolean' ? VALUE : toNumber(text, scope),
  ),
  LEFT: define('s|n', ([text, count = 1]) => text.slice(0, counted(count))),
  RIGHT: define('s|n', ([text, count = 1]) => text.substring(text.length - counted(count))),
  MID: define('snn', ([text, start, count]) =>
    text.slice(counted(start, 1) - 1).slice(0, counted(count)),
  ),
  REPLACE: define('snns', ([text, start, count, other]) => {
    const from = counted(start, 1) - 1;
    return text.slice(0, from) + other + text.slice(from + counted(count));
  }),
  SUBSTITUTE: define('sss|N', ([text, old, other, which]) => {
    const stretches = old ? text.split(old) : [text];
    if (which === undefined) return stretches.join(other);
    const after = stretches.splice(counted(which, 1));
    return after.length === 0 ? text : stretches.join(old) + other + after.join(old);
  }),
  REPT: define('sn', ([text, count]) =>
    text.length * counted(count) > LONGEST_TEXT ? VALUE : text && text.repeat(count),
  ),
  TRIM: define('s', ([text]) => text.split(' ').filter(Boolean).join(' ')),
  FIND: finding((wanted, text, from) => text.indexOf(wanted, from)),
  SEARCH: finding((wanted, text, from) =>
    from < text.length ? wildcardSearch(wanted, false)(text, from) : -1,
  ),
  CHAR: define('n', ([code]) =>
    code >= 256 ? VALUE : String.fromCharCode(sameEverywhere(counted(code, 1))),
  ),
  CODE: define('s', ([text]) => (text ? sameEverywhere(text.charCodeAt(0)) : VALUE)),
  UNICODE: define('s', ([text]) => text.codePointAt(0) ?? VALUE),
  UNICHAR: define('n', ([code]) =>
    code < 0xd800 || (code >= 0x10000 && code < 0x1fffe)
      ? String.fromCodePoint(counted(code, 1))
      : giveUp(),
  ),
};
