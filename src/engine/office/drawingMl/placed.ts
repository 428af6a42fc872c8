import type { Drawn } from '@/domain/drawing';

import type { XmlElement } from '../xml/tree';
import type { DrawingContext } from './context';
import type { FillSource } from './fill';
import type { Frame, Placer } from './frame';
import type { Lineage } from './inherit';

/** What the groups around an object give it. */
export interface Surroundings {
  place: Placer;
  groupFill?: FillSource;
}

/** An object whose place and ancestry have been worked out. */
export interface Placed extends Surroundings {
  /** The object, and then the placeholders that it inherits from. */
  lineage: readonly XmlElement[];
  listStyles: Lineage;
  frame: Frame;
}

/** Lets a frame draw the objects that it holds. */
export type DrawMembers = (
  members: readonly XmlElement[],
  surroundings: Surroundings,
  context: DrawingContext,
) => Promise<Drawn[]>;
