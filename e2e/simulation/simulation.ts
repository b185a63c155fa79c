import { sql } from 'kysely';

import { hasErrorCode } from '@/api/api-error';
import type { RecordType } from '@/database/record-types';
import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import type { Tables } from '@/database/tables';
import { repairRecords } from '@/domain/repair-records';
import { RuleError } from '@/domain/rule-error';
import { isOpenTask } from '@/domain/tasks/open-task';
import { hasPulled } from '@/sync/clock';
import { loadSyncState } from '@/sync/sync-context';
import { countUnsyncedChanges, loadQueueStatus } from '@/sync/sync-status';
import { toCalendarDate } from '@/utils/calendar-date';

import * as actions from './actions';
import { CrashError } from './crashing-connection';
import { createDevices, type ConnectionWrapper, type Device } from './device';
import { createFaultyApi } from './faults';
import { findDifferences, findRuleViolations, loadMainScreens } from './invariants';
import { EmptyChoiceError, Random } from './random';
import { loadServerSnapshot } from './snapshot';
import { WriteHistory } from './write-history';

const STEP_COUNT = 70;
const MAX_FINAL_ROUND_COUNT = 6;
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_ERRORS_MS = [-DAY_MS, 0, 0, DAY_MS];
/** Seeds 1, 51, 101 and so on also write more records than one request holds. */
const LARGE_SEED_INTERVAL = 50;

function ignoreErrors(isExpected: (error: unknown) => boolean): (error: unknown) => void {
  return (error) => {
    if (!isExpected(error)) throw error;
  };
}

const ignoreRefusal = ignoreErrors((error) =>
  [RuleError, MissingRecordError, EmptyChoiceError].some((type) => error instanceof type),
);
const ignoreFault = ignoreErrors(
  (error) => error instanceof CrashError || hasErrorCode(error, 'unreachable', 'unauthorized'),
);

/** Three devices of one new account, which do random work under random faults. */
export class Simulation {
  readonly events: string[] = [];
  private readonly random: Random;
  private readonly devices: [Device, Device, Device];
  private readonly history = new WriteHistory();
  private readonly undoByDevice = new Map<Device, () => Promise<void>>();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly seed: number,
    wrapConnection?: ConnectionWrapper,
  ) {
    this.random = new Random(seed);
    this.devices = createDevices(wrapConnection);
  }

  /** Returns a description of each violated guarantee. */
  async run(): Promise<string[]> {
    try {
      await this.createCollection();
      for (let index = 0; index < STEP_COUNT; index++) await this.runStep();
      await this.syncUntilIdle();
      return await this.findViolations();
    } finally {
      for (const device of this.devices) await device.connection.close();
    }
  }

  private async createCollection(): Promise<void> {
    const [phone, tablet] = this.devices;
    for (const device of this.devices) {
      device.clockErrorMs = this.random.drawItem(CLOCK_ERRORS_MS);
      await device.launch();
    }
    for (const entry of Object.entries(actions.CREATING_ACTIONS))
      await this.runAction(phone, entry);
    // The third device's first sync meets faults.
    for (const device of [phone, tablet]) await device.sync();
    if (this.seed % LARGE_SEED_INTERVAL === 1) {
      await this.runAction(tablet, ['logManyWeights', actions.logManyWeights]);
    }
  }

  private async runStep(): Promise<void> {
    const device = this.random.drawItem(this.devices);
    const percentile = this.random.drawInteger(100);
    if (percentile < 62) await this.runRandomAction(device);
    else if (percentile < 72) await this.undoAction(device);
    else if (percentile < 74) await this.changeClock(device);
    else if (percentile < 77) await this.delayedRequests.shift()?.().catch(ignoreFault);
    else await this.syncWithFaults(device);
  }

  private runRandomAction(device: Device): Promise<void> {
    const pool = this.random.drawBoolean(25) ? actions.GENERATING_ACTIONS : actions.ALL_ACTIONS;
    return this.runAction(device, this.random.drawItem(Object.entries(pool)));
  }

  private async runAction(
    device: Device,
    [name, action]: [string, actions.RandomAction],
  ): Promise<void> {
    await this.history
      .runAction(device, (writer) => action(writer, this.createActionContext(writer)))
      .then(({ undo }) => {
        this.undoByDevice.set(device, undo);
        this.logEvent(device, name);
      }, ignoreRefusal);
  }

  private createActionContext({ database, now }: RecordWriter): actions.ActionContext {
    const drawRow = async <Type extends RecordType>(type: Type): Promise<Tables[Type]> => {
      const filter = type === 'task' ? isOpenTask : sql`true`;
      const query = sql<Tables[Type]>`select * from ${sql.table(type)} where ${filter}`;
      return this.random.drawItem(
        this.history.sortByCreation((await query.execute(database)).rows),
      );
    };
    return {
      random: this.random,
      text: `Event ${this.events.length}`,
      date: now.toISOString(),
      today: toCalendarDate(now),
      drawRow,
      drawId: async (type) => (await drawRow(type)).id,
    };
  }

  private async undoAction(device: Device): Promise<void> {
    const undo = this.undoByDevice.get(device);
    if (!undo) return;
    this.undoByDevice.delete(device);
    this.logEvent(device, 'undo');
    await this.history.recordWrite(device, undo);
  }

  private async changeClock(device: Device): Promise<void> {
    if (!hasPulled(await loadSyncState(device.store.database))) {
      this.history.markStampsWrong(device.name);
    }
    device.clockErrorMs = this.random.drawItem(CLOCK_ERRORS_MS);
    this.logEvent(device, `clock error ${device.clockErrorMs / DAY_MS} days`);
  }

  private async syncWithFaults(device: Device): Promise<void> {
    this.logEvent(device, 'sync');
    const api = createFaultyApi({
      device,
      random: this.random,
      delayedRequests: this.delayedRequests,
      runAction: () => this.runRandomAction(device),
      logEvent: (description) => this.logEvent(device, description),
    });
    const isSynced = await device.sync(api).then(() => true, ignoreFault);

    if (device.connection.isCrashScheduled) {
      this.undoByDevice.delete(device);
      await device.launch();
    } else if (isSynced) {
      await this.history.runAction(device, repairRecords);
    }
  }

  /** Ends after a round that began and ended with every outbox empty. */
  private async syncUntilIdle(): Promise<void> {
    for (let round = 0; round < MAX_FINAL_ROUND_COUNT; round++) {
      const wasIdle = await this.isIdle();
      for (const device of this.devices) {
        await device.sync();
        await this.history.runAction(device, repairRecords);
      }
      if (wasIdle && (await this.isIdle())) return;
    }
    throw new Error(`An outbox is not empty after ${MAX_FINAL_ROUND_COUNT} rounds without faults`);
  }

  private async isIdle(): Promise<boolean> {
    const statuses = await Promise.all(
      this.devices.map(({ store }) => loadQueueStatus(store.database)),
    );
    return statuses.every((status) => countUnsyncedChanges(status) === 0);
  }

  private async findViolations(): Promise<string[]> {
    const [{ api, store }] = this.devices;
    const server = await loadServerSnapshot(api);
    const violations = this.history.findLostRecords(server);
    for (const device of this.devices) violations.push(...(await findDifferences(device, server)));
    await loadMainScreens(store.database);
    return [...violations, ...(await findRuleViolations(store.database))];
  }

  private logEvent(device: Device, description: string): void {
    this.events.push(`${this.events.length} ${device.name}: ${description}`);
  }
}
