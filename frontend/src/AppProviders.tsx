import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FontScaleProvider, ToastProvider } from './components';
import { LocaleProvider, useTranslation, type Locale } from './i18n';
import { ServicesProvider, type Services } from './services';
import { useTheme } from './theme';

type Props = PropsWithChildren<{
  services: Services;
  initialLocale: Locale;
  wrapper?: ComponentType<PropsWithChildren>;
}>;

/** The layout follows the app's language, whatever the device's direction. */
function RootView({ children }: PropsWithChildren) {
  const { direction } = useTranslation();
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, direction, backgroundColor: colors.background }}>
      <FontScaleProvider>{children}</FontScaleProvider>
    </GestureHandlerRootView>
  );
}

/** The providers that do not depend on who is signed in. */
export function AppProviders({
  services,
  initialLocale,
  wrapper: Wrapper = Fragment,
  children,
}: Props) {
  return (
    <ServicesProvider value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LocaleProvider initialLocale={initialLocale}>
            <Wrapper>
              <RootView>
                <ToastProvider>{children}</ToastProvider>
              </RootView>
            </Wrapper>
          </LocaleProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
