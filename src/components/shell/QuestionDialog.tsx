import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useNotices } from '@/store/notices';

export function QuestionDialog() {
  const question = useNotices((state) => state.questions[0]);
  if (!question) return null;

  const { title, message, items = [], options, answer } = question;
  const footer = (
    <ButtonRow>
      {options.map(({ label, look }, index) => (
        <Button key={label} label={label} look={look} onPress={() => answer(index)} />
      ))}
    </ButtonRow>
  );

  return (
    <Dialog title={title} onClose={() => answer(null)} footer={footer}>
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
