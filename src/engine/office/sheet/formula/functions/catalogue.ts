import { ARRAYS } from './arrays';
import { CONDITIONAL } from './conditional';
import { DATES } from './dates';
import { DAY_COUNTS } from './dayCounts';
import { LEFT_TO_EXCEL } from './leftToExcel';
import { FROM_LIBRARY } from './fromLibrary';
import { LOGIC } from './logic';
import { LOOKUPS } from './lookups';
import { PLACES } from './places';
import { RATES } from './rates';
import { RESHAPING } from './reshaping';
import { ROUNDING } from './rounding';
import { SUBTOTALS } from './subtotals';
import { TEXT } from './text';
import { TOTALS } from './totals';

export const CALCULATED = {
  ...FROM_LIBRARY,
  ...ARRAYS,
  ...CONDITIONAL,
  ...DATES,
  ...DAY_COUNTS,
  ...LOGIC,
  ...LOOKUPS,
  ...PLACES,
  ...RATES,
  ...RESHAPING,
  ...ROUNDING,
  ...SUBTOTALS,
  ...TEXT,
  ...TOTALS,
};

const ALL = new Map(Object.entries({ ...LEFT_TO_EXCEL, ...CALCULATED }));

/** By its name in capitals. */
export const findFunction = (name: string) => ALL.get(name);
