import { isError, NA, STORED_ERRORS, VALUE } from '../../book/errors';
import { booleanInText, firstValueOf, toBoolean, toNumber } from '../coercions';
import { isEqual } from '../compare';
import { fail, giveUp, isAreas, isMatrix, type Scalar } from '../values';
import { type Choice, define, type Definitions, signatureOf } from './define';
import { eachValue } from './lists';

const choosing = (signature: string, choose: Choice) => ({ ...signatureOf(signature), choose });
const asking = (test: (value: Scalar) => boolean) => define('e', ([value]) => test(value));
const sound = (value: Scalar) => (isError(value) ? fail(value) : value);

const unless = (isBad: (value: Scalar) => boolean) =>
  choosing('er', (read) => (isBad(read(0)) ? 1 : [read(0)]));

const judging = (judge: (trues: number, all: number) => boolean) =>
  define('r(r)', (list, scope) => {
    let [trues, all] = [0, 0];
    const count = (value: Scalar, times: number) => {
      if (value === null || typeof value === 'string') return;
      all += times;
      if (toBoolean(value)) trues += times;
    };
    eachValue(list, scope, count, (value) =>
      count(typeof value === 'string' ? (booleanInText(value) ?? giveUp()) : (value ?? false), 1),
    );
    return all === 0 ? VALUE : judge(trues, all);
  });

/** N and T look at the first cell of a range. */
const ofFirstCell = (convert: (value: Scalar) => Scalar) =>
  define('r', ([value = null], scope) =>
    isMatrix(value) && value.values.length > 1
      ? giveUp()
      : convert(sound(firstValueOf(value, scope))),
  );

export const LOGIC: Definitions = {
  IF: choosing('br|r', (read, count) => (toBoolean(read(0)) ? 1 : count > 2 ? 2 : [false])),
  IFERROR: unless(isError),
  IFNA: unless((value) => value === NA),
  IFS: choosing('br(br)', (read, count) => {
    for (let at = 0; at < count; at += 2) if (toBoolean(read(at))) return at + 1;
    return [NA];
  }),
  SWITCH: choosing('vvr(r)', (read, count) => {
    const value = sound(read(0));
    for (let at = 1; at + 1 < count; at += 2) if (isEqual(value, sound(read(at)))) return at + 1;
    return count % 2 === 0 ? count - 1 : [NA];
  }),
  CHOOSE: choosing('nr(r)', (read, count, scope) => {
    const at = Math.floor(toNumber(read(0), scope));
    return at >= 1 && at < count ? at : [VALUE];
  }),
  AND: judging((trues, all) => trues === all),
  OR: judging((trues) => trues > 0),
  XOR: judging((trues) => trues % 2 === 1),
  NOT: define('b', ([value]) => !value),
  TRUE: define('', () => true),
  FALSE: define('', () => false),
  NA: define('', () => NA),
  ISBLANK: asking((value) => value === null),
  ISNUMBER: asking((value) => typeof value === 'number'),
  ISTEXT: asking((value) => typeof value === 'string'),
  ISNONTEXT: asking((value) => typeof value !== 'string'),
  ISLOGICAL: asking((value) => typeof value === 'boolean'),
  ISERROR: asking(isError),
  ISERR: asking((value) => isError(value) && value !== NA),
  ISNA: asking((value) => value === NA),
  ISREF: define('r', ([value]) => isAreas(value)),
  'ERROR.TYPE': define('e', ([value]) =>
    isError(value) ? STORED_ERRORS.indexOf(value) + 1 || giveUp() : NA,
  ),
  N: ofFirstCell((value) => (typeof value === 'string' ? 0 : Number(value))),
  T: ofFirstCell((value) => (typeof value === 'string' ? value : '')),
};
