import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

import { type ChoiceTerms, useDocumentChoice } from './useDocumentChoice';

interface DocumentChooserProps extends ChoiceTerms {
  title: string;
  /** Also called before `onChoose`. */
  onClose(): void;
}

// The sheet's title and buttons, and the gap above it.
const SHEET_FRAME_HEIGHT = 220;

export function DocumentChooser({ title, onChoose, onClose, ...terms }: DocumentChooserProps) {
  const { list, buttons, hasChosen } = useDocumentChoice({
    ...terms,
    onChoose(documents) {
      onClose();
      onChoose(documents);
    },
  });
  // The search field must not move as the results under it come and go.
  const minHeight = useWindowDimensions().height - SHEET_FRAME_HEIGHT;
  return (
    <Sheet title={title} onClose={onClose} ignoresBackdrop={hasChosen} footer={buttons}>
      <View style={{ minHeight }}>{list}</View>
    </Sheet>
  );
}
