import { useLocalSearchParams } from 'expo-router';

import { OpenedFolder } from '@/components/library/OpenedFolder';

export default function FolderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OpenedFolder id={id} />;
}
