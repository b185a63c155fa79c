import { createContext } from 'react';

import type { Settings } from '@/domain/settings/settings';

import { useRequiredContext } from './use-required-context';

/** The account's settings, with the device's region filling in what the keeper has not chosen. */
export type ResolvedSettings = { [Key in keyof Settings]: NonNullable<Settings[Key]> };

export const SettingsContext = createContext<ResolvedSettings | null>(null);

export function useSettings(): ResolvedSettings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
