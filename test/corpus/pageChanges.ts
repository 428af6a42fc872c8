import { spawnSync } from 'node:child_process';

const PPM_HEADER = /^P6\s(\d+) (\d+)\s255\s/;
// Averaging over a patch hides the shift of a pixel that any resampling brings.
const PATCH_PX = 8;

export interface RenderedPage {
  widthPx: number;
  rgb: Buffer;
}

/** Small, which is quick and still shows a lost picture or font. */
export function renderWithPoppler(path: string): RenderedPage[] {
  const pages: RenderedPage[] = [];
  let rest = spawnSync('pdftoppm', ['-scale-to', '240', path], { maxBuffer: 1 << 28 }).stdout;
  for (let header; (header = PPM_HEADER.exec(rest.toString('latin1', 0, 40)));) {
    const [widthPx, heightPx] = header.slice(1).map(Number);
    const end = header[0].length + widthPx * heightPx * 3;
    pages.push({ widthPx, rgb: rest.subarray(header[0].length, end) });
    rest = rest.subarray(end);
  }
  return pages;
}

/** How far the colour of each patch has moved, from 0 to 255. */
export function changeBetween({ widthPx, rgb }: RenderedPage, after: RenderedPage) {
  if (after.widthPx !== widthPx || after.rgb.length !== rgb.length)
    return { mean: 255, worst: 255 };
  const across = Math.ceil(widthPx / PATCH_PX);
  const sums = new Float64Array(3 * across * Math.ceil(rgb.length / 3 / widthPx / PATCH_PX));
  for (let at = 0; at < rgb.length; at++) {
    const patch =
      Math.floor(at / 3 / widthPx / PATCH_PX) * across +
      Math.floor(((at / 3) % widthPx) / PATCH_PX);
    sums[3 * patch + (at % 3)] += rgb[at] - after.rgb[at];
  }
  const changes = sums.map((sum) => Math.abs(sum) / PATCH_PX ** 2);
  return {
    mean: changes.reduce((sum, one) => sum + one) / changes.length,
    worst: Math.max(...changes),
  };
}
