import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { QueryProvider } from '../api/QueryProvider';
import { useOptionalSession } from '../features/auth';
import { useSessionRenewal } from '../features/auth/useSessionRenewal';
import { NotificationsController } from '../features/notifications';
import { usePickerRecovery } from '../features/payments/proof';
import { ProofQueueProvider } from '../features/payments/queue';
import { useTranslation } from '../i18n';
import { useTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { useAppLinking } from './linking';
import { MainStack } from './MainStack';

function useNavigationTheme(): Theme {
  const { name, colors } = useTheme();
  const { primary, background, surface: card, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, primary, background, card, text, border },
  };
}

function SignedInContent() {
  useSessionRenewal();
  usePickerRecovery();
  return (
    <ProofQueueProvider>
      <MainStack />
      <NotificationsController />
    </ProofQueueProvider>
  );
}

export function RootNavigator() {
  const user = useOptionalSession()?.user;
  const { direction } = useTranslation();
  const theme = useNavigationTheme();
  const { linking, isInvitePending } = useAppLinking();

  // The signed-in container mounts after the profile step, and only then reads a pending link.
  return (
    <QueryProvider key={user?.id} userId={user?.id}>
      {user?.displayName ? (
        <NavigationContainer key="main" theme={theme} direction={direction} linking={linking}>
          <SignedInContent />
        </NavigationContainer>
      ) : (
        <NavigationContainer key="auth" theme={theme} direction={direction}>
          <AuthStack isSignedIn={user !== undefined} isInvitePending={isInvitePending} />
        </NavigationContainer>
      )}
    </QueryProvider>
  );
}
