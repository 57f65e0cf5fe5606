import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/screens/ForgotPassword';
import { RegisterScreen } from '@/screens/Register';
import { SignInScreen } from '@/screens/SignIn';

import { Stack } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
