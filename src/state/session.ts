import { observable } from '@legendapp/state';
import Constants from 'expo-constants';

import { SessionManager, type SecureStorage, type SessionState } from '@/api/session-manager';

/** Written only by the session manager. */
export const session$ = observable<SessionState>({ status: 'loading' });

export function createSessionManager(storage: SecureStorage): SessionManager {
  return new SessionManager({
    baseUrl: Constants.expoConfig?.extra?.apiUrl,
    storage,
    onChange: (state) => session$.set(state),
  });
}
