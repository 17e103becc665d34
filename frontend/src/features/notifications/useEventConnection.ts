import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

import { getData, useApi, useIsOnline } from '../../api';
import { useServices } from '../../services';
import { useSession } from '../auth';

/** A query, so that a failed registration is repeated on reconnection and in the foreground. */
function useDeviceTokenQuery() {
  const api = useApi();
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: ['deviceToken'],
    queryFn: async () => {
      const token = await pushGateway.register();
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await getData(api.PUT('/device-tokens', { body: { token, platform } }));
      return token;
    },
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}

/** Keeps the event stream connected while the device is online. */
export function useEventConnection() {
  const { eventStream } = useServices();
  const { token, expireSession } = useSession();
  const { data: deviceToken, isFetched } = useDeviceTokenQuery();
  const shouldConnect = useIsOnline() && isFetched;

  // A renewed token belongs to the same session, so it does not need a new connection.
  const getSubscription = useEffectEvent(() => ({ token, deviceToken }));
  const handleUnauthenticated = useEffectEvent(expireSession);

  useEffect(() => {
    if (!shouldConnect) return;
    const connect = () => eventStream.connect(getSubscription, handleUnauthenticated);
    let disconnect = connect();

    // The system can drop the socket of a suspended app without a close event.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      disconnect();
      disconnect = connect();
    });

    return () => {
      subscription.remove();
      disconnect();
    };
  }, [deviceToken, eventStream, shouldConnect]);
}
