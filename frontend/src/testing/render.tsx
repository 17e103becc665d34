import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import type { User } from '../api';
import { createQueryClient } from '../api/queryClient';
import { AppProviders } from '../AppProviders';
import { SessionProvider, useOptionalSession } from '../features/auth';
import { ProofQueueProvider } from '../features/payments/queue';
import type { Locale } from '../i18n';
import type { RootStackParamList, ScreenProps } from '../navigation';
import { SCREEN_PATHS } from '../navigation/paths';
import { buildToken, buildUser } from './builders';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { API_URL, installFakeServer, type FakeRoutes } from './fakeServer';

export type RenderOptions = {
  routes?: FakeRoutes;
  /** Pass null to render signed out. */
  user?: User | null;
  token?: string;
  locale?: Locale;
  services?: FakeServices;
  isOnline?: boolean;
};

const ROUTE_NAMES = [...Object.keys(SCREEN_PATHS), 'SignIn', 'VerifyCode', 'ProfileSetup'];

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Unmounts a signed-in screen when its session ends, as the app's navigator does. */
function SessionGate({ isRequired, children }: PropsWithChildren<{ isRequired: boolean }>) {
  const session = useOptionalSession();
  if (!isRequired) return children;
  return session && <ProofQueueProvider>{children}</ProofQueueProvider>;
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

/** Renders one route above Tabs. Every other route is empty; assert on `getCurrentRoute()`. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options: RenderOptions & { params?: RootStackParamList[Name] } = {},
) {
  const token = options.token ?? buildToken();
  const { params, routes, user = buildUser(), locale = 'en', isOnline = true } = options;
  const services = options.services ?? createFakeServices(user && token);
  const server = installFakeServer(routes);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const stackRoutes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], { retry: false });
  onlineManager.setOnline(isOnline);

  const result = render(
    <AppProviders services={services} initialLocale={locale}>
      <SessionProvider apiUrl={API_URL} initialSession={user && { token, user }}>
        <QueryClientProvider client={queryClient}>
          <SessionGate isRequired={user !== null}>
            <NavigationContainer ref={navigation} initialState={{ routes: stackRoutes }}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {ROUTE_NAMES.map((routeName) => (
                  <Stack.Screen
                    key={routeName}
                    name={routeName}
                    component={routeName === name ? (component as ComponentType) : EmptyScreen}
                  />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </SessionGate>
        </QueryClientProvider>
      </SessionProvider>
    </AppProviders>,
  );

  return {
    ...result,
    server,
    services,
    queryClient,
    navigation,
    getCurrentRoute: () => navigation.getCurrentRoute(),
  };
}

/** Renders a tab or a component inside the app's providers. */
export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return renderScreen('Tabs', () => element, options);
}
