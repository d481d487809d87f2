import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { renderGuardedScreen } from '@/components/root/RouteGuard';
import { TabBar } from '@/components/root/TabBar';
import { usePendingPaymentResume } from '@/hooks/payments/use-pending-payment-resume';

export default function TabsLayout(): ReactElement {
  usePendingPaymentResume();
  return (
    <Tabs
      screenLayout={renderGuardedScreen}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
