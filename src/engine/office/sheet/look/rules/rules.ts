import { holdsCell, rangesMeet } from '@/domain/cellNames';
import type { CellRange, CellValue } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { child, descendants, flagAttribute, numberAttribute } from '../../../xml/tree';
import type { Worksheet } from '../../model';
import { createRangeIndex } from '../rangeIndex';
import { visitCells } from '../visitCells';
import type { WorkbookLook } from '../workbookLook';
import { conditionOf, plainConditionOf } from './conditions';
import {
  type Effect,
  formulaOfThreshold,
  formulasOf,
  type Outcome,
  type Rule,
  type Surroundings,
} from './rule';
import { graderOf, isScale } from './scales';

const NO_OUTCOMES: Outcome[] = [];

function constantIn(formula: string): CellValue | undefined {
  if (/^"[^"]*"$/.test(formula)) return formula.slice(1, -1);
  return /^-?\d*\.?\d*$/.test(formula) ? Number(formula) : undefined;
}

async function surroundingsOf(
  rule: Rule,
  sheet: Worksheet,
  book: WorkbookLook,
  task: Task,
): Promise<Surroundings> {
  const thresholds = [rule.xml, rule.extension].flatMap((xml) => descendants(xml, 'cfvo'));
  const formulas = plainConditionOf(rule)
    ? []
    : [...formulasOf(rule.xml), ...thresholds.map(formulaOfThreshold), '0'];
  const constants = new Map(formulas.map((formula) => [formula, constantIn(formula)]));
  const others = formulas.filter((formula) => constants.get(formula) === undefined);
  const evaluate = others.length > 0 ? await sheet.prepareRules(others, task) : undefined;
  const origin = { row: rule.bounds.top, column: rule.bounds.left };

  async function values() {
    const found: CellValue[] = [];
    for (const range of rule.ranges)
      await visitCells(sheet, range, ({ value }) => found.push(value), task);
    return found;
  }
  return {
    values,
    numbers: async () =>
      Float64Array.from((await values()).filter((one) => typeof one === 'number')).sort(),
    calculate(formula, at = origin) {
      const result = constants.get(formula) ?? evaluate?.(formula, origin, at);
      if (result === undefined) book.typesetter.notes.leftOut('some conditional formats');
      return result;
    },
  };
}

async function effectOf(
  rule: Rule,
  sheet: Worksheet,
  book: WorkbookLook,
  task: Task,
): Promise<Effect> {
  const { styles } = book;
  const around = await surroundingsOf(rule, sheet, book, task);
  if (isScale(rule)) {
    const grade = await graderOf(rule, around, styles.palette);
    return (value) => (typeof value === 'number' ? grade?.(value) : undefined);
  }
  const holds = await conditionOf(rule, around);
  const own = child(rule.xml, 'dxf');
  const outcome = {
    accent: own
      ? styles.readAccent(own)
      : styles.accentAt(numberAttribute(rule.xml, 'dxfId') ?? -1),
  };
  return (value, at) => (holds(value, at) ? outcome : undefined);
}

/** It cannot say anything of one cell before it has seen them all. */
export const comparesCells = (rule: Rule) =>
  isScale(rule) || /^top10|Average$|Values$/.test(rule.type);

export type Rules = ReturnType<typeof createRules>;

/** A sheet's conditional formats. A rule looks at its cells only once one of them is to be drawn. */
export function createRules(rules: Rule[], sheet: Worksheet, book: WorkbookLook) {
  const rulesIn = createRangeIndex(rules, (rule) => rule.bounds);
  const effects = new Map<Rule, Effect>();

  /** For cells of `range`, it gives the outcomes in the order in which they are laid on. */
  async function prepare(range: CellRange, task: Task) {
    const near: { ranges: CellRange[]; effect: Effect; isLast: boolean | undefined }[] = [];
    for (const rule of rulesIn(range).sort((one, other) => one.priority - other.priority)) {
      const ranges = rule.ranges.filter((one) => rangesMeet(one, range));
      if (ranges.length === 0) continue;
      if (!effects.has(rule)) effects.set(rule, await effectOf(rule, sheet, book, task));
      near.push({
        ranges,
        effect: effects.get(rule)!,
        isLast: flagAttribute(rule.xml, 'stopIfTrue'),
      });
    }
    if (near.length === 0) return () => NO_OUTCOMES;
    return (row: number, column: number, value: CellValue) => {
      let outcomes = NO_OUTCOMES;
      for (const { ranges, effect, isLast } of near) {
        const outcome =
          ranges.some((one) => holdsCell(one, row, column)) && effect(value, { row, column });
        if (!outcome) continue;
        outcomes = [outcome, ...outcomes];
        if (isLast) break;
      }
      return outcomes;
    };
  }
  return { prepare };
}
