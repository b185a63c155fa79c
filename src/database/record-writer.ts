import { deleteRows, getIds, loadRows, replaceRows } from './bulk-rows';
import {
  getFieldNames,
  recordSchemas,
  type RecordData,
  type RecordInput,
  type RecordType,
  type Row,
} from './record-types';
import type { Database, TableName } from './tables';

export interface SaveOptions {
  /**
   * For a generated record with a deterministic id: a live version on the server then stays.
   * Its Undo spares that version too. It has no effect on a record that this device holds, or
   * whose deletion the server has yet to acknowledge.
   */
  isCreateOnly?: boolean;
}

export type UndoStep = (writer: RecordWriter) => Promise<void>;

interface Stamp {
  id: string;
  updatedAt: string;
}

/** The create-only records of a write, each with its `OutboxEntry.replacesSince`. */
type CreateOnlyRecords = ReadonlyMap<string, string | null>;

export class MissingRecordError extends Error {
  constructor(type: RecordType, id: string) {
    super(`${type} ${id} does not exist`);
  }
}

/**
 * The only way that an action changes records. Each method validates, stamps, and writes rows
 * and outbox entries with a fixed number of statements, so pass many records to one call.
 */
export class RecordWriter {
  readonly changedTables = new Set<TableName>();
  readonly undoSteps: UndoStep[] = [];

  constructor(
    /** The open transaction. Using the store's own database inside an action deadlocks. */
    readonly database: Database,
    readonly now: Date,
    private readonly clockOffsetMs: number,
  ) {}

  /** Creates or replaces whole records. An omitted nullable field becomes `null`. */
  async save<Type extends RecordType>(
    type: Type,
    records: readonly RecordInput<Type>[],
    options: SaveOptions = {},
  ): Promise<void> {
    await this.saveRecords(type, records, options);
  }

  /** Sets `changes` on existing records. Throws `MissingRecordError` for an unknown id. */
  async update<Type extends RecordType>(
    type: Type,
    ids: readonly string[],
    changes: Partial<RecordData<Type>>,
  ): Promise<void> {
    const rowsById = indexById(await this.loadStamped(type, ids));
    const records = ids.map((id) => {
      const row = rowsById.get(id);
      if (!row) throw new MissingRecordError(type, id);
      return { ...row, ...changes };
    });
    await this.saveRecords(type, records);
  }

  /**
   * Stores a backup's records with their own stamps, so that a later version on the server still
   * wins. They must have no tombstone. Undo skips them, since a backup can hold a million.
   */
  async restore<Type extends RecordType>(type: Type, records: readonly Row<Type>[]): Promise<void> {
    if (records.length === 0) return;
    const rows = records.map((record) => ({
      ...recordSchemas[type].parse(record),
      id: record.id,
      updatedAt: record.updatedAt,
    }));
    await replaceRows(this.database, type, rows);
    await this.enqueue(type, rows, new Map());
  }

  /** Replaces records with tombstones. Ids without a row are ignored. */
  async remove(type: RecordType, ids: readonly string[]): Promise<void> {
    await this.removeRows(type, await this.loadStamped(type, ids), new Map());
  }

  private async removeRows(
    type: RecordType,
    previousRows: Stamp[],
    createOnlyRecords: CreateOnlyRecords,
  ): Promise<void> {
    if (previousRows.length === 0) return;

    const tombstones = previousRows.map((row) => ({
      id: row.id,
      type,
      updatedAt: this.createStamp(row.updatedAt),
    }));
    await deleteRows(this.database, type, getIds(previousRows));
    await replaceRows(this.database, 'tombstone', tombstones);
    await this.enqueue(type, tombstones, createOnlyRecords);
    this.undoSteps.push((writer) => writer.saveRecords(type, previousRows));
  }

