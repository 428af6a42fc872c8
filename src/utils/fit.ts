/** In the screen's own units. */
export interface Size {
  width: number;
  height: number;
}

/** The largest box of these proportions (width over height) that fits, in whole units. */
export function fitInside(aspect: number, bounds: Size): Size {
  const width = Math.max(0, Math.min(bounds.width, bounds.height * aspect));
  return { width: Math.round(width), height: Math.round(width / aspect) };
}
