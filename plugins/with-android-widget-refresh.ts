import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

/** expo-widgets turns periodic updates off, and "Due today" needs one after midnight. */
const withAndroidWidgetRefresh: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const infoPath = path.join(platformProjectRoot, 'app/src/main/res/xml/due_today_info.xml');
      const info = await readFile(infoPath, 'utf8');
      await writeFile(
        infoPath,
        info.replace(/updatePeriodMillis="\d+"/, `updatePeriodMillis="${UPDATE_PERIOD_MS}"`),
      );
      return modConfig;
    },
  ]);

export default withAndroidWidgetRefresh;
