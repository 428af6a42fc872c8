import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useNotices } from '@/store/notices';

export function QuestionDialog() {
  const question = useNotices((state) => state.questions[0]);
  if (!question) return null;

  const { title, message, items = [], confirmLabel, isDestructive, answer } = question;
  const decline = () => answer(false);
  const footer = confirmLabel ? (
    <ButtonRow>
      <Button label="Cancel" look="plain" onPress={decline} />
      <Button
        label={confirmLabel}
        look={isDestructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
    </ButtonRow>
  ) : (
    <Button label="OK" onPress={decline} />
  );

  return (
    <Dialog title={title} onClose={decline} footer={footer}>
      {items.map(({ name, detail }, index) => (
        <View key={index}>
          <Text variant="strong">{name}</Text>
          <Text color="secondText">{detail}</Text>
        </View>
      ))}
      <Text color="secondText">{message}</Text>
    </Dialog>
  );
}
