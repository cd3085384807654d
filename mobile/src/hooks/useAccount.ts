import { useStore } from 'zustand';
import type { Account } from '@/runtime/account';
import { accountStore, currentAccount } from '@/runtime/session';
import type { ScreenState } from '@/store/screen';

/** The open account, which is the guest's while nobody is signed in. */
export function useAccount(): Account {
  return useStore(accountStore, currentAccount);
}

export function useScreenState<Part>(select: (state: ScreenState) => Part): Part {
  return useStore(useAccount().screen, select);
}
