import type { ReactNode } from 'react';

import type { AppError } from '@/domain/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: AppError;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function ErrorState({ error, children }: ErrorStateProps) {
  return (
    <EmptyState icon="alert-circle-outline" accent="red" title={error.message} hint={error.reason}>
      {children}
    </EmptyState>
  );
}
