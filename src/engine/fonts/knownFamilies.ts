import type { OfficeFamily } from '@/domain/ports/fonts';

/** Ascent, descent and line gap, in ems. */
export type LineEms = readonly [ascent: number, descent: number, gap: number];

export const LINE_EMS: Record<OfficeFamily, LineEms> = {
  Carlito: [0.9521, 0.2686, 0],
  Caladea: [0.9, 0.25, 0],
  Arimo: [0.9053, 0.2119, 0.0327],
  Tinos: [0.8911, 0.2163, 0.0425],
  Cousine: [0.8325, 0.3003, 0],
};

export const NOTO_LINE_EMS: LineEms = [1.069, 0.293, 0];
/** Word spaces East Asian text at 1.3 ems, whatever its font declares. */
export const EAST_ASIAN_LINE_EMS: LineEms = [1.04, 0.265, 0];

/** Families with the very widths of a bundled one. Names are in small letters, without spaces. */
export const TWINS: Record<OfficeFamily, RegExp> = {
  Carlito: /^(calibri|carlito)$/,
  Caladea: /^(cambria(math)?|caladea)$/,
  Arimo: /^(arial|helvetica|helv|arimo|liberationsans|albany|nimbussansl?|swiss721)$/,
  Tinos: /^(times(new)?(roman)?|tmsrmn|tinos|liberationserif|thorndale|cgtimes|nimbusroman.*)$/,
  Cousine: /^(courier(new)?|cousine|liberationmono|cumberland|nimbusmono.*)$/,
};

/** The share of the font size at which Noto's Arabic looks as large as that of a document's font. */
export const arabicSizeOf = (name: string) =>
  /^(traditionalarabic|sakkalmajalla|arabictypesetting)/.test(name) ? 0.7 : 0.85;

type Likeness = readonly [
  name: RegExp,
  family: OfficeFamily,
  widthScale: number,
  boldWidthScale: number,
  line?: LineEms,
];

/**
 * Well-known families: the nearest bundled one, roughly how much wider their running text is, and
 * their line spacing. With these, lines and pages break near where the author saw them break.
 */
export const LIKENESSES: readonly Likeness[] = [
  [/^calibri/, 'Carlito', 0.99, 1],
  [/^aptos(narrow|display)/, 'Carlito', 1, 1.01],
  [/^aptosmono/, 'Cousine', 1, 1, [0.939, 0.282, 0]],
  [/^aptos/, 'Arimo', 0.97, 0.95, [0.939, 0.282, 0]],
  [/^(candara|corbel)/, 'Carlito', 1.02, 1.04],
  [/^constantia/, 'Caladea', 1.06, 1.06, LINE_EMS.Carlito],
  [/^consolas/, 'Cousine', 0.916, 0.916, [0.92, 0.251, 0]],
  [/^lucidaconsole/, 'Cousine', 1, 1, [0.789, 0.211, 0]],
  [/^(dejavusansmono|lucidasanstypewriter|menlo|monaco)/, 'Cousine', 1, 1, [0.928, 0.236, 0]],
  [/^(arial|helvetica|liberationsans)narrow/, 'Arimo', 0.82, 0.82, [0.936, 0.212, 0]],
  [/^arialblack/, 'Arimo', 1.17, 1.17, [1.101, 0.31, 0]],
  [/^arialunicode/, 'Arimo', 1, 1, [1.069, 0.271, 0]],
  [/^impact/, 'Arimo', 0.87, 0.87, [1.009, 0.211, 0]],
  [/^verdana/, 'Arimo', 1.14, 1.19, [1.005, 0.21, 0]],
  [/^(dejavu|bitstreamvera)sans$/, 'Arimo', 1.135, 1.19, [0.928, 0.236, 0]],
  [/^(dejavu|bitstreamvera)serif$/, 'Tinos', 1.27, 1.33, [0.928, 0.236, 0]],
  [/^tahoma/, 'Arimo', 1, 1.06, [1, 0.207, 0]],
  [/^segoe/, 'Arimo', 1, 1.01, [1.079, 0.251, 0]],
  [/^trebuchet/, 'Arimo', 1.02, 1.01, [0.939, 0.222, 0]],
  [/^centurygothic/, 'Arimo', 1.09, 1.03, [1.005, 0.22, 0]],
  [/^franklingothic(book|medium|demi)?$/, 'Arimo', 0.95, 0.9, [0.917, 0.217, 0]],
  [/^gillsans$/, 'Carlito', 1, 1.12, [0.929, 0.23, 0]],
  [/^twcen$/, 'Carlito', 0.99, 1, [0.856, 0.233, 0]],
  [/^lucida(sans|grande)/, 'Arimo', 1.1, 1.1, [0.967, 0.211, 0]],
  [/^comicsans/, 'Arimo', 1.06, 1.05, [1.102, 0.292, 0]],
  [/^(myriad|sourcesans)/, 'Carlito', 1.02, 1.06],
  [/^lato$/, 'Carlito', 1.07, 1.07, [0.987, 0.213, 0]],
  [/^opensans$/, 'Arimo', 1.05, 1.06, NOTO_LINE_EMS],
  [/^roboto$/, 'Arimo', 1, 0.95, [0.95, 0.25, 0]],
  [/^(montserrat|poppins)$/, 'Arimo', 1.13, 1.11, [0.968, 0.251, 0]],
  [/^georgia/, 'Tinos', 1.1, 1.2, [0.917, 0.219, 0]],
  [/garamond/, 'Tinos', 0.96, 0.98, [0.862, 0.263, 0]],
  [/^perpetua$/, 'Tinos', 0.88, 0.98, [0.82, 0.326, 0]],
  [/^palatinolinotype/, 'Tinos', 1.1, 1.07, [1.05, 0.299, 0]],
  [/^(palatino|bookantiqua)/, 'Tinos', 1.1, 1.07, [0.923, 0.282, 0]],
  [/^bookman/, 'Tinos', 1.22, 1.23, [0.942, 0.232, 0]],
  [/^(new)?century/, 'Tinos', 1.14, 1.21, [0.986, 0.216, 0]],
  [/^merriweather$/, 'Tinos', 1.22, 1.19, [0.984, 0.273, 0]],
  [/^rockwell$/, 'Caladea', 1.1, 1.1, [0.946, 0.228, 0]],
  [/^traditionalarabic/, 'Tinos', 1, 1, [0.994, 0.5, 0]],
  [/^simplifiedarabic/, 'Arimo', 1, 1, [1.18, 0.478, 0]],
  [/^sakkalmajalla/, 'Carlito', 1, 1, [0.884, 0.513, 0]],
  [/^symbol$/, 'Tinos', 1, 1, [0.891, 0.211, 0]],
  [/^(wing|web)dings/, 'Arimo', 1, 1, [0.899, 0.211, 0]],
  [/simsun|mincho|mingliu|batang|song|kai|[宋明楷]|바탕/, 'Tinos', 1, 1, EAST_ASIAN_LINE_EMS],
  [
    /hei(ti|ui)?$|^(msp?|msui|yu|malgun)gothic|meiryo|gulim|dotum|dengxian|[\u3040-\ud7af]/,
    'Arimo',
    1,
    1,
    EAST_ASIAN_LINE_EMS,
  ],
];
