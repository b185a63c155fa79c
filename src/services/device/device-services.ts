import './random-values';

import Constants from 'expo-constants';
import { useCalendars, Weekday } from 'expo-localization';
import { Appearance, useWindowDimensions } from 'react-native';

import { createSessionManager } from '@/state/session';

import type { Services } from '../services';
import { deviceCamera } from './device-camera';
import { deviceControls } from './device-controls';
import { deviceDialogs } from './device-dialogs';
import { deviceFileStreams } from './device-file-streams';
import { deviceExtensions } from './device-extensions';
import { deviceFiles } from './device-files';
import { deviceNotifications } from './device-notifications';
import { devicePrinting } from './device-printing';
import { deviceScanner } from './device-scanner';
import { deviceSharing } from './device-sharing';
import { deleteExpoDatabase, openExpoSqlConnection } from './expo-sql-connection';
import { openMediaDirectory } from './media-directory';
import { useIsScreenReaderOn } from './screen-reader';
import { deviceSecureStorage } from './secure-storage';
import { createServerBilling } from './server-billing';

function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  return (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const deviceServices: Services = {
  camera: deviceCamera,
  controls: deviceControls,
  dialogs: deviceDialogs,
  extensions: deviceExtensions,
  files: deviceFiles,
  fileStreams: deviceFileStreams,
  notifications: deviceNotifications,
  printing: devicePrinting,
  scanner: deviceScanner,
  sharing: deviceSharing,
  session: createSessionManager(deviceSecureStorage, Constants.expoConfig?.extra?.apiUrl),
  createBilling: createServerBilling,
  openSqlConnection: openExpoSqlConnection,
  deleteDatabase: deleteExpoDatabase,
  openMediaDirectory,
  setColorScheme: Appearance.setColorScheme,
  useFirstWeekday,
  useFontScale,
  useIsScreenReaderOn,
};
