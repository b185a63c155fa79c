import { observable } from '@legendapp/state';

import { persistState } from './persistence';

export const session$ = observable<{ accountId: string | null }>({
  accountId: null,
});

persistState(session$, 'session');
