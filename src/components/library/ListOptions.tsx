import { useState } from 'react';

import { type Choice, ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { LibrarySort } from '@/domain/listing';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/settings';

const SORTS: Choice<LibrarySort>[] = [
  { value: 'newest', label: 'Newest first', icon: 'time-outline' },
  { value: 'oldest', label: 'Oldest first', icon: 'hourglass-outline' },
  { value: 'nameUp', label: 'Name, A to Z', icon: 'arrow-down' },
  { value: 'nameDown', label: 'Name, Z to A', icon: 'arrow-up' },
  { value: 'largest', label: 'Largest first', icon: 'server-outline' },
];

/** The order, and list or grid. Both are remembered. */
export function ListOptions() {
  const { settings } = useServices();
  const { librarySort, libraryView } = useSettings();
  const [isSorting, setIsSorting] = useState(false);
  const otherView = libraryView === 'list' ? 'grid' : 'list';
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort"
        color="secondText"
        onPress={() => setIsSorting(true)}
      />
      <IconButton
        icon={`${otherView}-outline`}
        label={`Show as ${otherView}`}
        color="secondText"
        onPress={() => attempt(settings.update({ libraryView: otherView }))}
      />
      {isSorting && (
        <ChoiceDialog
          title="Sort"
          choices={SORTS}
          chosen={librarySort}
          onChoose={(chosen) => attempt(settings.update({ librarySort: chosen }))}
          onClose={() => setIsSorting(false)}
        />
      )}
    </>
  );
}
