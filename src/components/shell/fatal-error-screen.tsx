import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useColors } from '@/components/ui/theme';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Replaces the whole app, so it depends on no navigator and no stored data. */
export function FatalErrorScreen({ title, message, onRetry }: FatalErrorScreenProps): ReactNode {
  const colors = useColors();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </SafeAreaView>
  );
}
