import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppShell } from '@/components/shell/AppShell';
import { ScreenFailure } from '@/components/shell/ScreenFailure';
import { useColors } from '@/theme/palette';

export const ErrorBoundary = ScreenFailure;

// Home lies under whichever screen the app starts on.
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

// On its side, a phone has too little height for a photo and its controls.
const UPRIGHT = { orientation: 'portrait' } as const;

function Screens() {
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenFailure}
      screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="scan/capture" options={{ animation: 'fade_from_bottom', ...UPRIGHT }} />
      <Stack.Screen
        name="tools/ocr-camera"
        options={{ animation: 'fade_from_bottom', ...UPRIGHT }}
      />
      <Stack.Screen name="scan/[id]/crop" options={{ animation: 'fade', ...UPRIGHT }} />
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppShell>
      <Screens />
    </AppShell>
  );
}
