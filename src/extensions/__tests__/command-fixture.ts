import { createId } from '@/utils/id';

import { CONTRACT_VERSION } from '../contract';

export const ACCOUNT_ID = createId();

export const FORMATTERS = { today: '2027-05-09', formatNumber: String };

/** A command as the watch or an intent encodes it. */
export function buildCommand(fields: object, localTime = '2027-05-09T11:00'): string {
  const createdAt = new Date(localTime).toISOString();
  const header = { version: CONTRACT_VERSION, id: createId(), accountId: ACCOUNT_ID, createdAt };
  return JSON.stringify({ ...header, ...fields });
}

export function buildWeightCommand(animalId: string, fields: object = {}): string {
  return buildCommand({ type: 'logWeight', animalId, value: 120, unit: 'g', ...fields });
}
