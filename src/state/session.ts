import { observable } from '@legendapp/state';

import { SessionManager, type SecureStorage, type SessionState } from '@/api/session-manager';

/** Written only by the session manager. */
export const session$ = observable<SessionState>({ status: 'loading' });

export function createSessionManager(storage: SecureStorage, baseUrl: string): SessionManager {
  return new SessionManager({
    baseUrl,
    storage,
    onChange: (state) => session$.set(state),
  });
}
