import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {i18n} from './src/assets/i18n';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {MapComponentContext} from './src/components/MapComponentContext';
import {ThemeProvider} from './src/components/ThemeProvider';
import {RootNavigator} from './src/navigation/RootNavigator';

/**
 * Renders the screens over the `store` of a runtime, which runs with or without them.
 * `MapComponent` takes `{position, style}`, and is null when no map may be mounted.
 */
export function App({store, MapComponent = null}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <MapComponentContext value={MapComponent}>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </MapComponentContext>
            </ThemeProvider>
          </I18nextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
