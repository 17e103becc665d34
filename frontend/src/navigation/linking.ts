import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';

import { SCREEN_PATHS } from './paths';
import type { CommitteeTabParamList, MainStackParamList } from './routes';

export type AppLinking = LinkingOptions<
  Omit<MainStackParamList, 'Committee'> & {
    Committee: NavigatorScreenParams<CommitteeTabParamList>;
  }
>;

/** Holds the latest link until the signed-in navigator mounts, and delivers each link once. */
function createLinkBuffer() {
  let pendingUrl: Promise<string | null> | string | null = Linking.getInitialURL();
  let navigatorListener: ((url: string) => void) | undefined;

  const linking: AppLinking = {
    prefixes: ['baari://'],
    // initialRouteName puts Home under a linked screen, so that Back leads there.
    config: { initialRouteName: 'Tabs', screens: SCREEN_PATHS },
    getInitialURL: async () => pendingUrl,
    subscribe: (listener) => {
      pendingUrl = null;
      navigatorListener = listener;
      return () => {
        navigatorListener = undefined;
      };
    },
  };

  function receiveUrl({ url }: { url: string }) {
    if (navigatorListener) navigatorListener(url);
    else pendingUrl = url;
  }

  return { linking, receiveUrl };
}

/** Call from a component that stays mounted across sign-in. */
export function useAppLinking(): AppLinking {
  const [{ linking, receiveUrl }] = useState(createLinkBuffer);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', receiveUrl);
    return () => subscription.remove();
  }, [receiveUrl]);

  return linking;
}
