import { t } from 'i18next';
import { z } from 'zod';

import type { RecordStore } from '@/database/record-store';
import type { CommandReceipt } from '@/database/tables';
import { RuleError } from '@/domain/rule-error';
import { describeError } from '@/i18n/describe-error';
import { deriveId } from '@/utils/id';

import { applyCommand } from './apply-command';
import { commandSchema, type Receipt } from './contract';
import { loadReceipt, saveReceipt } from './receipts';

/** What can be read of any command, also of an invalid one, to identify it. */
const headerSchema = z
  .object({
    id: z.string().min(1).max(64).optional().catch(undefined),
    createdAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
    type: z.enum(['completeTask', 'logFeeding', 'logWeight']).optional().catch(undefined),
  })
  .catch({});

interface Delivery extends Pick<CommandReceipt, 'commandId' | 'type' | 'createdAt'> {
  payload: unknown;
}

export interface BatchResult {
  /** One for each command that is settled, now or by an earlier delivery. */
  receipts: Receipt[];
  appliedCount: number;
  /** Failures that can pass, such as a full disk. Their commands have no receipt. */
  errors: unknown[];
}

/** Applies or rejects each command once, the earliest first. Batches must not run concurrently. */
export async function processCommands(
  store: RecordStore,
  accountId: string,
  commandJsons: readonly string[],
): Promise<BatchResult> {
  const result: BatchResult = { receipts: [], appliedCount: 0, errors: [] };
  const deliveries = commandJsons.map(parseDelivery).sort(compareByCreation);

  for (const delivery of deliveries) {
    const { commandId } = delivery;
    try {
      const previous = await loadReceipt(store.database, commandId);
      const rejectionReason = previous
        ? previous.rejectionReason
        : await settleCommand(store, accountId, delivery);
      result.receipts.push({ commandId, rejectionReason });
      if (!previous && rejectionReason === null) result.appliedCount += 1;
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}

/** The receipt commits with the command's records, so no crash can leave one without the other. */
async function settleCommand(
  store: RecordStore,
  accountId: string,
  { payload, ...receipt }: Delivery,
): Promise<string | null> {
  try {
    const command = commandSchema.parse(payload);
    if (command.accountId !== accountId) throw new RuleError('extensions.errors.otherAccount');
    await store.write(async (writer) => {
      await applyCommand(writer, command);
      await saveReceipt(writer, { ...receipt, rejectionReason: null });
    });
    return null;
  } catch (error) {
    if (!(error instanceof RuleError || error instanceof z.ZodError)) throw error;
    const rejectionReason =
      error instanceof RuleError ? describeError(error) : t('extensions.errors.invalid');
    await store.write((writer) => saveReceipt(writer, { ...receipt, rejectionReason }));
    return rejectionReason;
  }
}

function parseDelivery(json: string): Delivery {
  const payload = parseJson(json);
  const { id, type, createdAt } = headerSchema.parse(payload);
  return {
    commandId: id ?? deriveId('invalidCommand', json),
    type: type ?? 'unknown',
    createdAt: createdAt ? new Date(createdAt).toISOString() : null,
    payload,
  };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function compareByCreation(left: Delivery, right: Delivery): number {
  return new Date(left.createdAt ?? 0).getTime() - new Date(right.createdAt ?? 0).getTime();
}
