import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Work } from '@/domain/licences';
import { useLicences } from '@/hooks/licences/useLicences';
import type { Accent } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { joinFacts } from '@/utils/wording';

const LOOKS: Record<Work['group'], { icon: IconName; accent: Accent }> = {
  Engines: { icon: 'hardware-chip-outline', accent: 'blue' },
  Fonts: { icon: 'text-outline', accent: 'violet' },
  'Android libraries': { icon: 'logo-android', accent: 'green' },
  Packages: { icon: 'cube-outline', accent: 'orange' },
};

const openLicence = (index: number) =>
  router.navigate({ pathname: '/licences/[work]', params: { work: index } });

export function LicenceList() {
  const works = useLicences()?.works;
  return (
    <Screen>
      <Header title="Licences" />
      {works ? (
        <FlashList
          data={works}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Text color="secondText" style={styles.thanks}>
              Deckle is built on the work of these projects. Tap one to read its licence.
            </Text>
          }
          renderItem={({ item, index }) => (
            <WorkRow
              work={item}
              startsGroup={item.group !== works[index - 1]?.group}
              onPress={() => openLicence(index)}
            />
          )}
        />
      ) : (
        <Spinner label="Loading" />
      )}
    </Screen>
  );
}

interface WorkRowProps {
  work: Work;
  startsGroup: boolean;
  onPress(): void;
}

function WorkRow({ work: { name, group, detail, licence }, startsGroup, onPress }: WorkRowProps) {
  const row = (
    <Row {...LOOKS[group]} label={name} detail={joinFacts(detail, licence)} onPress={onPress} />
  );
  return (
    <View style={startsGroup ? styles.groupStart : styles.row}>
      {startsGroup ? <Section title={group}>{row}</Section> : row}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, paddingTop: SPACE.sm },
  thanks: { paddingHorizontal: SPACE.xs },
  groupStart: { paddingTop: SPACE.xxl },
  row: { paddingTop: SPACE.sm },
});
