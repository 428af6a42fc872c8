import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { uncoveredCharacters } from '@/engine/fonts/coverage';
import { useBusy } from '@/hooks/useBusy';
import { usePorts } from '@/hooks/usePorts';
import { ask } from '@/store/notices';

interface TextDialogProps {
  /** Empty for new text. */
  oldText: string;
  onDone(text: string): Promise<void>;
  onClose(): void;
}

type Caret = ReturnType<typeof endOf>;

const MOST_NAMED = 8;

const endOf = ({ length }: string) => ({ start: length, end: length });

function flagUncovered(text: string) {
  const uncovered = uncoveredCharacters(text);
  if (uncovered.length === 0) return null;
  const named =
    uncovered.slice(0, MOST_NAMED).join(' ') + (uncovered.length > MOST_NAMED ? ' …' : '');
  return `Deckle has no font for ${named}. Take ${uncovered.length === 1 ? 'it' : 'them'} out to go on.`;
}

export function TextDialog({ oldText, onDone, onClose }: TextDialogProps) {
  const { clock } = usePorts();
  const [typed, setTyped] = useState(oldText);
  const [insertions, setInsertions] = useState(0);
  // Only until the field is shown. After that the caret is the user's.
  const [caret, setCaret] = useState<Caret | undefined>(endOf(oldText));
  const [isSaving, whileSaving] = useBusy();
  const text = typed.trimEnd();
  const error = flagUncovered(text);

  function addDate() {
    const dated = typed + (/\S$/.test(typed) ? ' ' : '') + format(clock.now(), 'd MMMM yyyy');
    setTyped(dated);
    setCaret(endOf(dated));
    setInsertions(insertions + 1);
  }

  async function cancel() {
    const question = {
      title: 'Discard what you typed?',
      message: oldText ? 'The text on the page stays as it was.' : 'It is not on the page yet.',
      confirmLabel: 'Discard',
      isDestructive: true,
    };
    if (text === '' || text === oldText || (await ask(question))) onClose();
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" look="plain" onPress={cancel} />
      <Button
        label="Done"
        isDisabled={text === '' || error !== null}
        isBusy={isSaving}
        onPress={() => whileSaving(() => onDone(text))}
      />
    </ButtonRow>
  );
  return (
    <Dialog title={oldText ? 'Edit text' : 'Add text'} onClose={cancel} footer={footer}>
      <TextField
        key={insertions}
        label="Text"
        initialText={typed}
        error={error}
        autoFocus
        multiline
        numberOfLines={3}
        returnKeyType="default"
        textAlignVertical="top"
        selection={caret}
        onLayout={() => setCaret(undefined)}
        onChangeText={setTyped}
      />
      <Button
        label="Today’s date"
        icon="calendar-outline"
        look="text"
        onPress={addDate}
        style={styles.date}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  date: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
