import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { useTrail } from '@/hooks/library/useFolder';

import { ROOT_NAME } from './Breadcrumb';
import { FolderChooser } from './FolderChooser';

interface FolderFieldProps {
  folderId: string | null;
  onChange(folderId: string | null): void;
}

/** Where a new file will be saved. */
export function FolderField({ folderId, onChange }: FolderFieldProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const place = useTrail(folderId)
    .map(({ name }) => name)
    .join(' › ');
  return (
    <>
      <Row
        icon="folder-outline"
        accent="blue"
        label="Folder"
        detail={place || ROOT_NAME}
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
