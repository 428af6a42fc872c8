import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useImport } from '@/hooks/imports/useImport';
import { searchLibrary } from '@/hooks/library/searchLibrary';
import { openDocument } from '@/hooks/navigation';
import { carryToastOver } from '@/store/notices';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

const MARK = require('../../../assets/mark.png');

const ON_BAND = { color: 'onFill', fill: 'veil' } as const;

export function Band() {
  const colors = useColors();
  const importFiles = useImport();

  // Home lists only what has been opened, so it would show nothing of an import.
  async function importToLibrary() {
    const added = await importFiles({ folderId: null });
    if (added.length === 0) return;
    if (added.length === 1 && added[0].warning === null) return openDocument(added[0].id);
    carryToastOver();
    router.navigate('/library');
  }

  return (
    <View style={[styles.band, { backgroundColor: colors.primaryFill }]}>
      <Image
        aria-hidden
        source={MARK}
        cachePolicy="memory"
        contentFit="contain"
        style={styles.mark}
      />
      <View style={styles.words}>
        <Text role="heading" variant="bandTitle" maxFontSizeMultiplier={BAR_SCALE} color="onFill">
          Deckle
        </Text>
        <Text variant="meta" maxFontSizeMultiplier={BAR_SCALE} color="onFill">
          Stays on this phone
        </Text>
      </View>
      <IconButton icon="search" label="Search" {...ON_BAND} onPress={searchLibrary} />
      <IconButton icon="download-outline" label="Import" {...ON_BAND} onPress={importToLibrary} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.lg,
    paddingLeft: SPACE.xl,
    paddingRight: 14,
  },
  mark: { width: 32, height: 38 },
  words: { flex: 1, marginLeft: SPACE.md },
});
