import { accountStore } from '@/runtime/session';
import { useSession } from '@/store/session';

/** Loses all that the app has in memory, as the end of its process does. Storage stays. */
export async function endProcess() {
  const { account } = accountStore.getState();
  accountStore.setState({ account: null });
  useSession.setState(useSession.getInitialState());
  await account?.close();
}
