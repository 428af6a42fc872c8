import { useLocalSearchParams } from 'expo-router';

import { CloseUp } from '@/components/scan/editor/CloseUp';
import { WithScanPage } from '@/components/scan/WithScanPage';

export default function CloseUpRoute() {
  const params = useLocalSearchParams<{ id: string; page: string }>();
  return (
    <WithScanPage scanId={params.id} pageId={params.page}>
      {(page) => <CloseUp page={page} />}
    </WithScanPage>
  );
}
