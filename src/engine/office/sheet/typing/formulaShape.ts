import type { Book } from '../book/book';
import { isError } from '../book/errors';
import { styleAt } from '../book/layout';
import { findName } from '../book/names';
import { formatOf } from '../book/styles';
import { fixedAreaOf } from '../formula/fixedArea';
import { findFunction } from '../formula/functions/catalogue';
import { isOneValue, kindAt, takesWholeRanges } from '../formula/functions/define';
import { isReferenceOperator } from '../formula/references';
import type { CallNode, Node } from '../formula/syntaxTree';
import { type Area, isMatrix, isOneCell } from '../formula/values';
import { factsOf } from './formatFacts';

/**
 * Whether a formula has several values where one is wanted. Today's Excel then works through them all,
 * and a file must say that it is an array formula to mean the same.
 */
export function worksOnRanges(book: Book, root: Node, home: Area): boolean {
  let isArray = false;

  function callGivesMany({ name, args }: CallNode, isWithin: boolean): boolean {
    const definition = findFunction(name);
    if (!definition) return findName(book, name, home.sheet) !== undefined;
    let isMany = definition.givesMany === true;
    args.forEach((one, at) => {
      const kind = kindAt(definition, at);
      if (!givesMany(one, takesWholeRanges(kind) || (isWithin && !definition.choose))) return;
      const isWorkedThrough = isOneValue(kind) || name === 'ROW' || name === 'COLUMN';
      isMany ||= isWorkedThrough || definition.choose !== undefined;
      isArray ||= isWorkedThrough && (!isWithin || definition.choose !== undefined);
    });
    const takesLine = (one: Node) =>
      one.type === 'missing' || (one.type === 'value' && one.value === 0);
    return (
      isMany ||
      (name === 'INDEX' && args.slice(1).some(takesLine)) ||
      (name === 'XLOOKUP' && args.slice(2, 3).some(isBlock))
    );
  }

  function isBlock(node: Node): boolean {
    const area = fixedAreaOf(node, book, home);
    return !area || isError(area) || (area.top < area.bottom && area.left < area.right);
  }

  function givesMany(node: Node, isWithin: boolean): boolean {
    if (node.type === 'call') return callGivesMany(node, isWithin);
    if (node.type === 'value') return isMatrix(node.value);
    if (node.type === 'let') return (isArray = true);
    if (node.type === 'operation') {
      const isMany = node.args.map((one) => givesMany(one, isWithin)).includes(true);
      if (isReferenceOperator(node.operator)) return node.operator !== ' ';
      isArray ||= isMany && !isWithin;
      return isMany;
    }
    const area = fixedAreaOf(node, book, home);
    if (area && !isError(area)) return !isOneCell(area);
    // Its table or its name's formula cannot be looked into here.
    return (
      (node.type === 'table' && !node.reference.sections?.length) || (node.type === 'name' && !area)
    );
  }

  return givesMany(root, false) || isArray;
}

const OWN_FORMATS: [functions: RegExp, format: string][] = [
  [/^(DATE|DATEVALUE|TODAY|EDATE|EOMONTH|WORKDAY)$/, 'd mmm yyyy'],
  [/^NOW$/, 'd mmm yyyy h:mm'],
  [/^(TIME|TIMEVALUE)$/, 'h:mm'],
];
const KEEPS_FORMAT = /^(SUM|AVERAGE|MEDIAN|MIN|MAX|ROUND|ROUNDUP|ROUNDDOWN|ABS)$/;

/** As in Excel, a sum of money is money, and a week after a date is a date. */
export function formatOfResult(book: Book, node: Node, home: Area): string | undefined {
  const inner = (one: Node) => formatOfResult(book, one, home);
  const kindOf = (format: string | undefined) => format && factsOf(format).kind;
  if (node.type === 'call') {
    if (!KEEPS_FORMAT.test(node.name))
      return OWN_FORMATS.find(([names]) => names.test(node.name))?.[1];
    const format = inner(node.args[0]);
    // A sum of hours must not start again at 24.
    return node.name === 'SUM' && kindOf(format) === 'time' ? '[h]:mm' : format;
  }
  if (node.type === 'operation') {
    const formats = node.args.map(inner).filter((format) => format !== undefined);
    if (node.operator === '*' || node.operator === '/') {
      const money = formats.filter((format) => factsOf(format).currency);
      return money.length === 1 ? money[0] : undefined;
    }
    if (node.operator !== '+' && node.operator !== '-') return undefined;
    const dates = formats.filter((format) => kindOf(format) === 'date');
    return dates.length > 1 ? undefined : (dates[0] ?? formats[0]);
  }
  const area = fixedAreaOf(node, book, home);
  const sheet = area && !isError(area) && book.sheets[area.sheet];
  const format = sheet ? formatOf(book, styleAt(sheet, area.top, area.left)) : undefined;
  return kindOf(format) === 'general' || kindOf(format) === 'text' ? undefined : format;
}
