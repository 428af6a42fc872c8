/** Rows of eight dots in hexadecimal, repeated down to eight. */
const PATTERNS = new Map(
  Object.entries({
    horz: 'ff00000000000000',
    ltHorz: 'ff000000',
    dkHorz: 'ffff0000',
    narHorz: 'ff00',
    dashHorz: 'f00000000f000000',
    vert: '80',
    ltVert: '88',
    dkVert: 'cc',
    narVert: 'aa',
    dashVert: '8080808008080808',
    dnDiag: '8040201008040201',
    ltDnDiag: '88442211',
    dkDnDiag: 'cc663399',
    wdDnDiag: 'e070381c0e0783c1',
    dashDnDiag: '8844221100000000',
    upDiag: '0102040810204080',
    ltUpDiag: '11224488',
    dkUpDiag: '993366cc',
    wdUpDiag: 'c183070e1c3870e0',
    dashUpDiag: '1122448800000000',
    cross: 'ff80808080808080',
    lgGrid: 'ff80808080808080',
    smGrid: 'ff888888',
    dotGrid: 'aa00800080008000',
    diagCross: '8142241818244281',
    openDmnd: '8041221408142241',
    dotDmnd: '8000220008002200',
    solidDmnd: '10387cfe7c381000',
    smCheck: 'cccc3333',
    lgCheck: 'f0f0f0f00f0f0f0f',
    smConfetti: '8004200108400210',
    lgConfetti: 'c0cc0c6063031818',
    horzBrick: 'ff808080ff080808',
    diagBrick: '0102040818244281',
    plaid: 'aa55aa55f0f0f0f0',
    sphere: '778f8f8f77f8f8f8',
    weave: '8854224588152251',
    divot: '1008100001020100',
    shingle: '8142241804020101',
    wave: '0018a542',
    trellis: 'ff66ff99',
    zigZag: '81422418',
  }),
);

const EIGHT = [0, 1, 2, 3, 4, 5, 6, 7];

/** A dot's turn, from 0 to 63, in an ordered dither. */
function ditherRank(x: number, y: number): number {
  let rank = 0;
  for (let bit = 0; bit < 3; bit++) rank = rank * 4 + (((x ^ y) >> bit) & 1) * 2 + ((y >> bit) & 1);
  return rank;
}

export function patternRows(name: string): number[] {
  const hex = PATTERNS.get(name)?.repeat(8);
  if (hex) return EIGHT.map((y) => parseInt(hex.slice(2 * y, 2 * y + 2), 16));
  const dots = Math.round(((Number(name.slice('pct'.length)) || 50) * 64) / 100);
  return EIGHT.map((y) => EIGHT.reduce((row, x) => 2 * row + Number(ditherRank(x, y) < dots), 0));
}
