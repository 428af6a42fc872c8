import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface GoToDialogProps<Place> extends Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'autoCapitalize'
> {
  title: string;
  label: string;
  /** Says what to type, when `parse` finds no place. */
  advice: string;
  parse(typed: string): Place | null | undefined;
  onGo(place: Place): void;
  onClose(): void;
}

export function GoToDialog<Place>({
  title,
  advice,
  parse,
  onGo,
  onClose,
  ...field
}: GoToDialogProps<Place>) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function go() {
    const place = parse(typed) ?? null;
    if (place === null) return setError(advice);
    onClose();
    onGo(place);
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" look="plain" onPress={onClose} />
      <Button label="Go" onPress={go} />
    </ButtonRow>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <TextField
        {...field}
        initialText=""
        error={error}
        autoFocus
        autoCorrect={false}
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
