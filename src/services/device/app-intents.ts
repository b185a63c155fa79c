import {
  addAppIntentListener,
  clearPendingInvocationsAsync,
  setEntityCatalogAsync,
} from 'expo-app-intents';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import type { Extensions } from '../extensions';

/**
 * An intent writes each command to `<id>.json`, because the library's own queue drops the oldest
 * beyond 100. An invocation only signals a new file.
 */
function listCommandFiles(): File[] {
  const directory = new Directory(Paths.document, 'commands');
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.name.endsWith('.json'));
}

/** The app's side of targets/intents/IntentStore.swift. */
export const appIntents: Extensions = {
  async publishSnapshot(snapshot) {
    const metadata = { json: JSON.stringify(snapshot) };
    await setEntityCatalogAsync('snapshot', [{ id: 'current', title: 'Snapshot', metadata }]);
    await clearPendingInvocationsAsync();
  },

  subscribeToCommands(listener) {
    function deliverCommands(): void {
      const files = listCommandFiles();
      if (files.length === 0) return;
      listener({
        commandJsons: files.map((file) => file.textSync()),
        acknowledge(receipts) {
          // A repeat is harmless, so a partly settled batch stays whole.
          if (receipts.length < files.length) return;
          files.filter((file) => file.exists).forEach((file) => file.delete());
        },
      });
    }

    const subscriptions = [
      addAppIntentListener(deliverCommands),
      AppState.addEventListener('change', deliverCommands),
    ];
    deliverCommands();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
