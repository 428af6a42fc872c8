import { blend, dim, type Rgb } from './color';
import { hash, noise, ramp, roughNoise } from './noise';

export type Desk = (xMm: number, yMm: number) => Rgb;

const PLANK_WIDTH_MM = 142;
const CHECK_WIDTH_MM = 13;

function wood(early: Rgb, late: Rgb, grainDeg: number): Desk {
  const sine = Math.sin((grainDeg * Math.PI) / 180);
  const cosine = Math.cos((grainDeg * Math.PI) / 180);
  return (xMm, yMm) => {
    const across = yMm * cosine - xMm * sine + 55;
    const plank = Math.round(across / PLANK_WIDTH_MM);
    const fromMiddle = across - plank * PLANK_WIDTH_MM;
    const along = xMm * cosine + yMm * sine + plank * 730;

    // A plank is a flat cut through a trunk's rings, at a depth that wanders.
    const depth = 34 + 22 * noise(along / 310, plank) + 3 * roughNoise(along / 90, across / 17);
    const radius = Math.sqrt(fromMiddle ** 2 + depth ** 2) + 0.35 * noise(along / 7, across * 1.1);
    const years = radius / 3.4 + noise(radius / 9, plank);
    const season = years - Math.floor(years);
    const lateWood = ramp(0.2, 0.85, season) * ramp(1, 0.85, season);

    const streaks = roughNoise(along / 60, across / 2.2);
    const pores = ramp(0.45, 0.95, noise(along / 3.5, across * 2.8));
    const joint = ramp(0.9, 0.1, PLANK_WIDTH_MM / 2 - Math.abs(fromMiddle));
    const color = blend(early, late, 0.15 + 0.42 * lateWood + 0.28 * streaks + 0.3 * pores);
    return dim(color, (0.92 + 0.14 * hash(plank, 0)) * (1 - 0.5 * joint));
  };
}

export const oak = wood([196, 150, 100], [122, 80, 44], 12);
export const walnut = wood([120, 82, 56], [52, 32, 22], 71);

export const felt: Desk = (xMm, yMm) => {
  const fibres = 0.24 * roughNoise(xMm * 1.5, yMm * 1.5);
  return dim([40, 62, 58], 1 + fibres + 0.08 * roughNoise(xMm / 14, yMm / 14));
};

export const paleLaminate: Desk = (xMm, yMm) => {
  const brushing = 0.03 * roughNoise((xMm + 0.2 * yMm) / 45, (yMm - 0.2 * xMm) / 1.1);
  return dim([214, 210, 202], 1 + brushing + 0.015 * roughNoise(xMm / 50, yMm / 50));
};

export const slate: Desk = (xMm, yMm) => {
  const mottle = 0.14 * roughNoise(xMm / 38, yMm / 26) + 0.06 * roughNoise(xMm / 4, yMm / 4);
  const flecks = 0.4 * ramp(0.55, 0.8, roughNoise(xMm * 1.2, yMm * 1.2));
  return dim([88, 92, 100], 1 + mottle + flecks);
};

const stripe = (mm: number) => ramp(-0.12, 0.12, Math.sin((mm * Math.PI) / CHECK_WIDTH_MM));

export const gingham: Desk = (xMm, yMm) => {
  const ripple = noise((xMm + yMm) / 150, (xMm - yMm) / 55);
  const warp = 0.94 * xMm + 0.34 * yMm + 1.3 * ripple;
  const weft = 0.94 * yMm - 0.34 * xMm + 1.2 * noise(xMm / 48, yMm / 60);
  const weave = Math.sin(warp * 4.4) * Math.sin(weft * 4.4);
  const dye = stripe(warp) * (0.5 + 0.12 * weave) + stripe(weft) * (0.5 - 0.12 * weave);
  const slubs = noise(warp * 1.4, weft / 7) + noise(warp / 7, weft * 1.4);
  return dim(blend([226, 222, 212], [52, 88, 138], dye), 0.96 + 0.035 * slubs + 0.06 * ripple);
};
