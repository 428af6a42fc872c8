const LUMA = [0.299, 0.587, 0.114];

/** A Skia colour matrix that stretches `black`–1 to 0–1, and keeps this share of the colour. */
export function toneMatrix(black: number, saturation: number): number[] {
  const gain = 1 / (1 - black);
  const rows = LUMA.map((_, row) => [
    ...LUMA.map(
      (luma, column) => gain * (luma * (1 - saturation) + (row === column ? saturation : 0)),
    ),
    0,
    -black * gain,
  ]);
  return [...rows.flat(), 0, 0, 0, 1, 0];
}
