import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { TabTitle } from '@/components/ui/TabTitle';
import { useTrail } from '@/hooks/library/useFolder';
import { useBackButton } from '@/hooks/useBackButton';
import { SPACE } from '@/theme/metrics';

import { Breadcrumb } from './Breadcrumb';
import { FolderContents } from './FolderContents';

export function Library() {
  const [folderId, setFolderId] = useState<string | null>(null);
  const parentId = useTrail(folderId).at(-1)?.parentId ?? null;
  useBackButton(() => setFolderId(parentId), useIsFocused() && folderId !== null);

  return (
    <Screen isTab>
      <TabTitle title="Library" />
      <View style={styles.breadcrumb}>
        <Breadcrumb folderId={folderId} onOpen={setFolderId} />
      </View>
      <FolderContents key={folderId} folderId={folderId} onOpenFolder={setFolderId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { marginTop: -SPACE.sm, paddingHorizontal: SPACE.xl },
});
