// Generates both native projects, which needs neither SDK, and reads what the stores would.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { EXPO_ENVIRONMENT, ROOT } from '../../../scripts/run';
import { version } from '../../package.json';

const MOBILE = join(ROOT, 'mobile');
const IOS = 'ios/NatureAdventureGuide';
const [major, minor, patch] = version.split('.').map(Number);
const BUILD_NUMBER = major * 1_000_000 + minor * 10_000 + patch * 100;

let project;

const expo = (command, cwd, env) =>
  promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), ...command.split(' ')],
    {
      cwd,
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', BUILD_NUMBER: '', ...env },
    },
  );
const read = async (file) =>
  (await readFile(join(project, file), 'utf8')).replaceAll(/>\s+</g, '><');

// Prebuild rewrites package.json, and a checkout may have native projects of its own: use a copy.
beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets'])
    await cp(join(MOBILE, name), join(project, name), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await expo('prebuild --no-install', project, { API_URL: 'https://nature.example.org' });
});
afterAll(() => rm(project, { recursive: true }));

describe('the iOS project', () => {
  it('starts in a scene', async () => {
    expect(await read(`${IOS}/Info.plist`)).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    const delegate = await read(`${IOS}/AppDelegate.swift`);
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  it('explains each API that it links, and claims one background mode', async () => {
    const info = await read(`${IOS}/Info.plist`);
    const explained = [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>[^<]/g)];
    expect(explained.map(([, name]) => name).sort()).toEqual([
      'Camera',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibrary',
    ]);
    expect(info).toContain(
      '<key>UIBackgroundModes</key><array><string>processing</string></array>',
    );
  });

  it("is entitled to the server's links, and not to push", async () => {
    expect(await read(`${IOS}/NatureAdventureGuide.entitlements`)).toContain(
      '<dict><key>com.apple.developer.associated-domains</key><array><string>applinks:nature.example.org</string></array></dict>',
    );
  });
});

describe('the Android project', () => {
  let manifest;
  const named = (entries, mark) =>
    entries.filter(({ $ }) => $['tools:node'] === mark).map(({ $ }) => $['android:name']);
  beforeAll(async () => {
    const file = join(project, 'android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
  });

  it('asks only for what the app uses', () => {
    expect(named(manifest['uses-permission'], undefined).sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
    );
    expect(named(manifest['uses-permission'], 'remove')).toEqual(
      expect.arrayContaining([
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("marks Firebase's messaging services for removal", () => {
    expect(named(manifest.application[0].service, 'remove')).toEqual([
      'expo.modules.notifications.service.ExpoFirebaseMessagingService',
      'com.google.firebase.messaging.FirebaseMessagingService',
    ]);
  });
});

it('numbers both builds by the version', async () => {
  expect(await read('android/app/build.gradle')).toContain(`versionCode ${BUILD_NUMBER}\n`);
  expect(await read(`${IOS}/Info.plist`)).toContain(
    `<key>CFBundleVersion</key><string>${BUILD_NUMBER}</string>`,
  );
});

it("refuses a phone's release bundle without the server's address", async () => {
  const load = createRequire(join(MOBILE, 'package.json'));
  // NativeWind empties its cache as it is set up, which would spoil a build that is under way.
  load.cache[load.resolve('nativewind/metro')] = {
    exports: { withNativeWind: (config) => config },
  };
  const { transformer } = load('./metro.config.js');
  const bundle = (platform, dev) => transformer.getTransformOptions([], { platform, dev });

  vi.stubEnv('API_URL', '');
  await expect(bundle('android', false)).rejects.toThrow(/needs your server.*API_URL/);
  await expect(bundle('ios', false)).rejects.toThrow('API_URL');
  await expect(bundle('ios', true)).resolves.toHaveProperty('transform');
  await expect(bundle('web', false)).resolves.toHaveProperty('transform');
  vi.stubEnv('API_URL', 'https://nature.example.org');
  await expect(bundle('ios', false)).resolves.toHaveProperty('transform');
  vi.unstubAllEnvs();
});
