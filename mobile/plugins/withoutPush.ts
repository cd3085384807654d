import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PUSH_SERVICES = [
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  'com.google.firebase.messaging.FirebaseMessagingService',
];
const PUSH_RECEIVERS = ['com.google.firebase.iid.FirebaseInstanceIdReceiver'];

interface Component {
  $: { 'android:name': string };
}

/** Libraries' components join the manifest only at Gradle's merge, which obeys these marks. */
function markedForRemoval(names: string[], present: Component[] = []): Component[] {
  return [
    ...present.filter(({ $ }) => !names.includes($['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

const withoutFirebaseMessaging: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = markedForRemoval(PUSH_SERVICES, application.service);
    application.receiver = markedForRemoval(PUSH_RECEIVERS, application.receiver);
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager claims `fetch` for every app. The background task needs only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/** The app's notifications are all local, so this takes out what libraries add for remote ones. */
const withoutPush: ConfigPlugin = (config) =>
  withPlugins(config, [withoutFirebaseMessaging, withoutPushEntitlement, withoutBackgroundFetch]);

export default withoutPush;
