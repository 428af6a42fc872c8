import { useLocalSearchParams } from 'expo-router';

import { LicenceText } from '@/components/licences/LicenceText';

export default function LicenceRoute() {
  const { work } = useLocalSearchParams<{ work: string }>();
  return <LicenceText workIndex={Number(work)} />;
}
