import { createContext } from 'react';

import type { ApiClient } from '@/api/api-client';
import type { SessionManager } from '@/api/session-manager';
import type { SqlConnection } from '@/database/sql-connection';
import type { MediaDirectory } from '@/sync/media-directory';

import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Controls } from './controls';
import type { Dialogs } from './dialogs';
import type { FileStreams } from './file-streams';
import type { Extensions } from './extensions';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { Printing } from './printing';
import type { Scanner } from './scanner';
import type { Sharing } from './sharing';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  camera: Camera;
  controls: Controls;
  dialogs: Dialogs;
  extensions: Extensions;
  files: Files;
  fileStreams: FileStreams;
  notifications: Notifications;
  printing: Printing;
  scanner: Scanner;
  sharing: Sharing;
  session: SessionManager;
  createBilling(client: ApiClient, accountId: string): Billing;
  openSqlConnection(accountId: string): Promise<SqlConnection>;
  /** The account's connection must be closed. */
  deleteDatabase(accountId: string): Promise<void>;
  openMediaDirectory(accountId: string): Promise<MediaDirectory>;
  /** Makes native controls follow the keeper's theme. `auto` follows the system. */
  setColorScheme(colorScheme: 'auto' | 'light' | 'dark'): void;
  /** A hook that returns the day on which the device's calendar starts a week. 0 is Sunday. */
  useFirstWeekday(): number;
  /** A hook that returns the system's text size factor. */
  useFontScale(): number;
  useIsScreenReaderOn(): boolean;
}

export const ServicesContext = createContext<Services | null>(null);
