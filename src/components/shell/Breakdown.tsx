import { StatusBar } from 'expo-status-bar';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import type { AppError } from '@/domain/errors';
import { useColors, useIsDark } from '@/theme/palette';

interface BreakdownProps {
  error: AppError;
  actionLabel: string;
  onAction(): void;
}

/** A whole-screen failure. It needs neither the library nor the navigator. */
export function Breakdown({ error, actionLabel, onAction }: BreakdownProps) {
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar style={useIsDark() ? 'light' : 'dark'} />
      <ErrorState error={error}>
        <Button label={actionLabel} onPress={onAction} />
      </ErrorState>
    </SafeAreaView>
  );
}
