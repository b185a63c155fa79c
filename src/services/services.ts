import { createContext } from 'react';

import type { SqlConnection } from '@/database/sql-connection';

import type { Controls } from './controls';
import type { Dialogs } from './dialogs';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  controls: Controls;
  dialogs: Dialogs;
  openSqlConnection(accountId: string): Promise<SqlConnection>;
  /** A hook that returns the system's text size factor. */
  useFontScale(): number;
}

export const ServicesContext = createContext<Services | null>(null);
