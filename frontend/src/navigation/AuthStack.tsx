import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ProfileSetupScreen } from '../features/auth/ProfileSetupScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { VerifyCodeScreen } from '../features/auth/VerifyCodeScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

type Props = { isSignedIn: boolean; isInvitePending: boolean };

export function AuthStack({ isSignedIn, isInvitePending }: Props) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn">
            {(props) => <SignInScreen {...props} isInvitePending={isInvitePending} />}
          </Stack.Screen>
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