  private async saveRecords(
    type: RecordType,
    records: readonly { id: string }[],
    { isCreateOnly = false }: SaveOptions = {},
  ): Promise<void> {
    if (records.length === 0) return;
    const ids = getIds(records);
    const previousRows = await this.loadStamped(type, ids);
    const tombstones = await loadRows(this.database, 'tombstone', ids);
    const previousStamps = indexById([...previousRows, ...tombstones]);

    const nullFields = Object.fromEntries(getFieldNames(type).map((name) => [name, null]));
    const rows = records.map((record) => ({
      ...recordSchemas[type].parse({ ...nullFields, ...record }),
      id: record.id,
      updatedAt: this.createStamp(previousStamps.get(record.id)?.updatedAt),
    }));
    await replaceRows(this.database, type, rows);
    await deleteRows(this.database, 'tombstone', getIds(tombstones));

    const previousRowsById = indexById(previousRows);
    const newRows = rows.filter(({ id }) => !previousRowsById.has(id));
    const newIds = getIds(newRows);
    const createOnlyRecords = await this.selectCreateOnly(isCreateOnly ? newIds : []);
    await this.enqueue(type, rows, createOnlyRecords);

    this.undoSteps.push(async (writer) => {
      await (isCreateOnly ? writer.undoCreateOnly(type, newRows) : writer.remove(type, newIds));
      await writer.saveRecords(type, previousRows);
    });
  }

  /** Leaves out an id with a pending edit or deletion, which only a plain write can follow. */
  private async selectCreateOnly(ids: readonly string[]): Promise<CreateOnlyRecords> {
    const createOnlyRecords = new Map<string, string | null>(ids.map((id) => [id, null]));
    for (const entry of await loadRows(this.database, 'outbox', ids)) {
      if (entry.isCreateOnly) createOnlyRecords.set(entry.id, entry.replacesSince);
      else createOnlyRecords.delete(entry.id);
    }
    return createOnlyRecords;
  }

  /**
   * After a failed push, only the server knows whether it holds this device's version. The
   * tombstone names that version, so that it cannot delete another device's.
   */
  private async undoCreateOnly(type: RecordType, savedRows: Stamp[]): Promise<void> {
    const savedRowsById = indexById(savedRows);
    const rows = await this.loadStamped(type, getIds(savedRows));
    const earlierStamps = await this.selectCreateOnly(getIds(rows));
    const currentStamp = this.createStamp(undefined);

    const createOnlyRecords = new Map<string, string>();
    for (const { id, updatedAt } of rows.filter((row) => earlierStamps.has(row.id))) {
      const stamp = earlierStamps.get(id) ?? savedRowsById.get(id)?.updatedAt ?? updatedAt;
      // A stamp in the future came from a wrong clock, and sync has corrected the row's since.
      createOnlyRecords.set(id, stamp > currentStamp && stamp > updatedAt ? updatedAt : stamp);
    }
    await this.removeRows(type, rows, createOnlyRecords);
  }

  private loadStamped(type: RecordType, ids: readonly string[]): Promise<Stamp[]> {
    return loadRows(this.database, type, ids);
  }

  /** Later than the previous version even if the device clock went back. */
  private createStamp(previousStamp: string | undefined): string {
    const earliestTime = previousStamp ? Date.parse(previousStamp) + 1 : 0;
    return new Date(Math.max(this.now.getTime() + this.clockOffsetMs, earliestTime)).toISOString();
  }

  private async enqueue(
    type: RecordType,
    stamps: Stamp[],
    createOnlyRecords: CreateOnlyRecords,
  ): Promise<void> {
    const entries = stamps.map(({ id, updatedAt }) => ({
      id,
      updatedAt,
      type,
      isCreateOnly: createOnlyRecords.has(id),
      replacesSince: createOnlyRecords.get(id),
    }));
    await replaceRows(this.database, 'outbox', entries);
    this.changedTables.add(type).add('outbox');
  }
}

function indexById(rows: readonly Stamp[]): Map<string, Stamp> {
  return new Map(rows.map((row) => [row.id, row]));
}
