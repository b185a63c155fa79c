import { createContext } from 'react';

import type { Formatters } from '@/i18n/formatters';

import { useRequiredContext } from './use-required-context';

export const FormattersContext = createContext<Formatters | null>(null);

/** Numbers and dates in the device's locale. Its `today` changes at midnight. */
export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
