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

const isInviteUrl = (url?: string | null) => Boolean(url?.includes('/join/'));

/** Holds the latest link until the signed-in navigator mounts, and delivers each link once. */
function createLinkBuffer(setIsInvitePending: (isPending: boolean) => void) {
  let pendingUrl: Promise<string | null> | string | null = Linking.getInitialURL();
  let navigatorListener: ((url: string) => void) | undefined;

  function setPendingUrl(url: string | null) {
    pendingUrl = url;
    setIsInvitePending(isInviteUrl(url));
  }

  const linking: AppLinking = {
    prefixes: ['baari://'],
    // initialRouteName puts Home under a linked screen, so that Back leads there.
    config: { initialRouteName: 'Tabs', screens: SCREEN_PATHS },
    getInitialURL: async () => pendingUrl,
    subscribe: (listener) => {
      setPendingUrl(null);
      navigatorListener = listener;
      return () => {
        navigatorListener = undefined;
      };
    },
  };

  function receiveUrl({ url }: { url: string }) {
    if (navigatorListener) navigatorListener(url);
    else setPendingUrl(url);
  }

  return { linking, receiveUrl };
}

/** Call from a component that stays mounted across sign-in. */
export function useAppLinking() {
  const [isInvitePending, setIsInvitePending] = useState(false);
  const [{ linking, receiveUrl }] = useState(() => createLinkBuffer(setIsInvitePending));

  useEffect(() => {
    void Promise.resolve(linking.getInitialURL?.()).then((url) =>
      setIsInvitePending(isInviteUrl(url)),
    );
    const subscription = Linking.addEventListener('url', receiveUrl);
    return () => subscription.remove();
  }, [linking, receiveUrl]);

  return { linking, isInvitePending };
}
