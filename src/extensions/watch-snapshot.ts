import type { Snapshot } from './contract';

/** WatchConnectivity's smallest payload limit is 64 KB, and receipts share the payload. */
export const MAX_WATCH_SNAPSHOT_BYTES = 54_000;
const MAX_TASKS_BYTES = 34_000;

/** Keeps the earliest tasks and the first animals that fit. The counts stay exact. */
export function encodeWatchSnapshot(snapshot: Snapshot): string {
  const tasks = takeWithinSize(snapshot.tasks, MAX_TASKS_BYTES);
  const usedBytes = encodeAsciiJson({ ...snapshot, tasks, animals: [] }).length;
  const animals = takeWithinSize(snapshot.animals, MAX_WATCH_SNAPSHOT_BYTES - usedBytes);
  return encodeAsciiJson({ ...snapshot, tasks, animals });
}

/** One other character would make a property list store the whole text at 2 bytes a character. */
function encodeAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function takeWithinSize<Item extends object>(items: Item[], maxBytes: number): Item[] {
  let byteCount = 0;
  for (const [index, item] of items.entries()) {
    byteCount += encodeAsciiJson(item).length + ','.length;
    if (byteCount > maxBytes) return items.slice(0, index);
  }
  return items;
}
