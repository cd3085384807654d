import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';

/**
 * Gives its children the open account's query cache, and mounts them afresh for the next person.
 * It goes around each screen and not around a navigator, which would lose its history.
 */
export function AccountScope({ children }: { children: ReactNode }): ReactElement {
  const { screenKey, queryClient } = useAccount();
  return (
    <QueryClientProvider key={screenKey} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}
