import { Redirect } from 'expo-router';

import { LongText } from '@/components/textFile/LongText';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useLicences } from '@/hooks/licences/useLicences';

export function LicenceText({ workIndex }: { workIndex: number }) {
  const licences = useLicences();
  const work = licences?.works[workIndex];
  if (licences && !work) return <Redirect href="/licences" />;
  return (
    <Screen>
      <Header title={work?.name ?? ''} subtitle={work?.licence} />
      {work ? (
        <LongText text={work.textIndexes.map((index) => licences.texts[index]).join('\n\n')} />
      ) : (
        <Spinner label="Loading" />
      )}
    </Screen>
  );
}
