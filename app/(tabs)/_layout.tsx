import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';

export default function TabShell() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="library" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
