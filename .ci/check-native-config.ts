// Usage: npx tsx .ci/check-native-config.ts, after `expo prebuild`.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { darkColors, lightColors } from '@/constants/colors';

import createReleaseConfig from '../app.config';

const ANDROID_DIRECTORY = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Scutebook.xcodeproj/project.pbxproj';
const APP_PRIVACY_MANIFEST = 'ios/Scutebook/PrivacyInfo.xcprivacy';

/** Each Android permission, with the feature that needs it. */
const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'sync on reconnection',
  CAMERA: 'photos and QR labels',
  INTERNET: 'sync',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'the camera on Android 9 and earlier',
};

/** Each iOS usage description, with the feature that needs it. */
const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'photos and QR labels',
  NSLocalNetworkUsageDescription: 'the development client, which a build phase removes on release',
  NSPhotoLibraryAddUsageDescription: 'Save Image in the share sheet',
  NSPhotoLibraryUsageDescription: 'never shown; required because the picker links PhotoKit',
};

/** The first group of each match of `pattern`, in all files that match `globPatterns`. */
function findInFiles(globPatterns: string | string[], pattern: RegExp): Set<string | undefined> {
  const filePaths = globSync(globPatterns);
  assert.ok(filePaths.length > 0, `No file matches ${globPatterns}`);
  const matches = filePaths.flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)]);
  return new Set(matches.map((match) => match[1]));
}

test('the Android app keeps only the permissions that it uses', () => {
  const appManifest = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
  const libraryManifests = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';
  const declaredNames = findInFiles(
    [appManifest, libraryManifests],
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  const removedNames = findInFiles(appManifest, /android:name="([^"]+)" tools:node="remove"/g);

  assert.deepEqual(
    declaredNames.difference(removedNames),
    new Set(Object.keys(ANDROID_PERMISSIONS).map((name) => `android.permission.${name}`)),
  );
});

test('the Android app removes the uploader of ML Kit metrics', () => {
  const pattern = /<service android:name="[\w.]+\.(\w+)" tools:node="remove"/g;
  assert.deepEqual(
    findInFiles(`${ANDROID_DIRECTORY}/AndroidManifest.xml`, pattern),
    new Set(['TransportBackendDiscovery']),
  );
});

test('the iOS app describes only the permissions that it uses', () => {
  assert.deepEqual(
    findInFiles('ios/Scutebook/Info.plist', /<key>(\w+UsageDescription)</g),
    new Set(Object.keys(IOS_USAGE_DESCRIPTIONS)),
  );
});

test('the App Group is the only iOS entitlement', () => {
  assert.deepEqual(
    findInFiles('ios/*/*.entitlements', /<key>(.+)<\/key>/g),
    new Set(['com.apple.security.application-groups']),
  );
});

test('the privacy manifest has the API categories and reasons of every library', () => {
  const pattern = />(NSPrivacyAccessedAPICategory\w+|\w{4}\.\d)</g;
  const libraryManifests = [
    'node_modules/{*,@*/*}/ios/**/PrivacyInfo.xcprivacy',
    'node_modules/react-native/**/PrivacyInfo.xcprivacy',
    'targets/*/PrivacyInfo.xcprivacy',
  ];
  const requiredValues = findInFiles(libraryManifests, pattern);

  assert.deepEqual(
    requiredValues.difference(findInFiles(APP_PRIVACY_MANIFEST, pattern)),
    new Set(),
  );
});

test('the app and the widgets each bundle a privacy manifest', () => {
  const buildFileIds = findInFiles(XCODE_PROJECT, /(\w+) \/\* PrivacyInfo\S+ in Resources \*\/,/g);
  assert.equal(buildFileIds.size, 2);
});

test('all Apple targets have one version and one build number', () => {
  assert.equal(findInFiles(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g).size, 1);
  assert.equal(findInFiles(XCODE_PROJECT, /CURRENT_PROJECT_VERSION = (.+);/g).size, 1);
});

test('the iOS app declares that it uses only exempt encryption', () => {
  const pattern = /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<(\w+)\/>/g;
  assert.deepEqual(findInFiles('ios/Scutebook/Info.plist', pattern), new Set(['false']));
});

test('the splash screen, icon and Android theme use the colours of the app', () => {
  assert.deepEqual(
    findInFiles(`${ANDROID_DIRECTORY}/res/values*/colors.xml`, />(#\w+)</g),
    new Set([lightColors, darkColors].flatMap(({ accent, background }) => [accent, background])),
  );
});

for (const apiUrl of ['', 'http://api.scutebook.example']) {
  test(`a release refuses API_URL="${apiUrl}"`, () => {
    process.env.API_URL = apiUrl;
    assert.throws(createReleaseConfig, /API_URL must be the server's https:\/\/ address/);
  });
}
