// Generates the native projects of a store build, and reads them and their libraries' manifests.
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const LINK_HOST = 'puddlehop.example.com';

const COPIED_PATHS = ['app.config.ts', 'package.json', 'react-native.config.js', 'assets'];
const ANDROID_MANIFEST_PATH = 'src/main/AndroidManifest.xml';

export interface PrivacyManifest {
  NSPrivacyTracking?: boolean;
  NSPrivacyCollectedDataTypes?: { NSPrivacyCollectedDataType: string }[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

/** Runs `expo prebuild` in a copy, since it rewrites package.json. Returns the copy's directory. */
export function prebuildProjects(): string {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'puddlehop-prebuild-'));
  process.once('exit', () => fs.rmSync(directory, { recursive: true }));
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(copiedPath, path.join(directory, copiedPath), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  fs.writeFileSync(path.join(directory, 'google-services.json'), '{}');
  fs.writeFileSync(path.join(directory, 'GoogleService-Info.plist'), plist.build({}));

  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: `https://${LINK_HOST}`,
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
      GOOGLE_SERVICES_JSON: './google-services.json',
      GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
    },
  });
  return directory;
}

export function readPlist<Content = Record<string, unknown>>(filePath: string): Content {
  // The parser's objects have no prototype, which strict assertions treat as a difference.
  return structuredClone(plist.parse(fs.readFileSync(filePath, 'utf8')));
}

export function readAndroidManifest(moduleDirectory: string) {
  const filePath = path.join(moduleDirectory, ANDROID_MANIFEST_PATH);
  return AndroidConfig.Manifest.readAndroidManifestAsync(filePath);
}

/** The directory named `name` of each installed package that has one. */
function listLibraryDirectories(name: string): string[] {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) => path.join(packagePath, name))
    .filter((directory) => fs.existsSync(directory));
}

export function readLibraryAndroidManifests() {
  const directories = listLibraryDirectories('android').filter((directory) =>
    fs.existsSync(path.join(directory, ANDROID_MANIFEST_PATH)),
  );
  return Promise.all(directories.map(readAndroidManifest));
}

export function readLibraryPrivacyManifests(): PrivacyManifest[] {
  return [...listLibraryDirectories('ios'), 'node_modules/react-native'].flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.xcprivacy'))
      .map((filePath) => readPlist<PrivacyManifest>(path.join(directory, filePath))),
  );
}
