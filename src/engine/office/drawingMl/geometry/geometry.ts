import type { Path } from '@/domain/drawing';

export interface GeometryPart {
  path: Path;
  /** `none`, or how its fill differs from the shape's: `darken`, `lightenLess` and so on. */
  shading?: string;
  isUnstroked?: boolean;
}

export type Edges = readonly [left: number, top: number, right: number, bottom: number];

/** A shape's paths, in points from its own top left. All are filled by the even-odd rule. */
export interface Geometry {
  parts: readonly GeometryPart[];
  /** Where its text goes. Null for the whole shape. */
  text: Edges | null;
}
