import type { SqlConnection } from '@/domain/ports/database';
import type { Files } from '@/domain/ports/files';

/** One call that reaches the disk. */
export interface Step {
  port: 'files' | 'database';
  method: string;
  args: unknown[];
}

/** Stands between the app and the disk. `proceed` makes the real call. */
export type Interceptor = (step: Step, proceed: () => Promise<unknown>) => Promise<unknown>;

export function intercept<Port extends Files | SqlConnection>(
  port: Step['port'],
  target: Port,
  interceptor: Interceptor,
): Port {
  const methods = Object.entries(target).map(([method, call]) => [
    method,
    method === 'uriOf'
      ? call
      : (...args: unknown[]) => interceptor({ port, method, args }, () => call(...args)),
  ]);
  return Object.fromEntries(methods);
}
