import type { ParseKeys } from 'i18next';

/** An action that the product's rules refuse. The transaction rolls back and screens explain. */
export class RuleError extends Error {
  constructor(
    /** The translation key of the explanation. */
    readonly messageKey: ParseKeys,
    readonly values: Record<string, string | number> = {},
    /** A form shows the explanation at its field of this name. */
    readonly fieldName?: string,
  ) {
    super(`Rule violated: ${messageKey}`);
  }
}
