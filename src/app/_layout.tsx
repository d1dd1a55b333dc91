import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { CommunityProvider } from '@/components/accounts/community-provider';
import { AppProviders } from '@/components/shell/app-providers';
import { ColorSchemeProvider } from '@/components/shell/color-scheme-provider';
import { FatalErrorScreen } from '@/components/shell/fatal-error-screen';
import { NotebookProvider } from '@/components/shell/notebook-provider';
import { RootNavigator } from '@/components/shell/root-navigator';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ColorSchemeProvider>
      <FatalErrorScreen
        title="Something went wrong"
        message="Wareboard couldn’t show this screen. Everything you’ve saved is safe."
        onRetry={() => void retry()}
      />
    </ColorSchemeProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <NotebookProvider>
        <CommunityProvider>
          <RootNavigator />
        </CommunityProvider>
      </NotebookProvider>
    </AppProviders>
  );
}
