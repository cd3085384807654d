// On import the library renews a push token only if one was asked for before. The app asks for none.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './types';

const CHANNEL = 'replies';

/** Android shows neither its prompt nor a notification until the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Answers and replies',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier | null = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },

  async show({ id, title, body, ...data }) {
    await createChannel();
    // Without a handler it would be dropped, should the app have come to the front meanwhile.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  async dismissForPost(postId) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (request.content.data?.postId === postId)
        await Notifications.dismissNotificationAsync(request.identifier);
    }
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
