import { type ReactNode, useEffect, useState } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface WaitSheetProps {
  title: string;
  subtitle: string;
  isCancelled: boolean;
  onCancel(): void;
  children: ReactNode;
}

// Most work ends sooner, and the sheet would only flash.
const SHOW_AFTER_MS = 300;

/** Mounted for as long as the user waits for something that can be cancelled. */
export function WaitSheet({ isCancelled, onCancel, ...sheet }: WaitSheetProps) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const footer = <Button label="Cancel" look="plain" isBusy={isCancelled} onPress={onCancel} />;
  return isDue && <Sheet {...sheet} ignoresBackdrop onClose={onCancel} footer={footer} />;
}
