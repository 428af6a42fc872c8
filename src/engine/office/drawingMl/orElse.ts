import { hasCode } from '@/domain/errors';

/** One thing that cannot be read never fails the file. Cancelling still stops the work. */
export async function orElse<Value, Fallback>(fallback: Fallback, read: () => Promise<Value>) {
  try {
    return await read();
  } catch (error) {
    if (hasCode(error, 'cancelled')) throw error;
    return fallback;
  }
}
