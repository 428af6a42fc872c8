import { cellName } from '@/domain/cellNames';
import type { CellEdit, CellPlace, CellValue, Guidance } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { skipDamaged } from '../../xml/syntax';
import type { Book } from '../book/book';
import { isError } from '../book/errors';
import { cellAt } from '../book/rows';
import { show } from '../book/show';
import { prepareRules, readValues } from '../calc/rules';
import { applyEdit } from '../edit/applyEdit';
import { contentAt } from '../edit/contentAt';
import { isEqual } from '../formula/compare';
import type { LoadingBook } from '../loadBook';
import { formatAt, textFor, valueOfText } from '../typing/formulaBar';
import { missedLimits } from './limits';
import { type Validation, validationAt } from './readValidations';
import { tellOfSkippedFigures } from './skippedFigures';

/** What a sheet's author asks of a cell's entry. None of it decides an edit, so drafts replay without it. */
export function createGuidance(loading: LoadingBook, present: () => Book) {
  const askerOf = (book: Book, { sheet }: CellPlace) => ({ loading, present: () => book, sheet });

  /** Undefined where they cannot be worked out. */
  async function choicesOf(
    book: Book,
    place: CellPlace,
    { type, formulas: [list] }: Validation,
    task: Task,
  ) {
    if (type !== 'list' || !list) return undefined;
    if (list.startsWith('"')) {
      const labels = list.slice(1, -1).replace(/"&"/g, '').replace(/""/g, '"').split(',');
      return labels
        .map((label) => label.trim())
        .map((label) => ({ label, value: valueOfText(book, place, label), isTyped: true }));
    }
    const values = await readValues(askerOf(book, place), list, task);
    return values?.map((value) => ({
      label: show(value, formatAt(book, place), book.source.is1904).text.trim(),
      value,
      isTyped: false,
    }));
  }

  /** What the cell takes, where its value is something else. */
  async function findMissed(
    book: Book,
    place: CellPlace,
    rule: Validation,
    value: CellValue,
    task: Task,
  ) {
    if (rule.type === 'list') {
      const choices = await choicesOf(book, place, rule, task);
      const isListed = (one: CellValue) =>
        one !== null && !isError(one) && !isError(value) && isEqual(one, value);
      const isMissed =
        choices?.some(({ label }) => label) && !choices.some((one) => isListed(one.value));
      return isMissed ? 'one of the choices in its list' : undefined;
    }
    const evaluate = await prepareRules(askerOf(book, place), rule.formulas, task);
    const results = rule.formulas.map((formula) => evaluate(formula, place, place));
    if (rule.type === 'custom') {
      return results[0] === false || results[0] === 0
        ? 'only what its author’s rule allows'
        : undefined;
    }
    return missedLimits(rule, results, value, {
      format: formatAt(book, place),
      is1904: book.source.is1904,
    });
  }

  async function findBrokenRule(edit: CellEdit, task: Task): Promise<string | null> {
    const rule = validationAt(present().sheets[edit.sheet], edit);
    const inherited =
      edit.joins === 'table' &&
      validationAt(present().sheets[edit.sheet], { ...edit, row: edit.row - 1 });
    if (![rule, inherited].some((one) => one && one.isEnforced && one.type !== 'none')) return null;

    // A rule may read any cell, so it is asked of the workbook as the edit would leave it.
    await loading.loadSheets(task);
    const after = await applyEdit(present(), edit, task);
    const sheet = after?.sheets[edit.sheet];
    const [own, cell] = sheet
      ? [validationAt(sheet, edit), cellAt(sheet, edit.row, edit.column)]
      : [];
    if (!after || !own || !cell || cell.value === null || cell.isStale) return null;
    const missed = await findMissed(after, edit, own, cell.value, task);
    return missed ? `${cellName(edit)} takes ${missed}. ${own.complaint}`.trim() : null;
  }

  return {
    async guidanceAt(place: CellPlace, task: Task): Promise<Guidance | null> {
      const book = present();
      const skipped = await tellOfSkippedFigures(book, place, contentAt(book, place).formula, task);
      const rule = validationAt(book.sheets[place.sheet], place);
      if (!rule) return skipped ? { prompt: skipped, choices: [] } : null;
      const choices = new Map<string, string>();
      for (const { label, value, isTyped } of (await choicesOf(book, place, rule, task)) ?? []) {
        if (!label || choices.has(label)) continue;
        choices.set(label, isTyped && value !== label ? label : textFor(book, place, value));
        await task.checkpoint();
      }
      return {
        prompt: skipped ?? rule.prompt,
        choices: Array.from(choices, ([label, typed]) => ({ label, typed })),
      };
    },

    async objectionTo(edit: CellEdit, task: Task): Promise<string | null> {
      const broken = await findBrokenRule(edit, task);
      if (broken || !edit.formula) return broken;
      // The edit itself is refused, with its cause, if a sheet is damaged.
      await loading.loadSheets(task).catch(skipDamaged);
      return tellOfSkippedFigures(present(), edit, edit.formula, task);
    },
  };
}
