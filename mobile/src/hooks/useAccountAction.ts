import { useMutation } from '@tanstack/react-query';
import { withAccount } from '@/store/signInGate';

interface AccountAction<Input> {
  run: (input: Input) => void;
  /** The input of the request that is under way, if one is. */
  running: Input | undefined;
}

/** A request behind a button. A failure is shown as a toast, and a 401 asks to sign in again. */
export function useAccountAction<Input>(
  send: (input: Input) => Promise<void>,
): AccountAction<Input> {
  const { mutateAsync, isPending, variables } = useMutation({ mutationFn: send });
  return {
    run: (input) => withAccount('expired', () => mutateAsync(input)),
    running: isPending ? variables : undefined,
  };
}
