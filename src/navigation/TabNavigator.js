import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {ContactsScreen} from '../views/contacts/ContactsScreen';
import {HistoryScreen} from '../views/history/HistoryScreen';
import {ProfileScreen} from '../views/profile/ProfileScreen';
import {RadarScreen} from '../views/radar/RadarScreen';
import {TabBar} from './TabBar';
import {useRequestedPeerDetail} from './useRequestedPeerDetail';

const Tabs = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  useRequestedPeerDetail();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Radar"
        component={RadarScreen}
        options={{title: t('common.tabs.radar'), icon: 'radar'}}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={{title: t('common.tabs.history'), icon: 'history'}}
      />
      <Tabs.Screen
        name="Contacts"
        component={ContactsScreen}
        options={{title: t('common.tabs.contacts'), icon: 'account-multiple'}}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{title: t('common.tabs.profile'), icon: 'account-circle'}}
      />
    </Tabs.Navigator>
  );
}
