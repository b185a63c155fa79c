import type { Device } from './device.js';
import { createWeights } from './fixtures.js';

const WRITERS_PER_DEVICE = 4;
const MAX_PUSH_COUNT = 5000;

/** Pushes new records from several writers until `stop`. A network failure has the status 0. */
export function startPushLoad(devices: Device[]) {
  const acknowledgedIds: string[] = [];
  const statuses = new Set<number>();
  let isRunning = true;

  async function runWriter(device: Device) {
    for (let pushIndex = 0; isRunning && pushIndex < MAX_PUSH_COUNT; pushIndex++) {
      const weights = createWeights(5);
      const { status } = await device.sendPush(weights).catch(() => ({ status: 0 }));
      statuses.add(status);
      if (status === 200) acknowledgedIds.push(...weights.map((weight) => weight.id));
      if (status === 0) return;
    }
  }
  const writers = devices.flatMap((device) =>
    Array.from({ length: WRITERS_PER_DEVICE }, () => runWriter(device)),
  );

  return {
    async waitForProgress() {
      const startCount = acknowledgedIds.length;
      await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(startCount + 50);
    },
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      return { acknowledgedIds, statuses };
    },
  };
}
