// A card has room for a few names; the rest are counted.
const MOST_NAMED = 8;

function listOf(names: string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** A font's private sign shows nowhere else, so its number names it. */
const nameOf = (character: string) =>
  /^[\ud800-\uf8ff]$/.test(character)
    ? `U+${character.charCodeAt(0).toString(16).toUpperCase()}`
    : character;

export type Notes = ReturnType<typeof createNotes>;

/** Gathers what a conversion replaced or left out, for its card. Saying a thing twice lists it once. */
export function createNotes() {
  const fonts = new Map<string, string>();
  const twins = new Map<string, string>();
  const characters = new Set<string>();
  const omissions = new Set<string>();
  const sentences = new Set<string>();

  return {
    replacedFont: (wanted: string, used: string, hasSameWidths = false) =>
      void (wanted !== used && (hasSameWidths ? twins : fonts).set(wanted, used)),
    missingCharacter: (character: string) => void characters.add(nameOf(character)),
    /** A kind of thing, in the plural and in small letters: "videos", "comments". */
    leftOut: (things: string) => void omissions.add(things),
    /** A whole sentence. */
    add: (sentence: string) => void sentences.add(sentence),
    list(): string[] {
      const pairOf = ([wanted, used]: [string, string]) => `${wanted} with ${used}`;
      const lists = {
        'Fonts replaced': Array.from(fonts, pairOf),
        'Fonts replaced by ones of the same widths': Array.from(twins.keys()),
        'Left out, as no font here has them': Array.from(characters),
        'Left out': Array.from(omissions),
      };
      return Object.entries(lists)
        .filter(([, names]) => names.length > 0)
        .map(([heading, names]) => `${heading}: ${listOf(names)}.`)
        .concat(Array.from(sentences));
    },
  };
}
