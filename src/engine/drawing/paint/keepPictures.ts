// Screens import this at start-up, so it must not load the painter.
let keeperCount = 0;
const forgetters = new Set<() => void>();

/** Keeps decoded pictures from one painting to the next, until the function that it gives is called. */
export function keepPictures(): () => void {
  keeperCount++;
  return () => {
    if (--keeperCount === 0) forgetters.forEach((forget) => forget());
  };
}

export const arePicturesKept = () => keeperCount > 0;

export const whenPicturesAreLetGo = (forget: () => void) => void forgetters.add(forget);
