import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriends } from '../../features/friends/useFriends';
import { TabBar } from '../../features/home/TabBar';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const requestCount = useFriends().data?.incomingRequests.length ?? 0;
  const hasRequests = requestCount > 0;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={{
          title: t('home.tabs.home'),
          tabBarIcon: ({ color, size }) => <House color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="catalog"
        options={{
          title: t('home.tabs.games'),
          tabBarIcon: ({ color, size }) => <LayoutGrid color={color} size={size} />,
        }}
      />
      <Tabs.Screen
        name="friends"
        options={{
          title: t('friends.title'),
          tabBarIcon: ({ color, size }) => <Users color={color} size={size} />,
          tabBarBadge: hasRequests ? requestCount : undefined,
          tabBarAccessibilityLabel: hasRequests
            ? t('friends.tabWithRequests', { count: requestCount })
            : undefined,
        }}
      />
    </Tabs>
  );
}
