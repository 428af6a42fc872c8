import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { placeName } from '@/hooks/library/itemWording';
import { useTrail } from '@/hooks/library/useTrail';

import { FolderChooser } from './FolderChooser';

interface FolderFieldProps {
  folderId: string | null;
  onChange(folderId: string | null): void;
}

/** Where a new file will be saved. */
export function FolderField({ folderId, onChange }: FolderFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const place = placeName(useTrail(folderId));
  return (
    <>
      <Row
        icon="folder-outline"
        accent="blue"
        label="Folder"
        detail={place}
        fill="field"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <FolderChooser
          title="Choose a folder"
          confirmLabel="Save here"
          initialFolderId={folderId}
          onChoose={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
