import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import texts from '../src/i18n/en/extensions.json';

/** `name` names the label and icon resources. `iconPath` is a stroke in a 24 × 24 box. */
const SHORTCUTS = [
  {
    name: 'shortcut_log_feeding',
    label: texts.shortcuts.logFeeding,
    url: 'scutebook://log/feeding',
    iconPath: 'M6,4v5a2.5,2.5 0 0,0 5,0V4M8.5,4v16M18,20V4c-2,1 -3,4 -3,9h3',
  },
  {
    name: 'shortcut_log_weight',
    label: texts.shortcuts.logWeight,
    url: 'scutebook://log/weight',
    iconPath: 'M7,9h10l2,11H5zM12,9a2.5,2.5 0 0,0 0,-5a2.5,2.5 0 0,0 0,5',
  },
  {
    name: 'shortcut_whats_due',
    label: texts.shortcuts.whatsDue,
    url: 'scutebook://today',
    iconPath: 'M5,12.5l4.5,4.5L19,7.5',
  },
];

const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function buildShortcutsXml(packageName: string | undefined): string {
  const shortcuts = SHORTCUTS.map(
    ({ name, url }) => `
  <shortcut android:shortcutId="${name}" android:icon="@drawable/${name}"
    android:shortcutShortLabel="@string/${name}">
    <intent android:action="android.intent.action.VIEW" android:data="${url}"
      android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity" />
  </shortcut>`,
  );
  return `<shortcuts ${NAMESPACE}>${shortcuts.join('')}\n</shortcuts>\n`;
}

/** `iconBackground` is the colour resource that Expo writes for the adaptive icon. */
function buildIconXml(iconPath: string): string {
  return `<vector ${NAMESPACE}
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="@color/iconBackground"
    android:pathData="M24,2a22,22 0 0,0 0,44a22,22 0 0,0 0,-44" />
  <group android:translateX="12" android:translateY="12">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round"
      android:strokeLineJoin="round" android:pathData="${iconPath}" />
  </group>
</vector>
`;
}

const withShortcutFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      async function writeResource(relativePath: string, xml: string): Promise<void> {
        const { platformProjectRoot } = modConfig.modRequest;
        const filePath = path.join(platformProjectRoot, 'app/src/main/res', relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, xml);
      }

      await writeResource('xml/shortcuts.xml', buildShortcutsXml(modConfig.android?.package));
      for (const { name, iconPath } of SHORTCUTS) {
        await writeResource(`drawable/${name}.xml`, buildIconXml(iconPath));
      }
      return modConfig;
    },
  ]);

const withShortcutLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = SHORTCUTS.map(({ name, label }) =>
      AndroidConfig.Resources.buildResourceItem({ name, value: label }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const attributes = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    };
    Object.assign(activity, { 'meta-data': [{ $: attributes }] });
    return modConfig;
  });

/** Static launcher shortcuts. Each one opens a deep link. */
const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutFiles, withShortcutLabels, withShortcutMetadata]);

export default withAndroidShortcuts;
