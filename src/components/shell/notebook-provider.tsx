import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { NewerDatabaseError } from '@/lib/database/migrate-database';
import { NotebookContext } from '@/lib/notebook/notebook-context';
import { useOpenNotebook } from '@/lib/notebook/use-open-notebook';
import { settingsQuery } from '@/lib/settings/use-settings';

import { FatalErrorScreen } from './fatal-error-screen';
import { useAppFonts } from './use-app-fonts';

/** Renders `children` once the database, settings and fonts are loaded, and hides the splash screen. */
export function NotebookProvider({ children }: { children: ReactNode }): ReactNode {
  const areFontsReady = useAppFonts();
  const notebook = useOpenNotebook();
  const settings = useQuery(settingsQuery);
  const isLoading = !areFontsReady || notebook.isPending || settings.isPending;

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (notebook.data && settings.data)
    return <NotebookContext value={notebook.data}>{children}</NotebookContext>;
  if (notebook.error instanceof NewerDatabaseError) {
    return (
      <FatalErrorScreen
        title="Update Wareboard"
        message="Your notebook was saved by a newer version of the app. It’s safe, and will open once you update."
      />
    );
  }
  return (
    <FatalErrorScreen
      title="Your notebook didn’t open"
      message="Nothing has been changed or deleted. Check that your phone has free space, then try again. Don’t reinstall the app: that erases the notebook."
      onRetry={() => void (notebook.isError ? notebook : settings).refetch()}
    />
  );
}
