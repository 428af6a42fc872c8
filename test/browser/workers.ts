import type { Page } from '@playwright/test';

// SQLite, PDFium and Tesseract run in workers, so a late message is a slow disk or a slow reader.

/** Runs in each page. Now and then a message to a worker is late, and those behind it wait. */
export function stallWorkers() {
  const { postMessage } = Worker.prototype;
  // A test may stop the page's clock.
  const { setTimeout } = window;
  const stall = () =>
    Math.random() < 0.03 && new Promise((resolve) => setTimeout(resolve, Math.random() * 400));
  const queues = new WeakMap<Worker, Promise<void>>();
  Worker.prototype.postMessage = function (...values: unknown[]) {
    const turn = Promise.resolve(queues.get(this)).then(stall);
    queues.set(
      this,
      turn.then(() => Reflect.apply(postMessage, this, values)),
    );
  };
}

/** Nothing is stored or read until the returned function is called. */
export async function holdWorkers(page: Page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held: (() => void)[] = [];
    Worker.prototype.postMessage = function (...values: unknown[]) {
      held.push(() => Reflect.apply(postMessage, this, values));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of held) send();
    };
  });
  return () => release.evaluate((run) => run());
}

/** Runs in each page. Keeps the ids of the calls that SQLite has yet to answer. */
export function trackDatabase() {
  const { postMessage } = Worker.prototype;
  const unanswered = new Set<number>();
  const noteAnswer = ({ data }: MessageEvent) => unanswered.delete(data.id);
  Object.assign(window, { unanswered });
  Worker.prototype.postMessage = function (message, ...rest: unknown[]) {
    if (message?.isSync === false) {
      unanswered.add(message.id);
      this.addEventListener('message', noteAnswer);
    }
    Reflect.apply(postMessage, this, [message, ...rest]);
  };
}

/** Before a restart, as the screen shows some changes ahead of the database. */
export const whenStored = (page: Page) => page.waitForFunction('unanswered.size === 0');
