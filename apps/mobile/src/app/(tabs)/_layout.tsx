import { Tabs } from 'expo-router/js-tabs';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriends } from '../../features/friends/useFriends';
import { TabBar } from '../../features/home/TabBar';
import { useHasClaimableQuest } from '../../features/progress/useHasClaimableQuest';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const requestCount = useFriends().data?.incomingRequests.length ?? 0;
  const hasRequests = requestCount > 0;
  const hasRewards = useHasClaimableQuest();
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
      <Tabs.Screen
        name="progress"
        options={{
          title: t('progress.title'),
          tabBarIcon: ({ color, size }) => <Trophy color={color} size={size} />,
          tabBarBadge: hasRewards ? '' : undefined,
          tabBarAccessibilityLabel: hasRewards ? t('progress.tabWithRewards') : undefined,
        }}
      />
      <Tabs.Screen
        name="shop"
        options={{
          title: t('shop.title'),
          tabBarIcon: ({ color, size }) => <Gem color={color} size={size} />,
        }}
      />
    </Tabs>
  );
}
