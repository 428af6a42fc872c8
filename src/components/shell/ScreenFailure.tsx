import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppError } from '@/domain/errors';
import { goHome } from '@/hooks/navigation';
import { useChosenPalette } from '@/hooks/useChosenPalette';
import { PaletteContext } from '@/theme/palette';

import { Breakdown } from './Breakdown';

const FAILURE = new AppError(
  'unexpected',
  'This screen could not be shown. Your documents and scans are safe.',
);

/** Stands in for a screen that threw while it was drawn. */
export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  return (
    <PaletteContext value={useChosenPalette()}>
      <Breakdown
        error={FAILURE}
        actionLabel="Back to Home"
        onAction={() => {
          goHome();
          void retry();
        }}
      />
    </PaletteContext>
  );
}
