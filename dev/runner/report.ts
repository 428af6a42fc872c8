import { toAppError } from '@/domain/errors';

import type { Result } from './command';

export function reportResult(input: string, result: Result, ms: number) {
  console.log(JSON.stringify({ input, outputs: [], ...result, ms: Math.round(ms) }));
}

export function reportFailure(input: string, failure: unknown) {
  const error = toAppError(failure);
  if (error.code === 'unexpected') console.error(error.cause);
  console.log(JSON.stringify({ input, error: error.message, cause: error.reason }));
  process.exitCode = 1;
}
