import { useValue } from '@legendapp/state/react';

import { session$ } from '@/state/session';

/** Empty in the last render before a sign-out unmounts the screen. */
export function useAccountEmail(): string {
  const session = useValue(session$);
  return session.status === 'signedIn' ? session.email : '';
}
