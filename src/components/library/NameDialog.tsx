import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { nameProblem } from '@/domain/names';
import { useBusy } from '@/hooks/useBusy';

interface NameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  onConfirm(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({
  title,
  confirmLabel,
  initialName = '',
  onConfirm,
  onClose,
}: NameDialogProps) {
  const [name, setName] = useState(initialName);
  const [isSaving, whileSaving] = useBusy();
  const problem = nameProblem(name);
  const confirm = () => !problem && whileSaving(() => onConfirm(name).then(onClose));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" look="plain" onPress={onClose} />
          <Button
            label={confirmLabel}
            isDisabled={problem !== null}
            isBusy={isSaving}
            onPress={confirm}
          />
        </ButtonRow>
      }
    >
      <TextField
        label="Name"
        initialText={initialName}
        error={name === initialName ? null : problem}
        autoFocus
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
