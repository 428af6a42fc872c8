import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { headingOf } from '@/components/library/documentLooks';
import { NameDialog } from '@/components/library/NameDialog';
import { openTool, TOOLS } from '@/components/tools/toolList';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { SaveButton } from '@/components/viewer/SaveButton';
import { ShareButton } from '@/components/viewer/ShareButton';
import type { Document } from '@/domain/document';
import { mendName } from '@/domain/names';
import type { OfficeType } from '@/domain/office';
import type { Editing } from '@/hooks/office/editing';
import { useSaving } from '@/hooks/office/useSaving';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';

interface EditorHeaderProps<Type extends OfficeType> {
  document: Document;
  editing: Editing<Type>;
}

export function EditorHeader<Type extends OfficeType>({
  document,
  editing,
}: EditorHeaderProps<Type>) {
  const { doing, save, saveAsCopy, share, afterTyping } = useSaving(editing);
  const [overlay, setOverlay] = useState<'menu' | 'copyName' | null>(null);
  const close = () => setOverlay(null);
  const isEdited = useStore(editing.store, (state) => state.isDirty || state.landingCount > 0);
  const hasDraft = useStore(editing.store, (state) => state.hasDraft);
  const heading = headingOf([document]);
  const standing = isEdited ? 'Edited' : hasDraft ? 'Draft' : heading.subtitle;
  useLeaveQuestion(document.name, editing);

  const menu: MenuItemProps[] = [
    { label: 'Save as copy', icon: 'copy-outline', onPress: () => setOverlay('copyName') },
    {
      label: 'Convert to PDF',
      icon: TOOLS.convert.icon,
      onPress: () => openTool(TOOLS.convert, [document], { startsAtOnce: true }),
    },
  ];

  return (
    <Header align="left" title={document.name} subtitle={doing ?? standing}>
      <View style={styles.actions}>
        <SaveButton isDue={isEdited || hasDraft} isBusy={doing !== null} onPress={save} />
        <ShareButton isBusy={doing !== null} onPress={share} />
        <IconButton
          icon="ellipsis-vertical"
          label="More"
          fill="panel"
          onPress={() => afterTyping(() => setOverlay('menu'))}
        />
      </View>
      {overlay === 'menu' && <MenuSheet {...heading} groups={[menu]} onClose={close} />}
      {overlay === 'copyName' && (
        <NameDialog
          title="Save as copy"
          confirmLabel="Save copy"
          initialName={mendName(`${document.name} copy`)}
          onConfirm={saveAsCopy}
          onClose={close}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
