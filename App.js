import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './src/components/app/AppProviders';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { ToastHost } from './src/components/app/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { openAppScope } from './src/store/appScope';
import { FONT_ASSETS } from './src/styles/fontAssets';

SplashScreen.preventAutoHideAsync();

/** @param {{services: import('./src/services/createServices').Services}} props */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [scope, setScope] = useState(null);
  const isReady = scope !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    openAppScope(services).then(setScope);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProviders scope={scope}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
