import type { CellError } from '@/domain/sheet';

/** The errors that every Excel can store, in the order of ERROR.TYPE. */
export const STORED_ERRORS: readonly CellError[] = [
  '#NULL!',
  '#DIV/0!',
  '#VALUE!',
  '#REF!',
  '#NAME?',
  '#NUM!',
  '#N/A',
].map((error) => ({ error }));

export const [NULL, DIV0, VALUE, REF, NAME, NUM, NA] = STORED_ERRORS;
export const SPILL: CellError = { error: '#SPILL!' };
export const CALC: CellError = { error: '#CALC!' };

export const storedError = (code: string) => STORED_ERRORS.find(({ error }) => error === code);

export const isError = (value: unknown): value is CellError =>
  typeof value === 'object' && value !== null && 'error' in value;
