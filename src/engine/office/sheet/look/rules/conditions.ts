import type { CellAddress, CellValue } from '@/domain/sheet';

import { attribute, flagAttribute, numberAttribute, type XmlElement } from '../../../xml/tree';
import { formulasOf, type Rule, type Surroundings } from './rule';

type Condition = (value: CellValue, at: CellAddress) => boolean;

// Excel sorts every number before any text, and that before the truth values.
const KINDS = ['number', 'string', 'boolean'];

const isError = (value: CellValue) => value !== null && typeof value === 'object';
const isBlank = (value: CellValue) =>
  value === null || (typeof value === 'string' && !value.trim());
const folded = (value: CellValue) => (typeof value === 'string' ? value.toLowerCase() : value);

/** Below, at or above zero. NaN where they cannot be compared. */
function compare(one: CellValue, other: CellValue | undefined): number {
  if (other === undefined || isError(one) || isError(other)) return NaN;
  const empty = typeof (one ?? other) === 'string' ? '' : 0;
  const [first, second] = [folded(one) ?? empty, folded(other) ?? empty];
  const byKind = KINDS.indexOf(typeof first) - KINDS.indexOf(typeof second);
  return byKind || Number(first > second) - Number(first < second);
}

const OPERATORS = new Map<string, (first: number, second: number) => boolean>([
  ['equal', (order) => order === 0],
  ['notEqual', (order) => order < 0 || order > 0],
  ['greaterThan', (order) => order > 0],
  ['greaterThanOrEqual', (order) => order >= 0],
  ['lessThan', (order) => order < 0],
  ['lessThanOrEqual', (order) => order <= 0],
  // The two bounds may come in either order.
  ['between', (first, second) => first * second <= 0],
  ['notBetween', (first, second) => first * second > 0],
]);

const TEXT_TESTS = new Map<string, (text: string, wanted: string) => boolean>([
  ['containsText', (text, wanted) => text.includes(wanted)],
  ['notContainsText', (text, wanted) => !text.includes(wanted)],
  ['beginsWith', (text, wanted) => text.startsWith(wanted)],
  ['endsWith', (text, wanted) => text.endsWith(wanted)],
]);

const KIND_TESTS = new Map<string, Condition>([
  ['containsBlanks', isBlank],
  ['notContainsBlanks', (value) => !isBlank(value)],
  ['containsErrors', isError],
  ['notContainsErrors', (value) => !isError(value)],
]);

function amongTheTop(xml: XmlElement, numbers: Float64Array): Condition {
  const rank = numberAttribute(xml, 'rank') ?? 10;
  const wanted = flagAttribute(xml, 'percent') ? Math.floor((numbers.length * rank) / 100) : rank;
  const count = Math.min(numbers.length, Math.max(1, wanted));
  const isBottom = flagAttribute(xml, 'bottom');
  const limit = numbers[isBottom ? count - 1 : numbers.length - count];
  return (value) => typeof value === 'number' && (isBottom ? value <= limit : value >= limit);
}

function beyondAverage(xml: XmlElement, numbers: Float64Array): Condition {
  const meanOf = (all: Float64Array) => all.reduce((sum, one) => sum + one, 0) / all.length;
  const mean = meanOf(numbers);
  const deviation = Math.sqrt(meanOf(numbers.map((one) => (one - mean) ** 2)));
  const margin = (numberAttribute(xml, 'stdDev') ?? 0) * deviation;
  const side = flagAttribute(xml, 'aboveAverage') === false ? -1 : 1;
  const takesEqual = flagAttribute(xml, 'equalAverage');
  return (value) =>
    typeof value === 'number' &&
    (takesEqual ? side * (value - mean) >= margin : side * (value - mean) > margin);
}

function repeated(values: CellValue[], isWanted: boolean): Condition {
  const isRepeated = new Map<CellValue, boolean>();
  for (const value of values) isRepeated.set(folded(value), isRepeated.has(folded(value)));
  return (value) => isRepeated.get(folded(value)) === isWanted;
}

/** Those that are judged from the cell alone, so that they need not wait for the evaluator to load. */
export function plainConditionOf({ type, xml }: Rule): Condition | undefined {
  const wanted = attribute(xml, 'text')?.toLowerCase();
  const test = TEXT_TESTS.get(type);
  if (!test || wanted === undefined || /[*?~]/.test(wanted)) return KIND_TESTS.get(type);
  return (value) => test(isError(value) ? '' : String(value ?? '').toLowerCase(), wanted);
}

export async function conditionOf(rule: Rule, around: Surroundings): Promise<Condition> {
  const { type, xml } = rule;
  const [first = '', second] = formulasOf(xml);
  switch (type) {
    case 'top10':
      return amongTheTop(xml, await around.numbers());
    case 'aboveAverage':
      return beyondAverage(xml, await around.numbers());
    case 'duplicateValues':
    case 'uniqueValues':
      return repeated(await around.values(), type === 'duplicateValues');
    case 'cellIs': {
      const holds = OPERATORS.get(attribute(xml, 'operator') ?? '') ?? (() => false);
      return (value, at) =>
        holds(
          compare(value, around.calculate(first, at)),
          second === undefined ? NaN : compare(value, around.calculate(second, at)),
        );
    }
    default:
      return (
        plainConditionOf(rule) ??
        ((_, at) => {
          const result = around.calculate(first, at);
          return result === true || (typeof result === 'number' && result !== 0);
        })
      );
  }
}
