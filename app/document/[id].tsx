import { useLocalSearchParams } from 'expo-router';

import { Viewer } from '@/components/viewer/Viewer';

export default function DocumentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Viewer key={id} documentId={id} />;
}
