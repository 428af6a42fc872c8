import { IconButton } from '@/components/ui/IconButton';

export function ShareButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  return (
    <IconButton
      icon="share-social-outline"
      label="Share"
      fill="panel"
      disabled={isBusy}
      onPress={onPress}
    />
  );
}
