import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ImportProgress } from '@/components/imports/ImportProgress';
import { ShareProgress } from '@/components/library/ShareProgress';
import { useAppFonts } from '@/hooks/useAppFonts';
import { forgetKeyboard } from '@/hooks/useBottomClearance';
import { useChosenPalette } from '@/hooks/useChosenPalette';
import { useInterruptedPick } from '@/hooks/useInterruptedPick';
import { usePorts } from '@/hooks/usePorts';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { startUp, useStartUp } from '@/store/startUp';
import { PaletteContext } from '@/theme/palette';

import { Breakdown } from './Breakdown';
import { OverlayHost } from './OverlayHost';
import { QuestionDialog } from './QuestionDialog';
import { TapShield } from './TapShield';
import { ToastBoundary } from './ToastBoundary';

/** Opens the library and loads the fonts behind the splash, then shows the screens. */
export function AppShell({ children }: { children: ReactNode }) {
  const ports = usePorts();
  const start = useStartUp();
  const palette = useChosenPalette();
  const isReady = useAppFonts() && (start.stage === 'open' || start.stage === 'failed');

  useEffect(() => void startUp(ports), [ports]);
  // When Android builds the screens again, it does not say that the old ones' keyboard has gone.
  useEffect(() => forgetKeyboard, []);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        {isReady && start.stage === 'failed' && (
          <Breakdown error={start.error} actionLabel="Try again" onAction={() => startUp(ports)} />
        )}
        {isReady && start.stage === 'open' && (
          <ServicesContext value={start.services}>
            <OpenApp>{children}</OpenApp>
          </ServicesContext>
        )}
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

function OpenApp({ children }: { children: ReactNode }) {
  const { darkroom } = useServices().scans;
  useInterruptedPick();
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={() => darkroom.setTouching(true)}
      onTouchMove={() => darkroom.setTouching(true)}
      onTouchEnd={() => darkroom.setTouching(false)}
      onTouchCancel={() => darkroom.setTouching(false)}
    >
      <OverlayHost>{children}</OverlayHost>
      <ToastBoundary />
      <ImportProgress />
      <ShareProgress />
      <QuestionDialog />
      <TapShield />
    </View>
  );
}
