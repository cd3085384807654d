import PALETTES from '@nature-guide/contract/palettes.json';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** Only a development build may go without: metro.config.js refuses a release. */
function readApiUrl(): URL {
  const address = process.env.API_URL || 'http://127.0.0.1:8080';
  if (/^https?:\/\//i.test(address) && URL.canParse(address)) return new URL(address);
  throw new Error("API_URL: give your server's address, such as https://nature.example.org.");
}

/** The stores want a higher number with each upload. Version 1.2.3 is build 1020300. */
function readBuildNumber(): number {
  const ofVersion = version.split('.', 3).reduce((sum, part) => (sum + parseInt(part)) * 100, 0);
  const number = Number(process.env.BUILD_NUMBER || ofVersion);
  if (Number.isInteger(number) && number > 0) return number;
  throw new Error(`BUILD_NUMBER: give a whole number, such as ${ofVersion + 1}.`);
}

const apiUrl = readApiUrl();
const buildNumber = readBuildNumber();
const APP_ID = 'org.natureguide.app';
const LINKED_PAGES = ['/post/', '/outing/'];
// Both systems verify a link's host over HTTPS, so any other address claims no links.
const claimsLinks = apiUrl.protocol === 'https:';

const UNUSED_PERMISSIONS = [
  // Expo's template asks to draw over other apps.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-notifications' own libraries ask for push messages, and for each launcher's badge count.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Nature Adventure Guide',
  slug: 'nature-adventure-guide',
  version,
  scheme: 'natureguide',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: apiUrl.origin },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    associatedDomains: claimsLinks ? [`applinks:${apiUrl.hostname}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // The session token is in AsyncStorage, which a backup would carry off the phone.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.fern,
    },
    intentFilters: claimsLinks
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PAGES.map((pathPrefix) => ({
              scheme: 'https',
              host: apiUrl.hostname,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin has the last word on each native file.
    './plugins/withoutPush.ts',
    'expo-router',
    'expo-web-browser',
    '@rnmapbox/maps',
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PALETTES.light.fern }],
    // Built with the iOS 27 SDK, an app that has no scene ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo for a post or for your avatar.',
        photosPermission: 'Choose photos for a post or for your avatar.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Show where you are on an outing, and open each stop as you reach it. Your position stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The library links the motion API, so the App Store wants a text for it.
        motionUsagePermission: 'This guide does not read your motion or fitness activity.',
      },
    ],
  ],
};

export default config;
