import type { Extensions } from '@/services/extensions';
import { deferLink } from '@/state/pending-link';

// A browser has no widgets, watch or URL scheme. The snapshot and the receipts go to localStorage,
// window events stand in for a command and a link, and `/?link=<url>` for a link that starts the app.

function subscribeToEvent(name: string, listener: (detail: string) => void): () => void {
  function receiveEvent(event: Event): void {
    if (event instanceof CustomEvent) listener(event.detail);
  }
  addEventListener(name, receiveEvent);
  return () => removeEventListener(name, receiveEvent);
}

export const previewExtensions: Extensions = {
  publishSnapshot: async (snapshot) =>
    localStorage.setItem('extensionSnapshot', JSON.stringify(snapshot)),

  subscribeToCommands: (listener) =>
    subscribeToEvent('extensionCommand', (json) =>
      listener({
        commandJsons: [json],
        acknowledge: (receipts) =>
          localStorage.setItem('extensionReceipts', JSON.stringify(receipts)),
      }),
    ),
};

export function installLinkHandling(): void {
  const launchLink = new URLSearchParams(location.search).get('link');
  if (launchLink?.startsWith('scutebook:')) {
    deferLink({ path: launchLink, initial: true });
    history.replaceState(null, '', '/');
  }
  subscribeToEvent('openLink', (path) => deferLink({ path, initial: false }));
}
