// Checks the permissions, link domains and privacy manifest of a store build. It needs no SDK.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import {
  LINK_HOST,
  prebuildProjects,
  type PrivacyManifest,
  readAndroidManifest,
  readLibraryAndroidManifests,
  readLibraryPrivacyManifests,
  readPlist,
} from './nativeProjects';

const projectDirectory = prebuildProjects();
const androidDirectory = path.join(projectDirectory, 'android/app');
const iosDirectory = path.join(projectDirectory, 'ios/Puddlehop');
const infoPlist = readPlist(path.join(iosDirectory, 'Info.plist'));
const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
const privacyManifest = readPlist<PrivacyManifest>(
  path.join(iosDirectory, 'PrivacyInfo.xcprivacy'),
);

// A build phase of expo-dev-launcher removes this key from a release build.
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function listPrivacyReasons({ NSPrivacyAccessedAPITypes = [] }: PrivacyManifest): string[] {
  return NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

void test('iOS declares only the needed permissions', () => {
  assert.deepEqual(
    new Set(purposeKeys),
    new Set([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
      DEVELOPMENT_PURPOSE_KEY,
    ]),
  );
});

void test("no purpose string is a library's default", () => {
  for (const key of purposeKeys.filter((purposeKey) => purposeKey !== DEVELOPMENT_PURPOSE_KEY)) {
    assert.match(String(infoPlist[key]), /^Puddlehop .+\.$/, key);
  }
});

void test('iOS has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

void test('iOS allows unencrypted requests only on the local network', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

void test('the entitlements are push, Sign in with Apple and the link domain', () => {
  assert.deepEqual(readPlist(path.join(iosDirectory, 'Puddlehop.entitlements')), {
    // Signing for the App Store replaces this value with `production`.
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': [`applinks:${LINK_HOST}`],
  });
});

void test("the privacy manifest has exactly the libraries' API reasons", () => {
  assert.deepEqual(
    new Set(listPrivacyReasons(privacyManifest)),
    new Set(readLibraryPrivacyManifests().flatMap(listPrivacyReasons)),
  );
});

void test('the privacy manifest declares collected data and no tracking', () => {
  assert.notDeepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacyManifest.NSPrivacyTracking, false);
});

void test("Android declares only the needed permissions, the libraries' included", async () => {
  const manifests = [
    await readAndroidManifest(androidDirectory),
    ...(await readLibraryAndroidManifests()),
  ];

  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries.filter((entry) => entry.$['tools:node'] === 'remove')) {
    permissions.delete($['android:name']);
  }

  assert.deepEqual(
    permissions,
    new Set([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
      // The camera requires it on Android 9 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

void test('Android verifies the link domain, for /links/ only', async () => {
  const manifest = await readAndroidManifest(androidDirectory);

  const verifiedLinks = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)
    ['intent-filter']?.filter((intentFilter) => intentFilter.$?.['android:autoVerify'] === 'true')
    .flatMap(({ data = [] }) => data.map(({ $ }) => ({ ...$ })));

  assert.deepEqual(verifiedLinks, [
    { 'android:scheme': 'https', 'android:host': LINK_HOST, 'android:pathPrefix': '/links/' },
  ]);
});

void test("Android keeps the app's data out of backups", async () => {
  const manifest = await readAndroidManifest(androidDirectory);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  assert.equal(application.$['android:allowBackup'], 'false');
});
