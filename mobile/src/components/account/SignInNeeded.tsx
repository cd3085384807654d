import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/store/session';
import { GoogleButton } from './GoogleButton';

/** Stands in for what needs an account. `subject` completes "Sign in to see …". */
export function SignInNeeded({ subject }: { subject: string }): ReactElement {
  const wasSignedOut = useSession(({ profile }) => profile !== null);
  return (
    <ScrollView contentContainerClassName="gap-2 px-4 pb-6">
      <EmptyState
        glyph={LogIn}
        title={wasSignedOut ? 'You were signed out' : 'You are browsing as a guest'}
        message={`Sign in to see ${subject}.`}
      />
      <GoogleButton origin="prompt" />
    </ScrollView>
  );
}
