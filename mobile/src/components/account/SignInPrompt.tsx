import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import LogIn from 'lucide-react-native/icons/log-in';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Dialog, type Glyph } from '@/components/ui';
import { closeSignInGate } from '@/runtime/signInGate';
import { useSignInGate, useSignInProgress, type SignInReason } from '@/store/signIn';
import { GoogleButton } from './GoogleButton';

const WORDING: Record<SignInReason, { glyph: Glyph; title: string; message: string }> = {
  like: {
    glyph: Heart,
    title: 'Sign in to like this',
    message: 'You can find the posts you like again on your profile.',
  },
  post: {
    glyph: Camera,
    title: 'Sign in to post',
    message: 'Share what you saw, or ask a local naturalist about it.',
  },
  comment: {
    glyph: MessageCircle,
    title: 'Sign in to comment',
    message: 'We will hold on to your words, and send them once you are in.',
  },
  report: {
    glyph: Flag,
    title: 'Sign in to report this',
    message: 'A moderator will take a look. We never tell the author who asked.',
  },
  block: {
    glyph: Ban,
    title: 'Sign in to block someone',
    message: 'Blocking keeps their posts and comments out of your sight.',
  },
  taken: {
    glyph: Footprints,
    title: 'Sign in to mark it as taken',
    message: 'Your profile keeps a list of the outings you have been on.',
  },
  replies: {
    glyph: Bell,
    title: 'Sign in to see replies',
    message: 'Answers and comments on your posts gather here.',
  },
  expired: {
    glyph: LogIn,
    title: 'Sign in again',
    message: 'You were signed out. Everything you wrote is still here.',
  },
};

export function SignInPrompt(): ReactElement | null {
  const reason = useSignInGate((gate) => gate.prompt);
  const isBusy = useSignInProgress((progress) => progress.isBusy);
  // On iOS a dialog would cover the system's sign-in sheet.
  if (!reason || (isBusy && Platform.OS === 'ios')) return null;
  return (
    <Dialog {...WORDING[reason]} onClose={closeSignInGate}>
      <GoogleButton origin="prompt" />
      <Button weight="text" tone="faded" label="Maybe later" onPress={closeSignInGate} />
    </Dialog>
  );
}
