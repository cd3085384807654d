import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StreamScreen } from '@/components/stream/StreamScreen';
import { useSession } from '@/store/session';

export default function StreamRoute(): ReactElement {
  const hasSeenWelcome = useSession((session) => session.hasSeenWelcome);
  return hasSeenWelcome ? <StreamScreen /> : <Redirect href="/welcome" />;
}
