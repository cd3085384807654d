import PALETTES from '@nature-guide/contract/palettes.json';
import type { ExpoConfig } from 'expo/config';

const apiUrl = new URL(process.env.API_URL ?? 'http://127.0.0.1:8080');
const APP_ID = 'org.natureguide.app';
const LINKED_PAGES = ['/post/', '/outing/'];
// Both systems verify a link's host over HTTPS, so any other address claims no links.
const claimsLinks = apiUrl.protocol === 'https:';

const config: ExpoConfig = {
  name: 'Nature Adventure Guide',
  slug: 'nature-adventure-guide',
  version: '0.1.0',
  scheme: 'natureguide',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: apiUrl.origin },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: claimsLinks ? [`applinks:${apiUrl.hostname}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The session token is in AsyncStorage, which a backup would carry off the phone.
    allowBackup: false,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    'expo-router',
    'expo-web-browser',
    '@rnmapbox/maps',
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
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
