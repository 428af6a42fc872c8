import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { textOfSpans } from '@/hooks/office/word/shownText';
import { useWriting } from '@/hooks/office/word/writing';

const SIDES = [
  ['above', 'arrow-up-outline'],
  ['below', 'arrow-down-outline'],
] as const;
const QUOTED_LETTERS = 60;

interface ParagraphMenuProps {
  paragraphKey: number;
  /** Those that the bar has no room for. */
  formats: MenuItemProps[];
  onClose(): void;
}

export function ParagraphMenu({ paragraphKey, formats, onClose }: ParagraphMenuProps) {
  const { file, caret, finding, addParagraph, deleteParagraph } = useWriting();
  const letters = Array.from(textOfSpans(caret.spansOf(paragraphKey)).replace(/\s+/g, ' ').trim());
  const opening =
    letters.slice(0, QUOTED_LETTERS).join('') + (letters.length > QUOTED_LETTERS ? '…' : '');
  const adding = (outsideTable?: true) =>
    SIDES.map(([side, icon]): MenuItemProps => ({
      icon,
      label: `Add paragraph ${side}${outsideTable ? ' the table' : ''}`,
      onPress: () => addParagraph(side, outsideTable),
    }));
  const deleting: MenuItemProps = {
    icon: 'trash-outline',
    label: 'Delete paragraph',
    isDestructive: true,
    onPress: () => deleteParagraph(paragraphKey),
  };
  const find: MenuItemProps = {
    icon: 'search-outline',
    label: 'Find in document',
    onPress: finding.open,
  };
  return (
    <MenuSheet
      title="Paragraph"
      subtitle={opening}
      groups={[
        formats,
        adding(),
        file.paragraph(paragraphKey).isInTable ? adding(true) : [],
        [deleting],
        [find],
      ]}
      onClose={onClose}
    />
  );
}
