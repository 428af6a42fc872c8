import type { Task } from '@/domain/task';

/**
 * Reads pages in order, and draws the next while the recogniser has this one. `gather` takes each
 * result with `next`. No more than two pages are under way, and none outlasts the call.
 */
export async function readAhead<Page, Read, Result>(
  pages: Page[],
  read: (page: Page, onHandedOver: () => void) => Promise<Read>,
  task: Task,
  gather: (next: () => Promise<Read>) => Promise<Result>,
): Promise<Result> {
  const underWay: { reading: Promise<Read>; handedOver: Promise<unknown> }[] = [];
  let takenCount = 0;

  function start(page: Page) {
    let handOver = () => {};
    const told = new Promise<void>((resolve) => (handOver = resolve));
    const reading = read(page, handOver);
    underWay.push({ reading, handedOver: Promise.race([told, reading.catch(() => {})]) });
  }

  async function next() {
    task.report(takenCount, pages.length);
    if (underWay.length === 0) start(pages[takenCount]);
    const [{ reading, handedOver }] = underWay;
    await Promise.race([reading, handedOver]);
    if (++takenCount < pages.length) start(pages[takenCount]);
    const result = await reading;
    underWay.shift();
    if (takenCount === pages.length) task.report(takenCount, pages.length);
    return result;
  }

  return gather(next).finally(() => Promise.allSettled(underWay.map(({ reading }) => reading)));
}
