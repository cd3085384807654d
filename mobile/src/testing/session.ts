import { accountStore } from '@/runtime/session';
import { useConnectivity } from '@/store/connectivity';
import { useSession } from '@/store/session';
import { useSignInGate } from '@/store/signIn';
import { useToast } from '@/store/toast';

/** Loses all that the app has in memory, as the end of its process does. Storage stays. */
export async function endProcess() {
  await accountStore.getState().account?.close();
  for (const store of [accountStore, useSession, useConnectivity, useSignInGate, useToast]) {
    store.setState(store.getInitialState());
  }
}
