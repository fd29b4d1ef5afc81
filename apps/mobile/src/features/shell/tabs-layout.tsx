import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useSettings } from '../../data/settings/settings-hooks';
import { AppTabBar, TAB_DEFINITIONS } from './app-tab-bar';

export function TabsLayout() {
  if (!useSettings().isOnboarded) return <Redirect href="/onboarding" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      {TAB_DEFINITIONS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
