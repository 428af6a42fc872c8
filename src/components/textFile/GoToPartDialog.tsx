import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';

interface GoToPartDialogProps {
  partCount: number;
  onGoTo(partIndex: number): void;
  onClose(): void;
}

export function GoToPartDialog({ partCount, onGoTo, onClose }: GoToPartDialogProps) {
  const [typed, setTyped] = useState('');
  const number = Number(typed);
  const isValid = Number.isInteger(number) && number >= 1 && number <= partCount;

  function go() {
    if (!isValid) return;
    onClose();
    onGoTo(number - 1);
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" look="plain" onPress={onClose} />
      <Button label="Go" isDisabled={!isValid} onPress={go} />
    </ButtonRow>
  );
  return (
    <Dialog title="Go to part" onClose={onClose} footer={footer}>
      <TextField
        autoFocus
        label={`Part, from 1 to ${partCount}`}
        initialText=""
        inputMode="numeric"
        error={typed && !isValid ? `Enter a number from 1 to ${partCount}.` : null}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Dialog>
  );
}
