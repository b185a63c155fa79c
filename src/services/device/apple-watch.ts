import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { z } from 'zod';

import { encodeWatchSnapshot } from '@/extensions/watch-snapshot';

import type { Extensions } from '../extensions';

const messageSchema = z.object({ commands: z.array(z.string()) });

/**
 * Both values are JSON. The watch sends the head of its queue until it is acknowledged, so the
 * receipts of the latest batch are enough.
 */
const context: { snapshot?: string; receipts?: string } = {};

function sendContext(changes: typeof context = {}): void {
  Object.assign(context, changes);
  updateApplicationContext({ ...context });
}

/** The phone's side of targets/watch/WatchStore.swift. */
export const appleWatch: Extensions = {
  async publishSnapshot(snapshot) {
    sendContext({ snapshot: encodeWatchSnapshot(snapshot) });
  },

  subscribeToCommands(listener) {
    function receiveMessage(message: unknown): void {
      listener({
        commandJsons: messageSchema.safeParse(message).data?.commands ?? [],
        acknowledge: (receipts) => sendContext({ receipts: JSON.stringify(receipts) }),
      });
    }

    const stopFunctions = [
      watchEvents.addListener('message', receiveMessage),
      watchEvents.addListener('user-info', (messages) => messages.forEach(receiveMessage)),
      // A context is refused until the watch app is installed.
      watchEvents.addListener('installed', () => sendContext()),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  },
};
