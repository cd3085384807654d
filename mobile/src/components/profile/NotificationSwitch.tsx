import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/ui';
import type { ReplyNotifications } from '@/runtime/replyNotifications';
import { askToConfirm } from '@/runtime/screen';
import { useConnectivity } from '@/store/connectivity';

const NOT_ALLOWED = {
  title: 'Allow notifications?',
  message: 'Your phone has them turned off for this app. You can turn them on in its Settings.',
  action: 'Open Settings',
  isHarmless: true,
};

interface NotificationSwitchProps {
  notifications: ReplyNotifications;
}

export function NotificationSwitch({ notifications }: NotificationSwitchProps): ReactElement {
  const isOn = useStore(notifications.store, (state) => state.isOn === true);
  const [isAllowed, setIsAllowed] = useState(true);
  // The person may be coming back from the phone's Settings.
  const isForeground = useConnectivity((state) => state.isForeground);
  useEffect(() => {
    if (isForeground) void notifications.isAllowed().then(setIsAllowed);
  }, [notifications, isForeground]);

  async function turnOn(): Promise<void> {
    const isGranted = await notifications.turnOn();
    setIsAllowed(isGranted);
    if (!isGranted && (await askToConfirm(NOT_ALLOWED))) await Linking.openSettings();
  }

  return (
    <SwitchRow
      glyph={Bell}
      title="Notify me of replies"
      detail="Your phone picks when to look, so word can take a few hours."
      value={isOn && isAllowed}
      onChange={(value) => void (value ? turnOn() : notifications.turnOff())}
    />
  );
}
