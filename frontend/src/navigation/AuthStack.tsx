import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ProfileSetupScreen } from '../features/auth/ProfileSetupScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/VerifyCodeScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AuthStack({ isSignedIn }: { isSignedIn: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
