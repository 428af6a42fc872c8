import { toAppError } from '@/domain/errors';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';

export const cases: Cases = {
  async 'giving way lets a waiting timer run'() {
    const order: string[] = [];
    setTimeout(() => order.push('screen'), 0);
    await createTask().giveWay();
    return [...order, 'work'];
  },
  async 'cancelled work stops at its next checkpoint'() {
    const reported: number[] = [];
    const task = createTask({
      isCancelled: () => reported.length === 3,
      onProgress: (done) => reported.push(done),
    });
    try {
      for (let step = 1; step <= 10; step++) {
        await task.checkpoint();
        task.report(step, 10);
      }
    } catch (error) {
      return [reported, toAppError(error).code];
    }
  },
};
