import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Drafts } from '@/runtime/drafts';
import { Failure } from './components/Loaded';
import { connect, device, findSignedIn, finishSignIn, onTokenChange } from './lib/session';
import { CurrentPage } from './pages/CurrentPage';
import { SignInPage } from './pages/SignInPage';
import { SiteContext } from './site';

const reload = (): void => location.reload();

async function openSite(): Promise<ReactElement> {
  const signInError = await finishSignIn().catch((error: unknown) => error);
  const [config, signedIn] = await Promise.all([connect(null).getConfig(), findSignedIn()]);
  onTokenChange(signedIn?.token ?? null, reload);
  if (!signedIn) return <SignInPage config={config} lastError={signInError} />;

  const { token, profile } = signedIn;
  // What is typed is on the device, so a token that ends can simply lead back to the sign-in page.
  const api = connect(token, reload);
  const drafts = new Drafts(device.storage, profile.id);
  return (
    <SiteContext value={{ api, drafts, device, config, profile }}>
      <CurrentPage />
    </SiteContext>
  );
}

// With no signal a call fails and says so, where by default it would wait in silence.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
const page = await openSite().catch((error: unknown) => <Failure error={error} onRetry={reload} />);
createRoot(document.getElementById('site') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>,
);
