import type { Action } from '@/database/record-store';
import { useFormatters } from '@/hooks/use-formatters';
import { useWrite } from '@/hooks/use-write';

import { localizeAmountError } from './sale-text';

/**
 * Runs a sales action, with Undo when it has a message. It bypasses the free limit on purpose:
 * an animal that comes back from a sale is never blocked.
 */
export function useSaleWrite(): <Result>(
  action: Action<Result>,
  undoMessage?: string,
) => Promise<Result> {
  const write = useWrite();
  const formatters = useFormatters();

  return (action, undoMessage) =>
    write(action, { undoMessage }).catch((error: unknown) => {
      throw localizeAmountError(error, formatters);
    });
}
