import { useState } from 'react';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Text } from '@/components/ui/Text';
import { COMPRESS_LEVELS, type CompressLevel, DEFAULT_COMPRESS_LEVEL } from '@/domain/tools';
import { useToolForm } from '@/hooks/tools/useToolForm';

import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

const LEVELS = [
  { value: 'low', label: 'Low', hint: 'Best quality' },
  { value: 'medium', label: 'Medium', hint: 'Balanced' },
  { value: 'high', label: 'High', hint: 'Smallest file' },
] as const;

export function Compress() {
  const form = useToolForm(TOOLS.compress, ' compressed');
  const [level, setLevel] = useState<CompressLevel>(DEFAULT_COMPRESS_LEVEL);
  return (
    <ToolScreen tool={TOOLS.compress} form={form} options={{ kind: 'compress', level }}>
      <ChoiceTiles label="Level" tiles={LEVELS} chosen={level} onChoose={setLevel} />
      <Text color="secondText">
        {`Pictures are reduced to ${COMPRESS_LEVELS[level].dpi} dpi. Text and drawings stay as they are.`}
      </Text>
    </ToolScreen>
  );
}
