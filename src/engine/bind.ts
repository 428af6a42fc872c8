import { toAppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';

type EngineFunction<Args extends unknown[], Result> = (
  ports: EnginePorts,
  ...args: Args
) => Promise<Result>;

export type Binder = ReturnType<typeof createBinder>;

/** Turns engine functions into methods: it hands in the ports, and lets only an `AppError` out. */
export function createBinder(ports: EnginePorts) {
  /** For code that is too large to load at start-up. */
  const bindLazily =
    <Args extends unknown[], Result>(load: () => Promise<EngineFunction<Args, Result>>) =>
    async (...args: Args) => {
      try {
        const run = await load();
        return await run(ports, ...args);
      } catch (error) {
        throw toAppError(error);
      }
    };
  const bind = <Args extends unknown[], Result>(run: EngineFunction<Args, Result>) =>
    bindLazily(async () => run);
  return { bind, bindLazily };
}
