import { useLocalSearchParams } from 'expo-router';

import { ReadingScreen } from '@/components/ocr/ReadingScreen';

export default function TextRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingScreen key={id} documentId={id} />;
}
