import './random-values';

import { useWindowDimensions } from 'react-native';

import type { Services } from '../services';
import { deviceControls } from './device-controls';
import { deviceDialogs } from './device-dialogs';
import { openExpoSqlConnection } from './expo-sql-connection';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const deviceServices: Services = {
  controls: deviceControls,
  dialogs: deviceDialogs,
  openSqlConnection: openExpoSqlConnection,
  useFontScale,
};
