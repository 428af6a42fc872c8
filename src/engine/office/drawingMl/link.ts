import type { LinkTarget } from '@/domain/drawing';

import { type DrawingContext, relationshipOf } from './context';
import type { MaybeElement } from './units';

/** Where a `hlinkClick` leads. */
export function linkOf(click: MaybeElement, context: DrawingContext): LinkTarget | undefined {
  if (!click) return undefined;
  const related = relationshipOf(click, 'id', context);
  return related?.isExternal ? { url: related.target } : context.host.innerLink?.(click, context);
}
