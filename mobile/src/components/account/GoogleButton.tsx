import logo from '@iconify-icons/logos/google-icon';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText, Touchable } from '@/components/ui';
import { useSignInProgress } from '@/store/signIn';
import { PALETTES } from '@/theme';
import { Consent } from './Consent';
import { signIn, type SignInOrigin } from './signIn';

const LOGO = `<svg viewBox="0 0 ${logo.width} ${logo.height}">${logo.body}</svg>`;
// Google allows its "G" only in full colour on a neutral ground, so the button is white in both themes.
const { ink } = PALETTES.light;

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
      <Touchable
        disabled={isBusy}
        aria-busy={isBusy}
        onPress={() => void signIn(origin)}
        className="min-h-12 flex-row items-center justify-center gap-3 rounded-button border border-faded bg-white px-4 py-2"
      >
        <View aria-hidden>
          {isBusy ? (
            <ActivityIndicator color={ink} />
          ) : (
            <SvgXml xml={LOGO} width={20} height={20} />
          )}
        </View>
        <AppText kind="label" className="shrink text-center" style={{ color: ink }}>
          Continue with Google
        </AppText>
      </Touchable>
      <Consent />
    </>
  );
}
