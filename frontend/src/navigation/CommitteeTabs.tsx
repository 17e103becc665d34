import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import History from 'lucide-react-native/icons/history';
import Repeat from 'lucide-react-native/icons/repeat';
import UsersRound from 'lucide-react-native/icons/users-round';

import { FloatingTabBar } from '../components';
import { ActivityTab } from '../features/committees/ActivityTab';
import { useCommitteeQuery } from '../features/committees/queries';
import { RoundsTab } from '../features/committees/RoundsTab';
import { getPendingMemberships } from '../features/committees/selectors';
import { MembersTab } from '../features/members/MembersTab';
import { useTranslation } from '../i18n';
import type { CommitteeTabParamList, ScreenProps } from './routes';

const Tab = createBottomTabNavigator<CommitteeTabParamList>();

const ICONS = { Rounds: Repeat, Members: UsersRound, Activity: History };

export function CommitteeTabs({ route }: ScreenProps<'Committee'>) {
  const { committeeId } = route.params;
  const { t } = useTranslation();
  const { data: committee } = useCommitteeQuery(committeeId);
  const requestCount = committee && getPendingMemberships(committee).length;

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} icons={ICONS} />}
    >
      <Tab.Screen name="Rounds" options={{ title: t('common.tabs.rounds') }}>
        {() => <RoundsTab committeeId={committeeId} />}
      </Tab.Screen>
      <Tab.Screen
        name="Members"
        options={{ title: t('common.tabs.members'), tabBarBadge: requestCount }}
      >
        {() => <MembersTab committeeId={committeeId} />}
      </Tab.Screen>
      <Tab.Screen name="Activity" options={{ title: t('common.tabs.activity') }}>
        {() => <ActivityTab committeeId={committeeId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
