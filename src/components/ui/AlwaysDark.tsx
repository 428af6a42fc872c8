import type { ReactNode } from 'react';

import { DARK } from '@/theme/colors';
import { PaletteContext } from '@/theme/palette';

/** For screens that show a photo, whose edges are hard to judge on white. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  return <PaletteContext value={DARK}>{children}</PaletteContext>;
}
