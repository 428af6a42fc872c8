import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePorts } from '@/hooks/usePorts';
import { attempt } from '@/store/notices';

interface NoCameraProps {
  problem: 'denied' | 'blocked' | 'failed';
  isBusy: boolean;
  onTryAgain(): void;
  onGallery(): void;
}

export function NoCamera({ problem, isBusy, onTryAgain, onGallery }: NoCameraProps) {
  const { camera } = usePorts();
  const gallery = (
    <Button
      label="Gallery"
      icon="images-outline"
      look="plain"
      isBusy={isBusy}
      onPress={onGallery}
    />
  );

  if (problem === 'failed') {
    return (
      <EmptyState
        icon="camera-outline"
        accent="amber"
        title="The camera did not start"
        hint="Another app may be using it. Try again, or scan from photos that you already have."
      >
        <Button label="Try again" onPress={onTryAgain} />
        {gallery}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="camera-outline"
      title="Camera access is off"
      hint="Deckle needs the camera to photograph your pages, and the photos stay on this phone. Allow it in settings, or scan from photos that you already have."
    >
      <Button
        label="Open settings"
        icon="settings-outline"
        onPress={() => attempt(camera.openSettings())}
      />
      {gallery}
      {problem === 'denied' && <Button label="Ask me again" look="text" onPress={onTryAgain} />}
    </EmptyState>
  );
}
