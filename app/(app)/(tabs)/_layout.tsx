import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useIsProfileMissing } from '@/hooks/auth/useSession';
import { useTimeZoneReload } from '@/hooks/common/useTimeZoneReload';

export default function TabsLayout() {
  const isProfileMissing = useIsProfileMissing();
  // Every form is a route above the tabs.
  useTimeZoneReload();
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="log" />
        <Tabs.Screen name="rewards" />
        <Tabs.Screen name="parents" />
      </Tabs>
      {isProfileMissing && <Redirect href="/complete-profile" />}
    </>
  );
}
