import { IconButton } from '@/components/ui/IconButton';

interface SaveButtonProps {
  /** There is something to save, so it stands out. */
  isDue: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function SaveButton({ isDue, isBusy, onPress }: SaveButtonProps) {
  return (
    <IconButton
      icon="save-outline"
      label="Save"
      color={isDue ? 'onPrimaryTint' : 'text'}
      fill={isDue ? 'primaryTint' : 'panel'}
      disabled={isBusy}
      onPress={onPress}
    />
  );
}
