import { withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import texts from '../src/i18n/en/extensions.json';

const IOS_LAYOUT = './src/extensions/widgets/ios-widgets.tsx';
const ANDROID_LAYOUT = './src/extensions/widgets/android-widgets.tsx';

const WIDGETS = [
  {
    name: 'DueToday',
    displayName: texts.widgets.dueToday,
    description: texts.widgets.dueTodayDescription,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium'],
      contentMarginsDisabled: true,
      initialLayout: IOS_LAYOUT,
    },
    android: { minWidth: 250, minHeight: 130, initialLayout: ANDROID_LAYOUT },
  },
  {
    name: 'QuickWeight',
    displayName: texts.widgets.quickWeight,
    description: texts.widgets.quickWeightDescription,
    ios: {
      supportedFamilies: ['systemSmall'],
      contentMarginsDisabled: true,
      initialLayout: IOS_LAYOUT,
    },
    android: { minWidth: 130, minHeight: 110, targetCellWidth: 2, initialLayout: ANDROID_LAYOUT },
  },
];

/** expo-widgets declares Live Activities, which adds a switch without effect to Settings. */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSSupportsLiveActivities = false;
    return modConfig;
  });

/** Adds the widgets, the watch app, the App Intents and the launcher shortcuts. */
const withExtensions: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Mods run in reverse order, so this one runs after those of expo-widgets.
    withoutLiveActivities,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        enableAndroid: true,
        widgets: WIDGETS,
      },
    ],
    ['expo-app-intents', { directory: 'targets/intents' }],
    '@bacons/apple-targets',
    './plugins/with-android-shortcuts.ts',
    './plugins/with-android-widget-refresh.ts',
  ]);

export default withExtensions;
