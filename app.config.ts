import type { ExpoConfig } from 'expo/config';

const VERSION = '1.0.0';
/** Raise it for every upload to a store. The widgets and the watch app take the same one. */
const BUILD_NUMBER = 1;
const LIGHT_BACKGROUND = '#F8F4EA';
const DARK_BACKGROUND = '#10130E';
const ACCENT = '#2F5D3F';
const CAMERA_PERMISSION =
  'Scutebook uses the camera to photograph your animals and documents, and to scan QR labels.';

/** `rootPath` leads from the Expo project to the repository root, which holds the assets. */
export function createAppConfig(rootPath: string, apiUrl: string | undefined): ExpoConfig {
  const getImagePath = (name: string): string => `${rootPath}/assets/images/${name}.png`;

  return {
    name: 'Scutebook',
    slug: 'scutebook',
    version: VERSION,
    scheme: 'scutebook',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_BACKGROUND,
    primaryColor: ACCENT,
    icon: getImagePath('icon'),
    ios: {
      bundleIdentifier: 'app.scutebook',
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      icon: {
        light: getImagePath('icon'),
        dark: getImagePath('icon-dark'),
        tinted: getImagePath('icon-tinted'),
      },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // For "Save Image" in the share sheet of a document.
        NSPhotoLibraryAddUsageDescription: 'Scutebook saves a picture when you choose Save Image.',
      },
    },
    android: {
      package: 'app.scutebook',
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('adaptive-icon-monochrome'),
        backgroundColor: ACCENT,
      },
    },
    plugins: [
      'expo-router',
      // The app is in English, so a right-to-left system language must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-light'),
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: getImagePath('splash-dark'), backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION,
          photosPermission: 'Scutebook adds the photos you choose to your records.',
          microphonePermission: false,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getImagePath('notification-icon'),
          color: ACCENT,
          // Reminders are local, so the app needs no push entitlement.
          enableRemoteNotifications: false,
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      apiUrl,
      operator: {
        name: process.env.OPERATOR_NAME,
        contact: process.env.OPERATOR_CONTACT,
        termsUrl: process.env.TERMS_URL,
        privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
      },
    },
  };
}

export default function createReleaseConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be the server's https:// address, but is "${apiUrl ?? ''}"`);
  }
  const config = createAppConfig('.', apiUrl);
  // Native projects are generated from this configuration only, never from that of dev/.
  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    plugins: [
      ...(config.plugins ?? []),
      './plugins/with-android-colors.ts',
      './plugins/with-android-permissions.ts',
      './plugins/with-android-telemetry-removed.ts',
      './plugins/with-privacy-manifests.ts',
      './plugins/with-extensions.ts',
    ],
    experiments: {
      ...config.experiments,
      inlineModules: { watchedDirectories: ['targets/intents'] },
    },
  };
}
