import { useLocalSearchParams } from 'expo-router';

import { LibraryBrowser } from '@/components/library/LibraryBrowser';

export default function FolderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LibraryBrowser key={id} startFolderId={id} />;
}
