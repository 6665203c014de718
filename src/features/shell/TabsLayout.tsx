import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation/TabBar';
import { useAccount } from '@/data/account/useAccount';
import { useSupportBadgeCount } from '@/data/support/useUnreadMarks';

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const supportBadgeCount = useSupportBadgeCount();

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="catalog" options={buildOptions(t('tabs.catalog'), BookOpen)} />
      <Tabs.Protected guard={role !== 'consultant'}>
        <Tabs.Screen name="plan" options={buildOptions(t('tabs.plan'), CalendarCheck)} />
        <Tabs.Screen name="points" options={buildOptions(t('tabs.points'), Award)} />
      </Tabs.Protected>
      <Tabs.Screen
        name="support"
        options={{
          ...buildOptions(t('tabs.support'), MessageCircle),
          tabBarBadge: supportBadgeCount,
        }}
      />
      <Tabs.Screen name="profile" options={buildOptions(t('tabs.profile'), CircleUser)} />
    </Tabs>
  );
}

function buildOptions(title: string, Icon: typeof BookOpen): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon color={color} size={size} /> };
}
