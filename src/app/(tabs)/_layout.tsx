import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TabBar } from '@/components/shell/tab-bar';
import { TabBarHeightContext } from '@/components/ui/screen';
import { useSettings } from '@/lib/settings/use-settings';

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasCompletedOnboarding } = useSettings();
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT + insets.bottom}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </TabBarHeightContext>
  );
}
