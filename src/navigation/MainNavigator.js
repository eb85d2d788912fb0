import {createStackNavigator} from '@react-navigation/stack';
import {RecentBuzzesScreen} from '../views/buzz/RecentBuzzesScreen';
import {ContactDetailScreen} from '../views/contacts/ContactDetailScreen';
import {PaywallScreen} from '../views/paywall/PaywallScreen';
import {PeerDetailScreen} from '../views/peer/PeerDetailScreen';
import {ProfileEditorScreen} from '../views/profileEditor/ProfileEditorScreen';
import {BlockedPeopleScreen} from '../views/settings/BlockedPeopleScreen';
import {LicencesScreen} from '../views/settings/LicencesScreen';
import {PrivacyScreen} from '../views/settings/PrivacyScreen';
import {SettingsScreen} from '../views/settings/SettingsScreen';
import {SubscriptionScreen} from '../views/settings/SubscriptionScreen';
import {AgeCheckScreen} from '../views/welcome/AgeCheckScreen';
import {TabNavigator} from './TabNavigator';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** The tabs, and every screen that opens over them. */
export function MainNavigator() {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="PeerDetail"
        component={PeerDetailScreen}
        getId={({params}) => params.peerId}
      />
      <Stack.Screen
        name="ContactDetail"
        component={ContactDetailScreen}
        getId={({params}) => params.contactId}
      />
      <Stack.Screen name="RecentBuzzes" component={RecentBuzzesScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="AgeCheck" component={AgeCheckScreen} />
    </Stack.Navigator>
  );
}
