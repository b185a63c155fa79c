import {
  IOSConfig,
  withPlugins,
  withPodfileProperties,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
/** Relative to the target's directory, ios/ExpoWidgetsTarget. */
const WIDGET_MANIFEST_PATH = '../../targets/widgets/PrivacyInfo.xcprivacy';

/** The reason codes of React Native and the Expo modules. 1C8F.1 is the widgets' App Group. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

/** What the privacy policy in src/i18n/en/legal.json describes, in Apple's categories. */
const DATA_TYPES = [
  ...['EmailAddress', 'UserID', 'PhotosorVideos', 'OtherUserContent', 'PurchaseHistory'].map(
    (name) => ({ name, purpose: 'AppFunctionality', isLinked: true }),
  ),
  // The optional insights, which the server stores without the account.
  ...['OtherUsageData', 'OtherDiagnosticData'].map((name) => ({
    name,
    purpose: 'Analytics',
    isLinked: false,
  })),
];

const withAppManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: DATA_TYPES.map(({ name, purpose, isLinked }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
      })),
    },
  },
});

/** expo-widgets creates its target without a Resources phase. */
const withWidgetManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
    if (project.hasFile(WIDGET_MANIFEST_PATH)) return modConfig;

    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: WIDGET_TARGET_NAME,
      filepath: WIDGET_MANIFEST_PATH,
      isBuildFile: true,
    });
    return modConfig;
  });

/** `pod install` would copy the app's manifest into the watch app, which has its own. */
const withoutAggregation: ConfigPlugin = (config) =>
  withPodfileProperties(config, (modConfig) => {
    modConfig.modResults['apple.privacyManifestAggregationEnabled'] = 'false';
    return modConfig;
  });

/** Mods run in reverse order, so list this plugin before the one that creates the widget target. */
const withPrivacyManifests: ConfigPlugin = (config) =>
  withPlugins(config, [withAppManifest, withWidgetManifest, withoutAggregation]);

export default withPrivacyManifests;
