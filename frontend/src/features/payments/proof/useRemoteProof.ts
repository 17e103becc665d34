import { onlineManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useApiUrl } from '../../../api';
import { useSession } from '../../auth';

/** Loads a proof from the server. It stays in the disk cache until the user signs out. */
export function useRemoteProof(proofId: string, size?: 'thumbnail') {
  const { token } = useSession();
  const uri = `${useApiUrl()}/proofs/${proofId}${size ? `?size=${size}` : ''}`;
  // With an explicit cacheKey, a renewed token still finds the cached image.
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  const [loadedUri, setLoadedUri] = useState<string>();
  const [failedUri, setFailedUri] = useState<string>();
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedUri(undefined)), []);

  return {
    isLoaded: loadedUri === uri,
    hasFailed: failedUri === uri,
    retryLoad: () => setFailedUri(undefined),
    imageProps: {
      source,
      cachePolicy: 'memory-disk',
      onLoad: () => setLoadedUri(uri),
      onError: () => setFailedUri(uri),
    } as const,
  };
}
