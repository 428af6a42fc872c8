import { useState } from 'react';

import { type Choice, ChoiceDialog } from '@/components/ui/ChoiceDialog';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { Accent } from '@/theme/colors';

interface ChoiceSettingProps<Value> {
  label: string;
  icon: IconName;
  accent: Accent;
  choices: readonly Choice<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
}

export function ChoiceSetting<Value>({
  label,
  icon,
  accent,
  ...choice
}: ChoiceSettingProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const detail = choice.choices.find(({ value }) => value === choice.chosen)?.label;
  return (
    <>
      <Row
        icon={icon}
        accent={accent}
        label={label}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceDialog title={label} onClose={() => setIsOpen(false)} {...choice} />}
    </>
  );
}
