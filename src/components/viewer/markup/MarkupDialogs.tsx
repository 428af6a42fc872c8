import { useStore } from 'zustand';

import { SignaturePad } from '@/components/signatures/SignaturePad';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';

import { TextDialog } from './TextDialog';

export function MarkupDialogs({ markup }: { markup: Markup }) {
  const typing = useStore(markup.store, (state) => state.typing);
  const pad = useStore(markup.store, (state) => state.pad);
  if (typing) {
    const oldText = 'text' in typing ? typing.text : '';
    return (
      <TextDialog oldText={oldText} onDone={markup.finishTyping} onClose={markup.stopTyping} />
    );
  }
  return (
    pad && (
      <SignaturePad
        onSaved={(signature) => markup.placeSignature(signature, pad.spot)}
        onClose={markup.closePad}
      />
    )
  );
}
