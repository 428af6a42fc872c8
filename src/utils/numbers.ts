/** `least` wins where the bounds cross. On Hermes, comparing is faster than calling `Math`. */
export function clamp(value: number, least: number, most: number): number {
  const lowered = value > most ? most : value;
  return lowered < least ? least : lowered;
}

export const sum = (values: readonly number[]) => values.reduce((total, one) => total + one, 0);

export const sumOf = <One>(all: readonly One[], valueOf: (one: One) => number) =>
  all.reduce((total, one) => total + valueOf(one), 0);
