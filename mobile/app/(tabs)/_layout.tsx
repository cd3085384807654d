import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { AccountScope } from '@/components/shared/AccountScope';
import { TabBar } from '@/components/shared/TabBar';

export default function TabsRoute(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AccountScope>{children}</AccountScope>}
      tabBar={(props) => (
        <AccountScope>
          <TabBar {...props} />
        </AccountScope>
      )}
    />
  );
}
