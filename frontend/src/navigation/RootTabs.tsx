import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { ActionSheet, FloatingTabBar, useSheet } from '../components';
import { useAddCommitteeActions } from '../features/committees/useAddCommitteeActions';
import { HomeScreen } from '../features/home/HomeScreen';
import { useUnreadCount } from '../features/notifications';
import { InboxScreen } from '../features/notifications/InboxScreen';
import { PaymentsScreen } from '../features/payments/PaymentsScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { useTranslation } from '../i18n';
import type { RootTabParamList } from './routes';

const Tab = createBottomTabNavigator<RootTabParamList>();

const ICONS = { Home: House, Payments: Wallet, Inbox: Bell, Profile: UserRound };

export function RootTabs() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const addActions = useAddCommitteeActions();
  const addSheet = useSheet();
  const addLabel = t('common.addCommittee.title');

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <FloatingTabBar
            {...props}
            icons={ICONS}
            centerAction={{ label: addLabel, onPress: addSheet.open }}
          />
        )}
      >
        <Tab.Screen name="Home" component={HomeScreen} options={{ title: t('common.tabs.home') }} />
        <Tab.Screen
          name="Payments"
          component={PaymentsScreen}
          options={{ title: t('common.tabs.payments') }}
        />
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={{ title: t('common.tabs.inbox'), tabBarBadge: unreadCount }}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={{ title: t('common.tabs.profile') }}
        />
      </Tab.Navigator>
      <ActionSheet {...addSheet.props} title={addLabel} actions={addActions} />
    </>
  );
}
