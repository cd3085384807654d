import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';
import type { PullToRefreshProps } from './PullToRefresh';

const PULL_DISTANCE = 90;

/** react-native-web's RefreshControl does nothing, so phone browsers get this one. */
export function PullToRefresh({ onPull, children }: PullToRefreshProps): ReactElement {
  const { fern } = usePalette();
  const startY = useRef<number | null>(null);
  const [phase, setPhase] = useState<'idle' | 'pulled' | 'refreshing'>('idle');
  const fingerY = (event: TouchEvent): number => event.touches[0]?.clientY ?? 0;

  const onTouchStart = (event: TouchEvent): void => {
    const isAtTop = event.currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = isAtTop && phase === 'idle' ? fingerY(event) : null;
  };
  const onTouchMove = (event: TouchEvent): void => {
    if (startY.current !== null)
      setPhase(fingerY(event) - startY.current > PULL_DISTANCE ? 'pulled' : 'idle');
  };
  const onTouchEnd = (): void => {
    if (phase !== 'pulled') return;
    setPhase('refreshing');
    void onPull().finally(() => setPhase('idle'));
  };

  return (
    <div
      className="relative flex min-h-0 flex-1 flex-col"
      {...{ onTouchStart, onTouchMove, onTouchEnd }}
    >
      {children}
      {phase !== 'idle' && (
        <div className="absolute top-3 self-center rounded-full border border-line bg-paper p-2">
          <ActivityIndicator aria-label="Refreshing" color={fern} />
        </div>
      )}
    </div>
  );
}
