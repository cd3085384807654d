import { create } from 'zustand';

interface Connectivity {
  /** False only when the server is known to be out of reach. */
  isOnline: boolean;
  isForeground: boolean;
  stream: 'connecting' | 'live' | 'dropped';
}

export const useConnectivity = create<Connectivity>(() => ({
  isOnline: true,
  isForeground: true,
  stream: 'connecting',
}));

/** True when what is on screen may be out of date. */
export function useIsCutOff(): boolean {
  return useConnectivity(({ isOnline, stream }) => !isOnline || stream === 'dropped');
}
