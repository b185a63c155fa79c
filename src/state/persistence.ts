import type { ObservableParam } from '@legendapp/state';
import { observablePersistMMKV } from '@legendapp/state/persist-plugins/mmkv';
import { syncObservable } from '@legendapp/state/sync';

const plugin = observablePersistMMKV({ id: 'scutebook' });

/** Keeps `state$` in MMKV under `name`. The stored value is loaded before this returns. */
export function persistState<State>(state$: ObservableParam<State>, name: string): void {
  syncObservable(state$, { persist: { name, plugin } });
}
