import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {PortalHost} from '../components/PortalHost';
import {SnackbarProvider} from '../components/SnackbarProvider';
import {useTheme} from '../components/ThemeProvider';
import {selectAppStatus} from '../redux/app/appSlice';
import {selectSetupStep} from '../redux/app/selectSetupStep';
import {IncomingBuzzBanner} from '../views/buzz/IncomingBuzzBanner';
import {LaunchScreen} from '../views/launch/LaunchScreen';
import {RecoveryScreen} from '../views/launch/RecoveryScreen';
import {MainNavigator} from './MainNavigator';
import {SetupNavigator} from './SetupNavigator';

function getPhase(appStatus, setupStep) {
  if (appStatus !== 'ready') {
    return appStatus;
  }
  return setupStep === 'complete' ? 'main' : 'setup';
}

function useNavigationTheme() {
  const {colors, isDark} = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
}

/**
 * Chooses the screens from the store. Each phase has its own navigation container,
 * so no screen, route or snackbar outlives the data that it shows.
 */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const setupStep = useSelector(selectSetupStep);
  const phase = getPhase(useSelector(selectAppStatus), setupStep);

  return (
    <NavigationContainer key={phase} theme={theme}>
      <SnackbarProvider>
        <PortalHost banner={phase === 'main' && <IncomingBuzzBanner />}>
          {phase === 'loading' && <LaunchScreen />}
          {phase === 'unreadable' && <RecoveryScreen />}
          {phase === 'setup' && <SetupNavigator step={setupStep} />}
          {phase === 'main' && <MainNavigator />}
        </PortalHost>
      </SnackbarProvider>
    </NavigationContainer>
  );
}
