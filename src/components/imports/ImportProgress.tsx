import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { WaitSheet } from '@/components/ui/WaitSheet';
import { cancelImport, useImporting } from '@/store/importing';

/** Mounted once, for every screen that imports. */
export function ImportProgress() {
  const { progress, isCancelled } = useImporting();
  if (!progress) return null;

  const { name, doneCount, totalCount } = progress;
  return (
    <WaitSheet
      title="Importing"
      subtitle={`File ${doneCount + 1} of ${totalCount}`}
      isCancelled={isCancelled}
      onCancel={cancelImport}
    >
      <ProgressBar label="Importing" share={doneCount / totalCount} />
      <Text variant="label" color="secondText" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
    </WaitSheet>
  );
}
