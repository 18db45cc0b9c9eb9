import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { AccountProvider } from '../components/app/AccountProvider';
import { useAuthState } from '../hooks/useSignIn';
import { CodeScreen } from '../screens/CodeScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useTheme } from '../styles/themeContext';
import { AccountNavigator } from './AccountNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { session } = useAuthState();
  const { name, colors } = useTheme();
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  useEffect(() => {
    Toast.hide();
  }, [session]);

  // The key discards the navigation state, whose parameters can hold an account's data.
  return (
    <NavigationContainer key={session?.token} theme={theme}>
      {session ? (
        <AccountProvider session={session}>
          <AccountNavigator />
        </AccountProvider>
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
