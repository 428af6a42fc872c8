import { MAX_NAME_LENGTH } from '@/domain/names';

/** `Lease` for one file. `Lease 01`, `Lease 02` and so on for more, so that they sort by name. */
export function pageFileNames(name: string, count: number): string[] {
  if (count === 1) return [name];
  const digits = Math.max(2, String(count).length);
  const stem = [...name]
    .slice(0, MAX_NAME_LENGTH - digits - 1)
    .join('')
    .trimEnd();
  return Array.from(
    { length: count },
    (_, index) => `${stem} ${String(index + 1).padStart(digits, '0')}`,
  );
}
