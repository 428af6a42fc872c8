import { boxOnto } from '../../../../drawing/matrix';
import { boundsOf } from '../../../../drawing/paths';
import { moved, polygon, type Preset, type Presets, shape, type Size, upTo } from './kit';

/** Points at these distances from a centre, evenly round it from the top, stretched to the size. */
function radial({ w, h }: Size, radii: number[], textRadius: number, turn = 0) {
  const points = radii.flatMap((radius, index) => {
    const angle = (2 * Math.PI * (index + turn)) / radii.length;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  const outline = polygon(...points);
  const half = textRadius * Math.SQRT1_2;
  const box = { leftPt: 0, topPt: 0, widthPt: w, heightPt: h };
  return moved(shape([-half, -half, half, half], outline), boxOnto(boundsOf(outline), box));
}

const regular =
  (sides: number, turn: number): Preset =>
  (size) =>
    radial(size, Array<number>(sides).fill(1), Math.cos(Math.PI / sides) * 1.05, turn);

const star =
  (points: number, usualCore: number): Preset =>
  (size, core = usualCore) => {
    const inner = 2 * upTo(core, 0.5);
    return radial(size, Array.from({ length: points }, () => [1, inner]).flat(), inner);
  };

/** Spikes of uneven length. */
const explosion =
  (spikes: number[], core: number): Preset =>
  (size) =>
    radial(
      size,
      spikes.flatMap((spike) => [spike, core * (0.6 + spike * 0.45)]),
      core * 1.2,
      1.3,
    );

export const STARS: Presets = {
  pentagon: regular(5, 0),
  heptagon: regular(7, 0),
  decagon: regular(10, 0.5),
  dodecagon: regular(12, 0.5),
  star4: star(4, 0.125),
  star5: star(5, 0.191),
  star6: star(6, 0.289),
  star7: star(7, 0.346),
  star8: star(8, 0.375),
  star10: star(10, 0.425),
  star12: star(12, 0.375),
  star16: star(16, 0.375),
  star24: star(24, 0.375),
  star32: star(32, 0.375),
  irregularSeal1: explosion(
    [1.05, 0.92, 0.98, 1.03, 0.95, 0.86, 1.02, 0.84, 1.05, 0.95, 1.2, 0.82],
    0.58,
  ),
  irregularSeal2: explosion(
    [1.06, 0.9, 1.1, 0.82, 0.88, 0.78, 0.84, 0.9, 1.15, 1.1, 1, 0.85, 0.86, 0.84],
    0.54,
  ),
};
