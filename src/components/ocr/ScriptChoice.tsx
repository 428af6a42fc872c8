import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SCRIPT_NAMES, SCRIPTS } from '@/domain/ports/recogniser';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/settings';
import { SPACE } from '@/theme/metrics';

import { SCRIPT_USES, SCRIPTS_NOT_READ } from './scriptWording';

/** The choice is remembered, and holds wherever text is recognised. */
export function ScriptChoice() {
  const { settings } = useServices();
  const chosen = useSettings(({ ocrScript }) => ocrScript);
  return (
    <View>
      <Text variant="label">Script</Text>
      <View role="radiogroup" aria-label="Script" style={styles.chips}>
        {SCRIPTS.map((script) => (
          <View key={script} style={styles.slot}>
            <Chip
              label={SCRIPT_NAMES[script]}
              isChosen={script === chosen}
              onPress={() => attempt(settings.update({ ocrScript: script }))}
            />
          </View>
        ))}
      </View>
      <Text variant="meta" color="secondText">{`${SCRIPT_USES[chosen]} ${SCRIPTS_NOT_READ}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  slot: { flexGrow: 1, minWidth: '30%' },
});
