import { useMutation } from '@tanstack/react-query';
import type { Account } from '@/runtime/account';
import { withAccount } from '@/runtime/signInGate';

interface AccountAction<Input> {
  run: (input: Input) => void;
  isRunning: boolean;
  /** The input of the request that is under way, if one is. */
  running: Input | undefined;
}

/** A request behind a button. A failure is shown as a toast, and a 401 asks to sign in again. */
export function useAccountAction<Input = void>(
  send: (account: Account, input: Input) => Promise<void>,
): AccountAction<Input> {
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: ({ account, input }: { account: Account; input: Input }) => send(account, input),
  });
  return {
    run: (input) => withAccount('expired', (account) => mutateAsync({ account, input })),
    isRunning: isPending,
    running: isPending ? variables.input : undefined,
  };
}
