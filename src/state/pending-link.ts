import { observable } from '@legendapp/state';

import { parseDeepLink } from '@/extensions/deep-link';

/** The route of the latest link, until an account is ready to show it. */
export const pendingLink$ = observable<string | null>(null);

/** Holds a link back from the router, which would drop it while the keeper is signed out. */
export function deferLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const route = parseDeepLink(path);
  if (route === null) return path;
  pendingLink$.set(route);
  return initial ? '/' : null;
}
