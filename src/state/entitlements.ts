import { observable } from '@legendapp/state';

import type { Entitlement } from '@/api/generated/types.gen';

import { persistState } from './persistence';

/** The last entitlement that billing reported, by account id. */
export const entitlements$ = observable<Record<string, Entitlement | undefined>>({});

persistState(entitlements$, 'entitlements');
