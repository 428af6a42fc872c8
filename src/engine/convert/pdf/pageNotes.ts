import { cutBefore } from './measures';

const WORDING = {
  recognised: (pages: string) =>
    `The text of ${pages} was read from a scan. Check it for mistakes.`,
  unrecognised: (pages: string) =>
    `No text could be read from the scan on ${pages}, so it stays a picture.`,
  pictured: (pages: string) =>
    `The layout of ${pages} could not be read, so it is kept as a picture.`,
  blank: (pages: string) => `Left blank, as the PDF is damaged there: ${pages}.`,
  pictureLost: (pages: string) => `A picture on ${pages} could not be read, and is left out.`,
  shrunk: (pages: string) => `Made smaller, to fit Word’s largest paper: ${pages}.`,
};

type Happening = keyof typeof WORDING;

/** As in "pages 1–3, 7". */
function namePages(pageIndexes: Set<number>): string {
  const numbers = [...pageIndexes].map((index) => index + 1).sort((a, b) => a - b);
  const ranges = cutBefore(numbers, (number, before) => number > before + 1).map((range) =>
    range.length > 1 ? `${range[0]}–${range[range.length - 1]}` : range[0],
  );
  return `${numbers.length > 1 ? 'pages' : 'page'} ${ranges.join(', ')}`;
}

/** Gathers what happened to which pages, so that the card says each thing once. */
export function createPageNotes() {
  const happenings = new Map<Happening, Set<number>>();
  return {
    add(happening: Happening, pageIndex: number) {
      happenings.set(happening, (happenings.get(happening) ?? new Set<number>()).add(pageIndex));
    },
    list: () => [...happenings].map(([happening, pages]) => WORDING[happening](namePages(pages))),
  };
}

export type PageNotes = ReturnType<typeof createPageNotes>;
