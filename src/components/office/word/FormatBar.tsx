import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { EMPHASES, type Emphasis } from '@/domain/word';
import type { Editing } from '@/hooks/office/editing';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { useBackButton } from '@/hooks/useBackButton';
import { TYPE } from '@/theme/type';

import { EditorBar } from '../EditorBar';
import { OptionsRow } from './OptionsRow';
import { ParagraphMenu } from './ParagraphMenu';
import { RestingBar } from './RestingBar';

const LABELS = { bold: 'Bold', italic: 'Italic', underline: 'Underline' };

// Eight least targets. On a narrower phone, Bullets moves into More, which would be out of sight.
const WIDTH_FOR_ALL = 384;

function EmphasisButton({ name }: { name: keyof Emphasis }) {
  const { toggleEmphasis } = useWriting();
  const isOn = useWritten(({ caret }) => caret.emphasis()[name] ?? false);
  return (
    <BarButton
      icon={(color) => (
        <Text aria-hidden allowFontScaling={false} style={[styles.letter, styles[name], { color }]}>
          {LABELS[name][0]}
        </Text>
      )}
      label={LABELS[name]}
      role="switch"
      aria-checked={isOn}
      isActive={isOn}
      onPress={() => toggleEmphasis(name)}
    />
  );
}

export function FormatBar({ editing }: { editing: Editing<'docx'> }) {
  const { caret, toggleBullets } = useWriting();
  const key = useWritten((_, state) => state.caret?.key);
  const paragraph = useWritten(({ file }) => (key === undefined ? undefined : file.paragraph(key)));
  const [showsStyles, setShowsStyles] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  const hasBulletsButton = useWindowDimensions().width >= WIDTH_FOR_ALL;
  const isResting = !paragraph || paragraph.isLocked;
  const isBullet = paragraph?.list?.isBullet ?? false;
  useBackButton(() => setShowsStyles(false), showsStyles && !isResting);
  const bullets: MenuItemProps = {
    icon: 'list-outline',
    label: isBullet ? 'Remove the bullet' : 'Bullets',
    onPress: toggleBullets,
  };

  if (isResting) return <RestingBar editing={editing} isLocked={paragraph !== undefined} />;

  return (
    <>
      <OptionsRow
        paragraph={paragraph}
        showsStyles={showsStyles}
        onStyled={() => setShowsStyles(false)}
      />
      <EditorBar editing={editing}>
        {EMPHASES.map((name) => (
          <EmphasisButton key={name} name={name} />
        ))}
        <BarButton
          icon="text-outline"
          label="Style"
          aria-expanded={showsStyles}
          isActive={showsStyles}
          onPress={() => {
            setShowsStyles(!showsStyles);
            caret.restore();
          }}
        />
        {hasBulletsButton && (
          <BarButton
            icon="list-outline"
            label="Bullets"
            role="switch"
            aria-checked={isBullet}
            isActive={isBullet}
            onPress={toggleBullets}
          />
        )}
        <BarButton
          icon="ellipsis-horizontal"
          label="More"
          aria-label="More tools"
          onPress={() => setShowsMenu(true)}
        />
      </EditorBar>
      {showsMenu && key !== undefined && (
        <ParagraphMenu
          paragraphKey={key}
          formats={hasBulletsButton ? [] : [bullets]}
          onClose={() => setShowsMenu(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letter: { minWidth: 20, fontSize: 19, lineHeight: 24, textAlign: 'center' },
  bold: { fontFamily: TYPE.title.fontFamily },
  italic: { fontFamily: 'serif', fontStyle: 'italic', fontSize: 20 },
  underline: { fontFamily: TYPE.label.fontFamily, fontSize: 18, textDecorationLine: 'underline' },
});
