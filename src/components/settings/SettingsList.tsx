import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { StorageUsed } from '@/components/library/StorageUsed';
import { ClearDrafts } from '@/components/marks/ClearDrafts';
import { RetentionSetting } from '@/components/recycler/RetentionSetting';
import type { Choice } from '@/components/ui/ChoiceDialog';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabTitle } from '@/components/ui/TabTitle';
import { ABOVE_TAB_BAR, ToastBar } from '@/components/ui/ToastBar';
import { SCAN_FORMATS } from '@/domain/scan';
import type { ThemeChoice } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';

import config from '../../../app.json';
import { ChoiceSetting } from './ChoiceSetting';

const THEMES: Choice<ThemeChoice>[] = [
  { value: 'light', label: 'Light slate', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark slate', icon: 'moon-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

const FORMATS = SCAN_FORMATS.map((value) => ({ value, ...TYPE_LOOKS[value] }));

export function SettingsList() {
  const { settings } = useServices();
  const { theme, defaultExport } = useSettings();
  return (
    <Screen isTab>
      <TabTitle title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Appearance">
          <ChoiceSetting
            label="Theme"
            icon="color-palette-outline"
            accent="violet"
            choices={THEMES}
            chosen={theme}
            onChoose={(chosen) => attempt(settings.update({ theme: chosen }))}
          />
        </Section>
        <Section title="Documents">
          <ChoiceSetting
            label="Default export format"
            icon="document-outline"
            accent="blue"
            choices={FORMATS}
            chosen={defaultExport}
            onChoose={(chosen) => attempt(settings.update({ defaultExport: chosen }))}
          />
          <Row
            icon="create-outline"
            accent="pink"
            label="Signatures"
            detail="The ones that you sign with"
            onPress={() => router.navigate('/signatures')}
          />
        </Section>
        <Section title="Storage">
          <StorageUsed />
          <RetentionSetting />
          <ClearDrafts />
        </Section>
        <Section title="About">
          <Row
            icon="shield-checkmark-outline"
            accent="green"
            label="Privacy"
            detail="No account, no internet, no backup"
            onPress={() => router.navigate('/privacy')}
          />
          <Row
            icon="information-circle-outline"
            accent="cyan"
            label={`Deckle ${config.expo.version}`}
            detail="Open-source licences"
            onPress={() => router.navigate('/licences')}
          />
        </Section>
      </ScrollView>
      <ToastBar bottom={ABOVE_TAB_BAR} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xxl, padding: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.huge },
});
