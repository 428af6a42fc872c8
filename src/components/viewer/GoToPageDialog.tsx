import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { parsePageNumber } from '@/hooks/viewer/pageNumber';

interface GoToPageDialogProps {
  /** A long text has parts in place of pages. */
  unit?: 'Page' | 'Part';
  pageCount: number;
  onGo(pageIndex: number): void;
  onClose(): void;
}

export function GoToPageDialog({ unit = 'Page', pageCount, onGo, onClose }: GoToPageDialogProps) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function go() {
    const pageIndex = parsePageNumber(typed, pageCount);
    if (pageIndex === null) return setError(`Enter a number from 1 to ${pageCount}.`);
    onClose();
    onGo(pageIndex);
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" look="plain" onPress={onClose} />
      <Button label="Go" onPress={go} />
    </ButtonRow>
  );
  return (
    <Dialog title={`Go to ${unit.toLowerCase()}`} onClose={onClose} footer={footer}>
      <TextField
        label={`${unit} number`}
        initialText=""
        placeholder={`1–${pageCount}`}
        error={error}
        autoFocus
        inputMode="numeric"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={go}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
      />
    </Dialog>
  );
}
