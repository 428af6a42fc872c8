import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { cancelImport, useImporting } from '@/store/importing';

// Most imports end sooner, and the sheet would only flash.
const SHOW_AFTER_MS = 300;

/** Mounted once, for every screen that imports. */
export function ImportProgress() {
  const isCopying = useImporting(({ progress }) => progress !== null);
  return isCopying ? <ProgressSheet /> : null;
}

function ProgressSheet() {
  const { progress, isCancelled } = useImporting();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue || !progress) return null;

  const { name, doneCount, totalCount } = progress;
  return (
    <Sheet
      title="Importing"
      subtitle={`File ${doneCount + 1} of ${totalCount}`}
      ignoresBackdrop
      onClose={cancelImport}
      footer={<Button label="Cancel" look="plain" isBusy={isCancelled} onPress={cancelImport} />}
    >
      <ProgressBar label="Importing" share={doneCount / totalCount} />
      <Text variant="label" color="secondText" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
    </Sheet>
  );
}
