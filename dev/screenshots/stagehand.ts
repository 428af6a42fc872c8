// Runs in the page, and holds a passing state still for as long as its pictures take.

/** A stalled disk keeps work busy, and a full one makes it fail. */
export type Disk = 'sound' | 'stalled' | 'full';

// Timers this long take a toast or a hint away. Shorter ones drive work and layout.
const LINGERING_MS = 2500;

let disk: Disk = 'sound';
let diskChange = Promise.withResolvers<void>();
let posingEndsAt = 0;

export function setDisk(state: Disk) {
  disk = state;
  diskChange.resolve();
  diskChange = Promise.withResolvers();
}

export const setPosing = (isOn: boolean) =>
  void (posingEndsAt = isOn ? Infinity : performance.now());

export function rigThePage() {
  const { createWritable } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.createWritable = async function (options) {
    while (disk === 'stalled') await diskChange.promise;
    if (disk === 'full') throw new DOMException('The disk is full', 'QuotaExceededError');
    return createWritable.call(this, options);
  };

  const { setTimeout: start } = window;
  Object.assign(window, {
    setTimeout(run: (...values: unknown[]) => void, ms = 0, ...values: unknown[]) {
      if (ms < LINGERING_MS) return start(run, ms, ...values);
      // `clearTimeout` stops an interval too.
      const timer = setInterval(() => {
        if (performance.now() - ms < posingEndsAt) return;
        clearInterval(timer);
        run(...values);
      }, ms);
      return timer;
    },
  });
}

const QUIET_FRAMES = 3;
// Progress that ticks on would never let the page rest.
const MOST_FRAMES = 60;

/** Resolves once the page has stopped changing. */
export async function whenStill() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MOST_FRAMES && quietFrames++ < QUIET_FRAMES; frame++) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}
