import {createStackNavigator} from '@react-navigation/stack';
import {PermissionsScreen} from '../views/permissions/PermissionsScreen';
import {ProfileSetupScreen} from '../views/profileEditor/ProfileSetupScreen';
import {WelcomeScreen} from '../views/welcome/WelcomeScreen';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Registers only the screen of the current `step`, so no action can reach a later one. */
export function SetupNavigator({step}) {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {step === 'welcome' && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {step === 'permissions' && (
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
      )}
      {step === 'profile' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
    </Stack.Navigator>
  );
}
