import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from './use-account';

/** The local URI of a media file, or `null` until this device has it. It runs no query. */
export function useMediaUri(assetId: string | null): string | null {
  const { media } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => (assetId ? media.subscribe(assetId, listener) : () => {}),
    [media, assetId],
  );
  return useSyncExternalStore(subscribe, () => (assetId ? media.getUri(assetId) : null));
}
