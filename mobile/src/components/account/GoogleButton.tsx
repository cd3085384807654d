import LogIn from 'lucide-react-native/icons/log-in';
import { useEffect, type ReactElement } from 'react';
import { Button, AppText } from '@/components/ui';
import { useSignInProgress } from '@/store/signIn';
import { Consent } from './Consent';
import { signIn, type SignInOrigin } from './signIn';

/** Starts sign-in, and says why when the last try failed. */
export function GoogleButton({ origin }: { origin: SignInOrigin }): ReactElement {
  const { isBusy, problem } = useSignInProgress();
  useEffect(() => () => useSignInProgress.setState({ problem: null }), []);
  return (
    <>
      {problem && (
        <AppText role="alert" kind="small" tone="berry" className="text-center">
          {problem}
        </AppText>
      )}
      <Button
        glyph={LogIn}
        label="Continue with Google"
        busy={isBusy}
        onPress={() => void signIn(origin)}
      />
      <Consent />
    </>
  );
}
