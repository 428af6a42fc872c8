import { norm, type Line } from './plane';

/** Running sums from which the closest line to some points follows. */
export const createLineFit = () => ({ weight: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0 });
export type LineFit = ReturnType<typeof createLineFit>;

export function addToFit(fit: LineFit, x: number, y: number, weight: number) {
  fit.weight += weight;
  fit.x += weight * x;
  fit.y += weight * y;
  fit.xx += weight * x * x;
  fit.xy += weight * x * y;
  fit.yy += weight * y * y;
}

/** The points' main axis, pointing the way that `heading` does. */
export function fittedLine(fit: LineFit, heading: Line): Line {
  const x = fit.x / fit.weight;
  const y = fit.y / fit.weight;
  const xy = fit.xy / fit.weight - x * y;
  const lean = ((fit.xx - fit.yy) / fit.weight - x * x + y * y) / 2;
  const spread = norm(lean, xy);
  if (spread === 0) return heading;
  const dx = lean > 0 ? spread + lean : xy;
  const dy = lean > 0 ? xy : spread - lean;
  const length = dx * heading.dx + dy * heading.dy < 0 ? -norm(dx, dy) : norm(dx, dy);
  return { x, y, dx: dx / length, dy: dy / length };
}
