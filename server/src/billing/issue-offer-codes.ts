import type { Executor } from '../database/connection.js';
import { generateOfferCode, hashOfferCode } from './offer-code.js';
import { OfferCodeRepository } from './offer-code.repository.js';

/** Stores only hashes, so the returned codes cannot be read again. */
export async function issueOfferCodes(
  executor: Executor,
  codeCount: number,
  durationDays: number,
): Promise<string[]> {
  const codes = Array.from({ length: codeCount }, generateOfferCode);
  await new OfferCodeRepository().insertCodes(executor, codes.map(hashOfferCode), durationDays);
  return codes;
}
