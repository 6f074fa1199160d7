import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { atExit } from './command';
import { inProject, readJson } from './files';
import { runExpo } from './programs';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  // expo-screen-capture, which hides the app in the task switcher, needs it to start on Android 14.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const IOS_PERMISSIONS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function checkAndroid(project: string) {
  const app = await readAndroidManifestAsync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const settings = getMainApplicationOrThrow(app).$;
  assert.equal(settings['android:allowBackup'], 'false', 'Android backup must be off.');
  assert.notEqual(settings['android:usesCleartextTraffic'], 'true', 'Cleartext must be off.');

  // Gradle merges in every library's permissions, less those that the app's manifest removes.
  const libraries = await Promise.all(
    Object.keys(readJson(inProject('package-lock.json')).packages)
      .map((library) => inProject(library, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const entries = [app, ...libraries].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  assert.deepEqual(
    [...asked].sort(),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
}

function checkIos(project: string) {
  const read = (file: string) => readFileSync(path.join(project, 'ios/Hostkeel', file), 'utf8');
  const info = plist.parse(read('Info.plist'));
  assert(!info.NSAppTransportSecurity.NSAllowsArbitraryLoads, 'Arbitrary loads must be off.');
  for (const file of ['Info.plist', 'Supporting/es.lproj/InfoPlist.strings']) {
    assert.deepEqual(
      read(file)
        .match(/\w+UsageDescription/g)
        ?.sort(),
      IOS_PERMISSIONS,
    );
  }
}

/** Generates the Android and iOS projects in a scratch copy, and checks what they ask for. */
export async function checkNativeProjects() {
  const project = mkdtempSync(path.join(tmpdir(), 'hostkeel-prebuild-'));
  atExit(() => rmSync(project, { recursive: true }));
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(inProject(name), path.join(project, name), { recursive: true });
  }
  symlinkSync(inProject('node_modules'), path.join(project, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: project, env: { APP_VARIANT: 'production' } });
  await checkAndroid(project);
  checkIos(project);
  console.log('Backup is off, and only the expected permissions are asked for.');
}
