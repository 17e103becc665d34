import 'react-native-get-random-values';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';

import { configureQueryManagers, type Session } from './api';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionProvider } from './features/auth';
import { loadSession } from './features/auth/sessionStorage';
import { getDeviceLocale, loadLocale, type Locale } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services, TokenStorage } from './services';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

export type AppProps = {
  services: Services;
  apiUrl: string;
  /** Rendered inside the safe-area and locale providers, around all screens, sheets and toasts. */
  wrapper?: ComponentType<PropsWithChildren>;
};

type StoredState = { locale: Locale; session: Session | null };

/** Unreadable storage, such as a keystore restored from another phone, leads to Sign-in. */
async function loadStoredState(tokenStorage: TokenStorage, apiUrl: string): Promise<StoredState> {
  const [locale, session] = await Promise.all([
    loadLocale().catch(getDeviceLocale),
    loadSession(tokenStorage, apiUrl).catch(() => null),
  ]);
  return { locale, session };
}

export function App({ services, apiUrl, wrapper }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [storedState, setStoredState] = useState<StoredState>();
  const isReady = storedState !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    configureQueryManagers(apiUrl);
    void loadStoredState(services.tokenStorage, apiUrl).then(setStoredState);
  }, [apiUrl, services.tokenStorage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders services={services} initialLocale={storedState.locale} wrapper={wrapper}>
      <StatusBar style="auto" />
      <SessionProvider apiUrl={apiUrl} initialSession={storedState.session}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </SessionProvider>
    </AppProviders>
  );
}
