import '../global.css';

import type { ReactElement } from 'react';
import { NamePrompt } from '@/components/account/NamePrompt';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SuspendDialog } from '@/components/moderation/SuspendDialog';
import { AppShell } from '@/components/shared/AppShell';
import { ItemMenu } from '@/components/stream/ItemMenu';

export { CrashScreen as ErrorBoundary } from '@/components/shared/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <ItemMenu />
      <SuspendDialog />
      <NamePrompt />
      <SignInPrompt />
    </AppShell>
  );
}
