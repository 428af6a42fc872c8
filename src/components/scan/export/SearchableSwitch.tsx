import { StyleSheet, View } from 'react-native';

import { ScriptChoice } from '@/components/ocr/ScriptChoice';
import { Toggle } from '@/components/ui/Toggle';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/settings';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

/** It stays as it is set, for the scans to come. */
export function SearchableSwitch() {
  const colors = useColors();
  const { settings } = useServices();
  const isOn = useSettings(({ scanText }) => scanText === 'searchable');
  return (
    <View style={[styles.panel, { backgroundColor: colors.field, borderColor: colors.border }]}>
      <Toggle
        label="Searchable text"
        hint="Find and select its words in any reader"
        isOn={isOn}
        onChange={(isWanted) =>
          attempt(settings.update({ scanText: isWanted ? 'searchable' : 'none' }))
        }
      />
      {isOn && <ScriptChoice />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
