import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ScanPage } from '@/domain/scan';
import { useCrop } from '@/hooks/scan/useCrop';
import { usePagePictures } from '@/hooks/scan/useScan';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SPACE } from '@/theme/metrics';

import { CropBoard } from './CropBoard';

export function Crop({ page }: { page: ScanPage }) {
  const { corners, search, findCorners, takeWhole, apply, close } = useCrop(page);
  const { workingCopy, error } = usePagePictures(page);
  const [room, onLayout] = useLayoutSize();

  if (error) {
    return (
      <Screen fill="stage">
        <Header align="left" title="Crop" way="close" />
        <ErrorState error={error} />
      </Screen>
    );
  }

  return (
    <Screen fill="stage">
      <Header align="left" title="Crop" way="close" onLeave={close}>
        <Button label="Apply" isInBar onPress={apply} />
      </Header>
      <View onLayout={onLayout} style={styles.room}>
        {room && workingCopy ? (
          <CropBoard photo={workingCopy} rotation={page.rotation} corners={corners} room={room} />
        ) : (
          <Spinner label="Preparing the photo" />
        )}
      </View>
      <View style={styles.foot}>
        <Text aria-live="polite" color={search === 'failed' ? 'warning' : 'secondText'} isCentered>
          {search === 'failed'
            ? 'No edges found. Drag the corners onto the page.'
            : 'Drag a corner or a side onto the page’s edge.'}
        </Text>
        <ButtonRow>
          <Button
            label="Auto"
            icon="sparkles-outline"
            look="plain"
            isBusy={search === 'running'}
            onPress={findCorners}
          />
          <Button label="Whole photo" icon="expand-outline" look="plain" onPress={takeWhole} />
        </ButtonRow>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  foot: { gap: SPACE.lg, paddingBottom: SPACE.xl, paddingHorizontal: SPACE.lg },
});
