import { TextField } from '@/components/ui/TextField';
import type { usePageChoice } from '@/hooks/tools/usePageChoice';

export function RangeField({ choice }: { choice: ReturnType<typeof usePageChoice> }) {
  return (
    <TextField
      key={choice.rewrites}
      label="Pages"
      placeholder="For example 1-3, 5"
      initialText={choice.text}
      error={choice.problem}
      // Some number pads have no comma or dash.
      keyboardType="visible-password"
      autoCorrect={false}
      onChangeText={choice.setText}
    />
  );
}
