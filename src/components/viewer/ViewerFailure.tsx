import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import type { AppError } from '@/domain/errors';
import { goBack } from '@/hooks/navigation';

interface ViewerFailureProps {
  error: AppError;
  onRetry?(): void;
  onShare?(): void;
}

/** Offers only the ways on that can help with this error. */
export function ViewerFailure({ error, onRetry, onShare }: ViewerFailureProps) {
  const mayOpenElsewhere = error.code === 'cannotOpen';
  const mayPass = !mayOpenElsewhere && error.code !== 'missing';
  return (
    <ErrorState error={error}>
      {mayOpenElsewhere && onShare && <Button label="Share to another app" onPress={onShare} />}
      {mayPass && onRetry && <Button label="Try again" onPress={onRetry} />}
      <Button label="Go back" look="plain" onPress={goBack} />
    </ErrorState>
  );
}
