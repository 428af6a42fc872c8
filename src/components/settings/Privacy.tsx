import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import type { Accent } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

const PROMISES: { icon: IconName; accent: Accent; title: string; text: string }[] = [
  {
    icon: 'cloud-offline-outline',
    accent: 'blue',
    title: 'No account, no internet',
    text: 'Deckle has no permission to go online. The only one it asks for is the camera, when you scan.',
  },
  {
    icon: 'lock-closed-outline',
    accent: 'violet',
    title: 'Private storage',
    text: 'Other apps cannot read your library. It is left out of cloud backups and phone-to-phone transfers. Files that Deckle makes carry no location or camera details.',
  },
  {
    icon: 'share-social-outline',
    accent: 'cyan',
    title: 'Nothing leaves until you tap',
    text: 'There are three ways out. Share hands a read-only copy to the app that you choose, Save copy writes one where you choose, and Copy puts text on the clipboard.',
  },
  {
    icon: 'trash-outline',
    accent: 'green',
    title: 'Erased means erased',
    text: 'What you delete for good goes with its photos, thumbnails and temporary copies.',
  },
  {
    icon: 'warning-outline',
    accent: 'amber',
    title: 'Uninstalling erases your library',
    text: 'So does clearing Deckle’s storage, and there is no other copy. Share what you want to keep first, and before you change phones.',
  },
];

export function Privacy() {
  return (
    <Screen>
      <Header title="Privacy" />
      <ScrollView contentContainerStyle={styles.content}>
        {PROMISES.map(({ icon, accent, title, text }) => (
          <Card key={title} style={styles.promise}>
            <TintedIcon name={icon} accent={accent} size={40} />
            <View style={styles.words}>
              <Text role="heading" variant="rowTitle">
                {title}
              </Text>
              <Text color="secondText">{text}</Text>
            </View>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
  promise: { flexDirection: 'row' },
  words: { flex: 1, gap: SPACE.xs },
});
