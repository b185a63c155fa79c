import { isDeepStrictEqual } from 'node:util';

import { loadRows } from '@/database/bulk-rows';
import type { Action, Commit } from '@/database/record-store';
import { isRecordType, type RecordType } from '@/database/record-types';

import type { Device } from './device';
import { loadDeviceSnapshot, loadStamps, type RecordVersion, type Snapshot } from './snapshot';

const MAX_CLOCK_ERROR_MS = 60_000;

interface SavedVersion extends RecordVersion {
  deviceName: string;
  /** Generated, or the Undo of that. It yields to any other device's version. */
  isCreateOnly: boolean;
  /** Stamped with a clock error that the device had not measured yet. */
  isStampWrong: boolean;
}

function canReplace(other: SavedVersion, version: SavedVersion, isSavedLater: boolean): boolean {
  if (other.deviceName === version.deviceName) return isSavedLater;
  if (version.isCreateOnly) return true;
  if (other.isCreateOnly && version.data !== null) return false;
  return other.isStampWrong || version.isStampWrong || other.updatedAt >= version.updatedAt;
}

/** Every version that any device saved, read from its tables and not from what it pushed. */
export class WriteHistory {
  private readonly versionsById = new Map<string, SavedVersion[]>();
  private readonly creationIndexes = new Map<string, number>();

  /** Ids differ between two runs of a seed, but this order does not. */
  sortByCreation<Item extends { id: string }>(items: Item[]): Item[] {
    const getIndex = ({ id }: Item): number => this.creationIndexes.get(id) ?? 0;
    return items.sort((left, right) => getIndex(left) - getIndex(right));
  }

  runAction(device: Device, action: Action<unknown>): Promise<Commit<unknown>> {
    return this.recordWrite(device, () => device.store.write(action));
  }

  async recordWrite<Result>(device: Device, write: () => Promise<Result>): Promise<Result> {
    const { database, subscribe } = device.store;
    const previousStamps = await loadStamps(device.connection);
    const changedTypes: RecordType[] = [];
    const unsubscribe = subscribe((tables) =>
      changedTypes.push(...[...tables].filter(isRecordType)),
    );
    const result = await write().finally(unsubscribe);
    if (changedTypes.length === 0) return result;

    const versions = [...(await loadDeviceSnapshot(database, changedTypes)).values()].filter(
      ({ id, updatedAt }) => updatedAt !== previousStamps.get(id),
    );
    const entries = await loadRows(
      database,
      'outbox',
      versions.map(({ id }) => id),
    );
    const createOnlyIds = new Set(entries.flatMap((entry) => (entry.isCreateOnly ? entry.id : [])));
    for (const version of versions) {
      this.addVersion({
        ...version,
        deviceName: device.name,
        isCreateOnly: createOnlyIds.has(version.id),
        isStampWrong: Math.abs(Date.parse(version.updatedAt) - Date.now()) > MAX_CLOCK_ERROR_MS,
      });
    }
    return result;
  }

  /** A first pull corrects every stamp by one offset, which is wrong for those before a jump. */
  markStampsWrong(deviceName: string): void {
    for (const version of [...this.versionsById.values()].flat()) {
      if (version.deviceName === deviceName) version.isStampWrong = true;
    }
  }

  /** The server must hold, for each id, a saved version that no other one is sure to replace. */
  findLostRecords(server: Snapshot): string[] {
    return [...this.versionsById].flatMap(([id, versions]) => {
      const irreplaceableVersions = versions.filter((version, index) =>
        versions.every((other, otherIndex) => !canReplace(other, version, otherIndex > index)),
      );
      const candidates = irreplaceableVersions.length > 0 ? irreplaceableVersions : versions;
      const stored = server.get(id);
      if (candidates.some(({ data }) => isDeepStrictEqual(data, stored?.data))) return [];
      return `Lost record: ${JSON.stringify({ stored, versions })}`;
    });
  }

  private addVersion(version: SavedVersion): void {
    const { id } = version;
    if (!this.creationIndexes.has(id)) this.creationIndexes.set(id, this.creationIndexes.size);
    this.versionsById.set(id, [...(this.versionsById.get(id) ?? []), version]);
  }
}
